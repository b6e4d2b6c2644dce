import { CONTACT_CHANNELS } from '@kitesurf/domain/contact';
import { pointSchema, type Point } from '@kitesurf/domain/geo';
import {
  placeFieldsSchema,
  PLACE_CATEGORIES,
  type PlaceFields as PlaceValues,
} from '@kitesurf/domain/place';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ChoiceField, TextField } from '../../forms/fields';
import { acceptOptionalText, requireChoice } from '../../forms/schemas';
import { Field } from '../../ui/input';
import { PinMap } from '../maps/pin-map';
import { PhotoInput } from '../media/photo-list-input';

const INPUT_MODES = { whatsapp: 'tel', phone: 'tel', website: 'url', email: 'email' } as const;

const { shape } = placeFieldsSchema;
export const placeFormSchema = placeFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    category: requireChoice(shape.category),
    point: requireChoice(pointSchema),
    whatsapp: acceptOptionalText(shape.whatsapp),
    phone: acceptOptionalText(shape.phone),
    website: acceptOptionalText(shape.website),
    email: acceptOptionalText(shape.email),
  })
  .transform(({ point, ...fields }): PlaceValues => ({ ...fields, ...point }));
type PlaceFormValues = z.input<typeof placeFormSchema>;

export function toPlaceFormValues(place?: PlaceValues): PlaceFormValues {
  return {
    name: place?.name ?? '',
    category: place?.category ?? null,
    description: place?.description ?? '',
    photoId: place?.photoId ?? null,
    point: place ? { lat: place.lat, lng: place.lng } : null,
    whatsapp: place?.whatsapp ?? '',
    phone: place?.phone ?? '',
    website: place?.website ?? '',
    email: place?.email ?? '',
  };
}

export function PlaceFields({
  control,
  mapCenter,
}: {
  control: Control<PlaceFormValues, unknown, PlaceValues>;
  mapCenter: Point;
}): ReactNode {
  const { t } = useTranslation();
  const { field: point, fieldState: pointState } = useController({ control, name: 'point' });
  const { field: photo } = useController({ control, name: 'photoId' });
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="category"
        label={t('places.categoryLabel')}
        options={PLACE_CATEGORIES}
        getLabel={(category) => t(`places.category.${category}`)}
      />
      <Field
        label={t('common.location')}
        hint={t('common.tapToMovePin')}
        error={pointState.error && t('common.tapToMovePin')}
      >
        <PinMap
          center={point.value ?? mapCenter}
          pin={point.value}
          spanDegrees={0.2}
          onMovePin={point.onChange}
        />
      </Field>
      <TextField
        multiline
        control={control}
        name="description"
        label={t('common.optionalDescription')}
      />
      <PhotoInput photoId={photo.value} onChange={photo.onChange} />
      {CONTACT_CHANNELS.map((channel) => (
        <TextField
          key={channel}
          control={control}
          name={channel}
          label={t(`places.channels.${channel}`)}
          inputMode={INPUT_MODES[channel]}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </>
  );
}
