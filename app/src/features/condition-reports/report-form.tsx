import {
  CROWD_LEVELS,
  newConditionReportSchema,
  WATER_STATES,
  type NewConditionReport,
} from '@kitesurf/domain/condition-report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { DraftNotice } from '../../forms/draft-notice';
import { ChoiceField, TextField } from '../../forms/fields';
import { acceptTypedNumber, requireChoice } from '../../forms/schemas';
import { useCreationForm } from '../../forms/use-draft-form';
import { Button } from '../../ui/button';
import { closeSheet } from '../../ui/sheet';

const { windKn, water, crowd } = newConditionReportSchema.shape;
const formSchema = newConditionReportSchema.omit({ id: true }).extend({
  windKn: acceptTypedNumber(windKn),
  water: requireChoice(water),
  crowd: requireChoice(crowd),
});

export function ReportForm({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useCreationForm(`report:${spotId}`, formSchema, {
    windKn: '',
    water: null,
    crowd: null,
    note: '',
  });
  const post = useWrite(
    (api, body: NewConditionReport) =>
      api.POST('/spots/{id}/condition-reports', { params: { path: { id: spotId } }, body }),
    {
      onSuccess: form.forgetDraft,
      onDone: closeSheet,
    },
  );
  const { control } = form;
  return (
    <>
      <DraftNotice form={form} />
      <TextField control={control} name="windKn" label={t('reports.wind')} inputMode="numeric" />
      <ChoiceField
        control={control}
        name="water"
        label={t('reports.water')}
        options={WATER_STATES}
        getLabel={(state) => t(`reports.waterStates.${state}`)}
      />
      <ChoiceField
        control={control}
        name="crowd"
        label={t('reports.crowd')}
        options={CROWD_LEVELS}
        getLabel={(level) => t(`reports.crowdLevels.${level}`)}
      />
      <TextField control={control} name="note" label={t('common.optionalNote')} />
      <Button
        label={t('reports.post')}
        isBusy={post.isPending}
        onPress={form.submitWith(post.mutate)}
      />
    </>
  );
}
