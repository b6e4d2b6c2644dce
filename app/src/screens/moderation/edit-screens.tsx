import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiClient, Schema } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { SaveButton } from '../../features/media/upload-button';
import { askForReason } from '../../features/moderation/reason-sheet';
import {
  PlaceFields,
  placeFormSchema,
  toPlaceFormValues,
} from '../../features/places/place-fields';
import { SpotFields } from '../../features/spots/spot-fields';
import { spotFormSchema, toSpotFormValues } from '../../features/spots/spot-form-schema';
import { DraftNotice } from '../../forms/draft-notice';
import { useDraftForm, type DraftControls } from '../../forms/use-draft-form';
import { QueryView } from '../../ui/query-views';
import { FormBody, goBack, Screen } from '../../ui/screen';
import { useRouteId } from '../route-id';

interface EditorBodyProps<Fields> {
  form: DraftControls & { submitWith: (onValid: (fields: Fields) => void) => () => void };
  save: (api: ApiClient, body: Fields & { reason: string }) => Promise<unknown>;
  children: ReactNode;
}

function EditorBody<Fields>({ form, save, children }: EditorBodyProps<Fields>): ReactNode {
  const { t } = useTranslation();
  const submit = form.submitWith((fields) =>
    askForReason({
      label: t('common.save'),
      submit: (api, reason) => save(api, { ...fields, reason }),
      onDone() {
        form.forgetDraft();
        goBack();
      },
    }),
  );
  return (
    <FormBody footer={<SaveButton label={t('common.save')} isBusy={false} onPress={submit} />}>
      <DraftNotice form={form} />
      {children}
    </FormBody>
  );
}

function SpotEditor({ spot }: { spot: Schema<'Spot'> }): ReactNode {
  const form = useDraftForm(`spot:${spot.id}`, spotFormSchema, toSpotFormValues(spot));
  return (
    <EditorBody
      form={form}
      save={(api, body) =>
        api.PUT('/moderation/spots/{id}', { params: { path: { id: spot.id } }, body })
      }
    >
      <SpotFields control={form.control} spotId={spot.id} />
    </EditorBody>
  );
}

function PlaceEditor({ place }: { place: Schema<'Place'> }): ReactNode {
  const form = useDraftForm(`place:${place.id}`, placeFormSchema, toPlaceFormValues(place));
  return (
    <EditorBody
      form={form}
      save={(api, body) =>
        api.PUT('/moderation/places/{id}', { params: { path: { id: place.id } }, body })
      }
    >
      <PlaceFields control={form.control} mapCenter={place} />
    </EditorBody>
  );
}

export function EditSpotScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('/moderation/spots/{id}', { path: { id: useRouteId() } });
  return (
    <Screen title={t('moderation.edit')}>
      <QueryView query={query}>
        {(spot) => <SpotEditor key={JSON.stringify(spot)} spot={spot} />}
      </QueryView>
    </Screen>
  );
}

export function EditPlaceScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('/moderation/places/{id}', { path: { id: useRouteId() } });
  return (
    <Screen title={t('moderation.edit')}>
      <QueryView query={query}>
        {(place) => <PlaceEditor key={JSON.stringify(place)} place={place} />}
      </QueryView>
    </Screen>
  );
}
