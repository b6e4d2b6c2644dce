import type { NewPlace } from '@kitesurf/domain/place';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { useArea } from '../../features/cities/area';
import { SaveButton } from '../../features/media/upload-button';
import {
  PlaceFields,
  placeFormSchema,
  toPlaceFormValues,
} from '../../features/places/place-fields';
import { useDraftForm } from '../../forms/use-form';
import { FormBody, Screen } from '../../ui/screen';

export function SuggestPlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const { city } = useArea();
  const form = useDraftForm('place:new', placeFormSchema, toPlaceFormValues());
  const save = useWrite((api, body: NewPlace) => api.POST('/places', { body }), {
    onSuccess(_, { id }) {
      form.discardDraft();
      router.replace(`/places/${id}`);
    },
  });
  return (
    <Screen title={t('places.suggest')} subtitle={t('common.reviewedFirst')}>
      <FormBody
        footer={
          <SaveButton
            label={t('common.send')}
            isBusy={save.isPending}
            onPress={form.submitWith(save.mutate)}
          />
        }
      >
        <PlaceFields control={form.control} mapCenter={city} />
      </FormBody>
    </Screen>
  );
}
