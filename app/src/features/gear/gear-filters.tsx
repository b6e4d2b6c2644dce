import {
  GEAR_TYPES,
  LISTING_MODES,
  listingFieldsSchema,
  type ListingQuery,
} from '@kitesurf/domain/listing';
import { SPORTS } from '@kitesurf/domain/rider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ChoiceField, TextField } from '../../forms/fields';
import { acceptTypedPrice } from '../../forms/schemas';
import { useSchemaForm } from '../../forms/use-form';
import { formatAmount } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Chip, ChipRow, FilterChips } from '../../ui/chips';
import { closeSheet, openSheet } from '../../ui/sheet';

export type GearFilters = Pick<
  ListingQuery,
  'mode' | 'sport' | 'type' | 'minPriceCentavos' | 'maxPriceCentavos'
> & { isEverywhere?: boolean };

interface FilterProps {
  filters: GearFilters;
  onChange: (filters: GearFilters) => void;
}

const priceSchema = acceptTypedPrice(listingFieldsSchema.shape.priceCentavos.nullable());
const formSchema = z.object({
  type: listingFieldsSchema.shape.type.nullable(),
  minPrice: priceSchema,
  maxPrice: priceSchema,
});

function toPriceText(centavos: number | undefined): string {
  return centavos === undefined ? '' : formatAmount(centavos);
}

function TypeAndPriceForm({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { control, submitWith } = useSchemaForm(formSchema, {
    type: filters.type ?? null,
    minPrice: toPriceText(filters.minPriceCentavos),
    maxPrice: toPriceText(filters.maxPriceCentavos),
  });
  function applyFilters({ type, minPrice, maxPrice }: Partial<z.infer<typeof formSchema>>): void {
    closeSheet();
    onChange({
      ...filters,
      type: type ?? undefined,
      minPriceCentavos: minPrice ?? undefined,
      maxPriceCentavos: maxPrice ?? undefined,
    });
  }
  return (
    <>
      <ChoiceField
        isOptional
        control={control}
        name="type"
        label={t('gear.type')}
        options={GEAR_TYPES}
        getLabel={(type) => t(`gear.types.${type}`)}
      />
      <TextField control={control} name="minPrice" label={t('gear.minPrice')} inputMode="decimal" />
      <TextField control={control} name="maxPrice" label={t('gear.maxPrice')} inputMode="decimal" />
      <Button label={t('gear.applyFilters')} onPress={submitWith(applyFilters)} />
      <Button variant="link" label={t('common.clear')} onPress={() => applyFilters({})} />
    </>
  );
}

export function GearFilterChips(props: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { filters, onChange } = props;
  const hasTypeOrPrice =
    (filters.type ?? filters.minPriceCentavos ?? filters.maxPriceCentavos) !== undefined;

  return (
    <ChipRow scrolls label={t('common.filters')}>
      <Chip
        icon="filter"
        label={t('gear.typeAndPrice')}
        isSelected={hasTypeOrPrice}
        onPress={() =>
          openSheet({ title: t('gear.typeAndPrice'), content: <TypeAndPriceForm {...props} /> })
        }
      />
      <FilterChips
        options={LISTING_MODES}
        value={filters.mode}
        getLabel={(mode) => t(`gear.modes.${mode}`)}
        onChange={(mode) => onChange({ ...filters, mode })}
      />
      <FilterChips
        options={SPORTS}
        value={filters.sport}
        getLabel={(sport) => t(`common.sports.${sport}`)}
        onChange={(sport) => onChange({ ...filters, sport })}
      />
      <Chip
        role="checkbox"
        label={t('gear.everywhere')}
        isSelected={filters.isEverywhere}
        onPress={() => onChange({ ...filters, isEverywhere: !filters.isEverywhere })}
      />
    </ChipRow>
  );
}
