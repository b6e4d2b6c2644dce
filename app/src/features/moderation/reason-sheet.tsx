import { moderationReasonSchema } from '@kitesurf/domain/moderation';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import * as z from 'zod';
import type { ApiClient } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/use-form';
import { Button } from '../../ui/button';
import { closeSheet, openSheet } from '../../ui/sheet';

const formSchema = z.object({ reason: moderationReasonSchema });

interface ReasonRequest {
  label: string;
  submit: (api: ApiClient, reason: string) => Promise<unknown>;
  onDone?: () => void;
}

function ReasonForm({ label, submit, onDone }: ReasonRequest): ReactNode {
  const { control, submitWith } = useSchemaForm(formSchema, { reason: '' });
  const decision = useWrite(submit, {
    onDone() {
      closeSheet();
      onDone?.();
    },
  });
  return (
    <>
      <TextField
        multiline
        autoFocus
        control={control}
        name="reason"
        label={t('safety.reason')}
        hint={t('moderation.reasonHint')}
      />
      <Button
        label={label}
        isBusy={decision.isPending}
        onPress={submitWith(({ reason }) => decision.mutate(reason))}
      />
    </>
  );
}

export function askForReason(request: ReasonRequest): void {
  openSheet({ title: request.label, content: <ReasonForm {...request} /> });
}
