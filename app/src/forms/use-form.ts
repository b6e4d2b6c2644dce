import { toNestErrors } from '@hookform/resolvers';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useRiderScope } from '../api/rider-scope';
import { describeIssue } from './describe-issue';

type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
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

/**
 * A form that saves what the rider enters, and restores it after they leave or restart the app.
 * `presetValues` come from where the form was opened, and take precedence over the draft.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  draftName: string,
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  presetValues?: Partial<NoInfer<Input>>,
): Form<Input, Output> & { discardDraft: () => void } {
  const { storedValues } = useRiderScope();
  const key = `draft:${draftName}`;
  const draft = storedValues.getState()[key] as Partial<Input> | undefined;
  const form = useSchemaForm(schema, { ...defaultValues, ...draft, ...presetValues });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => storedValues.setState({ [key]: values }),
      }),
    [subscribe, storedValues, key],
  );
  return { ...form, discardDraft: () => storedValues.setState({ [key]: undefined }) };
}
