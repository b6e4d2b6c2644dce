import type { NewPlace } from '@kitesurf/domain/place';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/mutations';
import { useAreaCenter } from '../../features/cities/area';
import { SaveButton } from '../../features/media/upload-button';
import {
  PlaceFields,
  placeFormSchema,
  toPlaceFormValues,
} from '../../features/places/place-fields';
import { DraftNotice } from '../../forms/draft-notice';
import { useCreationForm } from '../../forms/use-draft-form';
import { FormBody, Screen } from '../../ui/screen';

export function SuggestPlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const center = useAreaCenter();
  const form = useCreationForm('place:new', placeFormSchema, toPlaceFormValues());
  const save = useWrite((api, body: NewPlace) => api.POST('/places', { body }), {
    onSuccess: form.forgetDraft,
    onDone({ id }) {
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
        <DraftNotice form={form} />
        {center && <PlaceFields control={form.control} mapCenter={center} />}
      </FormBody>
    </Screen>
  );
}
