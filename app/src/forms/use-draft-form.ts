import { DAY_MS } from '@kitesurf/domain/time';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useRiderScope } from '../api/rider-scope';
import { useSchemaForm, type Form } from './use-form';

const DRAFT_LIFETIME_MS = 3 * DAY_MS;

interface Draft<Input> {
  savedAtMs: number;
  /** Only these are restored, so a draft never reverts a field that changed elsewhere. */
  changedValues: Partial<Input>;
}

export interface DraftControls {
  hasRestoredDraft: boolean;
  /** Forgets the draft and returns the form to its defaults. */
  discardDraft: () => void;
  /** Forgets the draft once it is saved on the server. */
  forgetDraft: () => void;
}

function buildDraft(values: FieldValues, defaultValues: FieldValues): Draft<FieldValues> {
  const changes = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return { savedAtMs: Date.now(), changedValues: Object.fromEntries(changes) };
}

function readFreshValues<Input>(draft: Draft<Input> | undefined): Partial<Input> {
  return draft && Date.now() - draft.savedAtMs < DRAFT_LIFETIME_MS ? draft.changedValues : {};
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
): Form<Input, Output> & DraftControls {
  const { storedValues } = useRiderScope();
  const key = `draft:${draftName}`;
  const [initialValues] = useState(defaultValues);
  const [restoredValues, setRestoredValues] = useState(() =>
    readFreshValues(storedValues.getState()[key] as Draft<Input> | undefined),
  );
  const form = useSchemaForm(schema, { ...initialValues, ...restoredValues, ...presetValues });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          storedValues.setState({ [key]: buildDraft(values, initialValues) }),
      }),
    [subscribe, storedValues, key, initialValues],
  );
  const forgetDraft = (): void =>
    storedValues.setState({ [key]: undefined, [`submission:${draftName}`]: undefined });
  return {
    ...form,
    hasRestoredDraft: Object.keys(restoredValues).length > 0,
    forgetDraft,
    discardDraft() {
      form.reset(initialValues);
      setRestoredValues({});
      forgetDraft();
    },
  };
}

/**
 * A draft form that adds a client id to what it submits. Submitting the same values again reuses
 * the id, so a retry creates nothing twice, and different values are never mistaken for a retry.
 */
export function useCreationForm<Input extends FieldValues, Output>(
  ...formArguments: Parameters<typeof useDraftForm<Input, Output>>
): Omit<Form<Input, Output>, 'submitWith'> &
  Pick<Form<Input, Output & { id: string }>, 'submitWith'> &
  DraftControls {
  const { storedValues } = useRiderScope();
  const form = useDraftForm(...formArguments);
  const key = `submission:${formArguments[0]}`;

  function addClientId(values: Output): Output & { id: string } {
    const json = JSON.stringify(values);
    const previous = storedValues.getState()[key] as { id: string; json: string } | undefined;
    const id = previous?.json === json ? previous.id : randomUUID();
    storedValues.setState({ [key]: { id, json } });
    return { ...values, id };
  }
  return {
    ...form,
    submitWith: (onValid) => form.submitWith((values) => onValid(addClientId(values))),
  };
}
