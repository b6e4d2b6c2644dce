import { pointQuerySchema } from '@kitesurf/domain/city';
import type { NewSpot } from '@kitesurf/domain/spot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { SaveButton } from '../../features/media/upload-button';
import { SpotFields } from '../../features/spots/spot-fields';
import { createBlankSpotValues, spotFormSchema } from '../../features/spots/spot-form-schema';
import { DraftNotice } from '../../forms/draft-notice';
import { useCreationForm } from '../../forms/use-draft-form';
import { FormBody, Screen } from '../../ui/screen';

export function AddSpotScreen(): ReactNode {
  const { t } = useTranslation();
  const { city, sport } = useMe();
  const point = pointQuerySchema.safeParse(useLocalSearchParams()).data ?? {
    lat: city.lat,
    lng: city.lng,
  };
  const form = useCreationForm('spot:new', spotFormSchema, createBlankSpotValues(point, sport), {
    point,
  });
  const save = useWrite((api, body: NewSpot) => api.POST('/spots', { body }), {
    onSuccess: form.forgetDraft,
    onDone({ id }) {
      router.replace(`/spots/${id}`);
    },
  });
  return (
    <Screen title={t('spots.add')} subtitle={t('common.reviewedFirst')}>
      <FormBody
        footer={
          <SaveButton
            label={t('spots.save')}
            isBusy={save.isPending}
            onPress={form.submitWith(save.mutate)}
          />
        }
      >
        <DraftNotice form={form} />
        <SpotFields control={form.control} />
      </FormBody>
    </Screen>
  );
}
