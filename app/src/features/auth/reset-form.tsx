import { passwordResetSchema, resetRequestSchema, type PasswordReset } from '@kitesurf/domain/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../api/services';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/use-form';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/tag';
import { SubmitButton, useSignInRequest } from './auth-request';
import { EMAIL_INPUT, NewPasswordField } from './credential-fields';

function NewPasswordForm({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, submitWith } = useSchemaForm(passwordResetSchema, {
    email,
    code: '',
    password: '',
  });
  const reset = useSignInRequest((api, body: PasswordReset) => api.POST('/auth/reset', { body }));
  return (
    <>
      <Notice kind="action" icon="mail" text={t('auth.codeSent', { email })} />
      <TextField
        control={control}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={control} name="password" label={t('auth.newPassword')} />
      <SubmitButton
        label={t('auth.savePassword')}
        request={reset}
        onPress={submitWith(reset.mutate)}
      />
      <Button variant="link" label={t('auth.resendCode')} onPress={onRestart} />
    </>
  );
}

export function ResetForm(): ReactNode {
  const { t } = useTranslation();
  const { publicApi } = useServices();
  const { control, submitWith } = useSchemaForm(resetRequestSchema, { email: '' });
  const requestCode = useMutation({
    mutationFn: (body: { email: string }) => publicApi.POST('/auth/reset-code', { body }),
  });
  if (requestCode.isSuccess) {
    return <NewPasswordForm email={requestCode.variables.email} onRestart={requestCode.reset} />;
  }
  return (
    <>
      <TextField {...EMAIL_INPUT} control={control} name="email" label={t('common.email')} />
      <SubmitButton
        label={t('auth.sendCode')}
        request={requestCode}
        onPress={submitWith(requestCode.mutate)}
      />
    </>
  );
}
