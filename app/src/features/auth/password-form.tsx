import { passwordChangeSchema } from '@kitesurf/domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/use-form';
import { Button } from '../../ui/button';
import { closeSheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { NewPasswordField, PASSWORD_INPUT } from './credential-fields';

export function PasswordForm(): ReactNode {
  const { t } = useTranslation();
  const { control, submitWith } = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    password: '',
  });
  const change = useWrite(
    (api, body: { currentPassword: string; password: string }) =>
      api.POST('/auth/password', { body }),
    {
      onDone() {
        closeSheet();
        showToast(t('auth.passwordChanged'));
      },
    },
  );
  return (
    <>
      <TextField
        {...PASSWORD_INPUT}
        control={control}
        name="currentPassword"
        label={t('auth.currentPassword')}
      />
      <NewPasswordField control={control} name="password" label={t('auth.newPassword')} />
      <Button
        label={t('auth.savePassword')}
        isBusy={change.isPending}
        onPress={submitWith(change.mutate)}
      />
    </>
  );
}
