import { citySchema } from '@kitesurf/domain/city';
import {
  GEAR_CONDITIONS,
  GEAR_TYPES,
  LISTING_MODES,
  LISTING_SPORTS,
  MAX_LISTING_PHOTOS,
  listingFieldsSchema,
  type ListingFields,
  type NewListing,
} from '@kitesurf/domain/listing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { Schema } from '../../api/client';
import { useMe, type Me } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { DraftNotice } from '../../forms/draft-notice';
import { ChoiceField, TextField } from '../../forms/fields';
import {
  acceptOptionalText,
  acceptTypedNumber,
  acceptTypedPrice,
  toNumberText,
} from '../../forms/schemas';
import { useCreationForm } from '../../forms/use-draft-form';
import { formatAmount } from '../../i18n/format';
import { FormBody, goBack } from '../../ui/screen';
import { CityField } from '../cities/city-search';
import { PhotoListInput } from '../media/photo-list-input';
import { SaveButton } from '../media/upload-button';

const { shape } = listingFieldsSchema;
const formSchema = listingFieldsSchema
  .omit({ cityId: true })
  .extend({
    city: citySchema,
    priceCentavos: acceptTypedPrice(shape.priceCentavos),
    year: acceptTypedNumber(shape.year),
    whatsapp: acceptOptionalText(shape.whatsapp),
  })
  .transform(({ city, ...fields }): ListingFields => ({ ...fields, cityId: city.id }));

function getInitialValues(
  listing: Schema<'Listing'> | undefined,
  { city, sport }: Me,
): z.input<typeof formSchema> {
  if (listing) {
    return {
      ...listing,
      priceCentavos: formatAmount(listing.priceCentavos),
      year: toNumberText(listing.year),
      whatsapp: listing.whatsapp ?? '',
    };
  }
  return {
    title: '',
    mode: 'sale',
    sport,
    type: sport,
    size: '',
    priceCentavos: '',
    photoIds: [],
    city,
    description: '',
    brand: '',
    year: '',
    condition: null,
    whatsapp: '',
  };
}

/** Edits `listing`, or posts a new one. */
export function ListingForm({ listing }: { listing?: Schema<'Listing'> }): ReactNode {
  const { t } = useTranslation();
  const form = useCreationForm(
    `listing:${listing?.id ?? 'new'}`,
    formSchema,
    getInitialValues(listing, useMe()),
  );
  const { control, getValues, setValue } = form;
  const [mode, photoIds] = useWatch({ control, name: ['mode', 'photoIds'] });
  const save = useWrite(
    (api, body: NewListing) =>
      listing
        ? api.PUT('/listings/{id}', { params: { path: { id: listing.id } }, body })
        : api.POST('/listings', { body }),
    {
      onSuccess: form.forgetDraft,
      onDone({ id }) {
        if (listing) goBack();
        else router.replace(`/listings/${id}`);
      },
    },
  );
  return (
    <FormBody
      footer={
        <SaveButton
          label={t(listing ? 'common.save' : 'gear.post')}
          isBusy={save.isPending}
          onPress={form.submitWith(save.mutate)}
        />
      }
    >
      <DraftNotice form={form} />
      <PhotoListInput
        photoIds={photoIds}
        maxCount={MAX_LISTING_PHOTOS}
        onAdd={(photoId) => setValue('photoIds', [...getValues('photoIds'), photoId])}
        onRemove={(photoId) =>
          setValue(
            'photoIds',
            photoIds.filter((id) => id !== photoId),
          )
        }
      />
      <TextField control={control} name="title" label={t('gear.title')} />
      <ChoiceField
        control={control}
        name="mode"
        label={t('gear.mode')}
        options={LISTING_MODES}
        getLabel={(option) => t(`gear.modes.${option}`)}
      />
      <TextField
        control={control}
        name="priceCentavos"
        label={t(`gear.priceLabels.${mode}`)}
        inputMode="decimal"
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('gear.type')}
        options={GEAR_TYPES}
        getLabel={(type) => t(`gear.types.${type}`)}
      />
      <ChoiceField
        control={control}
        name="sport"
        label={t('common.sport')}
        options={LISTING_SPORTS}
        getLabel={(sport) => t(`common.sports.${sport}`)}
      />
      <TextField control={control} name="size" label={t('gear.size')} hint={t('gear.sizeHint')} />
      <CityField control={control} name="city" label={t('cities.city')} />
      <ChoiceField
        isOptional
        control={control}
        name="condition"
        label={t('gear.condition')}
        options={GEAR_CONDITIONS}
        getLabel={(condition) => t(`gear.conditions.${condition}`)}
      />
      <TextField control={control} name="brand" label={t('gear.brand')} />
      <TextField control={control} name="year" label={t('gear.year')} inputMode="numeric" />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('common.optionalDescription')}
      />
      <TextField
        control={control}
        name="whatsapp"
        label={t('gear.whatsapp')}
        hint={t('gear.whatsappHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormBody>
  );
}
