import { newCorrectionSchema } from '@kitesurf/domain/spot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { TextField } from '../../forms/fields';
import { useCreationForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { closeSheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';

export function CorrectionForm({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useCreationForm(`correction:${spotId}`, newCorrectionSchema.omit({ id: true }), {
    text: '',
  });
  const send = useWrite(
    (api, body: { id: string; text: string }) =>
      api.POST('/spots/{id}/corrections', { params: { path: { id: spotId } }, body }),
    {
      onSuccess: form.forgetDraft,
      onDone() {
        closeSheet();
        showToast(t('common.sentForReview'));
      },
    },
  );
  return (
    <>
      <TextField multiline control={form.control} name="text" label={t('spots.correctionPrompt')} />
      <Button
        label={t('common.send')}
        isBusy={send.isPending}
        onPress={form.submitWith(send.mutate)}
      />
    </>
  );
}
