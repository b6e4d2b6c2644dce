import { signInSchema, type Credentials } from '@kitesurf/domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/use-form';
import { SubmitButton, useSignInRequest } from './auth-request';
import { EMAIL_INPUT, PASSWORD_INPUT } from './credential-fields';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { control, submitWith, setFocus } = useSchemaForm(signInSchema, {
    email: '',
    password: '',
  });
  const signIn = useSignInRequest((api, body: Credentials) => api.POST('/auth/sign-in', { body }));
  const submit = submitWith(signIn.mutate);
  return (
    <>
      <TextField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('common.email')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('auth.signIn')} request={signIn} onPress={submit} />
    </>
  );
}
