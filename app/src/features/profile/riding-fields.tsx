import { citySchema } from '@kitesurf/domain/city';
import { LEVELS, riderSettingsSchema, SPORTS } from '@kitesurf/domain/rider';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ChoiceField, TextField } from '../../forms/fields';
import { acceptTypedNumber, requireChoice } from '../../forms/schemas';
import { CityField } from '../cities/city-search';

export const ridingFormSchema = riderSettingsSchema.pick({ sport: true, level: true }).extend({
  weightKg: acceptTypedNumber(riderSettingsSchema.shape.weightKg),
  city: requireChoice(citySchema),
});

/** For any form whose schema includes `ridingFormSchema`. */
export function RidingFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<z.input<typeof ridingFormSchema>, unknown>();
  return (
    <>
      <ChoiceField
        control={control}
        name="sport"
        label={t('common.sport')}
        options={SPORTS}
        getLabel={(sport) => t(`common.sports.${sport}`)}
      />
      <ChoiceField
        control={control}
        name="level"
        label={t('common.level')}
        options={LEVELS}
        getLabel={(level) => t(`common.levels.${level}`)}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('profile.weight')}
        hint={t('profile.weightHint')}
        inputMode="decimal"
      />
      <CityField control={control} name="city" label={t('cities.city')} />
    </>
  );
}
