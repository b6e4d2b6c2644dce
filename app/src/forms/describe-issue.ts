import type { ValidationRule } from '@kitesurf/domain/fields';
import { t } from 'i18next';
import type * as z from 'zod';

export function describeIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin !== 'string') return t('validation.min', { limit: issue.minimum });
      return issue.minimum === 1
        ? t('validation.required')
        : t('validation.minLength', { limit: issue.minimum });
    case 'too_big':
      return t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.max', {
        limit: issue.maximum,
      });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.required');
    case 'invalid_value':
      return t('validation.required');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'custom':
      return t(`validation.${(issue.params?.rule as ValidationRule | undefined) ?? 'invalid'}`);
    default:
      return t('validation.invalid');
  }
}
