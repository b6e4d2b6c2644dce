import { signUpSchema, type SignUp } from '@kitesurf/domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/use-form';
import { getLanguage } from '../../i18n/format';
import { ListRow } from '../../ui/list-row';
import { openPolicies } from '../safety/policies';
import { SubmitButton, useSignInRequest } from './auth-request';
import { EMAIL_INPUT, NewPasswordField } from './credential-fields';

export function SignUpForm(): ReactNode {
  const { t } = useTranslation();
  const { control, submitWith } = useSchemaForm(signUpSchema, {
    name: '',
    email: '',
    password: '',
    language: getLanguage(),
  });
  const signUp = useSignInRequest((api, body: SignUp) => api.POST('/auth/sign-up', { body }));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField {...EMAIL_INPUT} control={control} name="email" label={t('common.email')} />
      <NewPasswordField control={control} name="password" label={t('auth.password')} />
      <ListRow
        icon="shield"
        title={t('safety.policies')}
        detail={t('auth.acceptance')}
        onPress={openPolicies}
      />
      <SubmitButton
        label={t('auth.acceptAndSignUp')}
        request={signUp}
        onPress={submitWith(signUp.mutate)}
      />
    </>
  );
}
