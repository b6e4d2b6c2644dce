import { t } from 'i18next';
import { errors } from './strings/errors';

type ErrorKey = keyof typeof errors;

export function getErrorKey(error: unknown): ErrorKey {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return code in errors ? (code as ErrorKey) : 'internal';
}

export function describeError(error: unknown): string {
  const details = error instanceof Error && 'details' in error ? error.details : {};
  return t(`errors.${getErrorKey(error)}`, { replace: details });
}
