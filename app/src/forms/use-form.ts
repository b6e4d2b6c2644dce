import { toNestErrors } from '@hookform/resolvers';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { describeIssue } from './describe-issue';

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** A press handler that validates the form and passes the result to `onValid`. */
  submitWith: (onValid: (values: Output) => void) => () => void;
};

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): Form<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    // Not zodResolver, which would show the schemas' English messages instead of translations.
    resolver(values, _, options) {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors = result.error.issues.map(
        (issue) =>
          [
            issue.path.filter((key) => typeof key === 'string').join('.'),
            { type: issue.code, message: describeIssue(issue) },
          ] as const,
      );
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors.reverse()), options) };
    },
  });
  return {
    ...form,
    submitWith: (onValid) => () => void form.handleSubmit((values) => onValid(values))(),
  };
}
