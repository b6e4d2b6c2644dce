import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../../forms/fields';

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const PASSWORD_INPUT: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};
export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof TextField<Values, Output>>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...PASSWORD_INPUT}
      autoComplete="new-password"
      hint={t('auth.passwordHint')}
      {...props}
    />
  );
}
