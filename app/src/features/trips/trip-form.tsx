import { citySchema } from '@kitesurf/domain/city';
import { addCalendarDays, getLocalTime } from '@kitesurf/domain/local-time';
import { tripFieldsSchema, type TripFields, type TripItem } from '@kitesurf/domain/trip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Schema } from '../../api/client';
import { useWrite } from '../../api/mutations';
import { DateTimeField } from '../../forms/fields';
import { requireChoice } from '../../forms/schemas';
import { useCreationForm } from '../../forms/use-draft-form';
import { getPhoneTimeZone } from '../../i18n/format';
import { Button } from '../../ui/button';
import { FormBody, goBack } from '../../ui/screen';
import { useNow } from '../../ui/use-now';
import { CityField } from '../cities/city-search';

const formSchema = z
  .object({
    city: requireChoice(citySchema),
    fromDate: z.string(),
    toDate: z.string(),
  })
  .transform(({ city, fromDate, toDate }) => ({ cityId: city.id, fromDate, toDate }))
  .pipe(tripFieldsSchema);

/** Edits `trip`, or creates one that starts with `firstItem`. */
export function TripForm({
  trip,
  firstItem,
}: {
  trip?: Schema<'TripSummary'>;
  firstItem?: TripItem;
}): ReactNode {
  const { t } = useTranslation();
  const today = getLocalTime(useNow(), getPhoneTimeZone()).date;
  const { city = null, fromDate = today, toDate = addCalendarDays(today, 6) } = trip ?? {};
  const form = useCreationForm(`trip:${trip?.id ?? 'new'}`, formSchema, { city, fromDate, toDate });
  const save = useWrite(
    async (api, { id, ...body }: TripFields & { id: string }) => {
      const params = { path: { id: trip?.id ?? id } };
      await api.PUT('/trips/{id}', { params, body });
      if (firstItem) await api.POST('/trips/{id}/items', { params, body: firstItem });
    },
    {
      onSuccess: form.forgetDraft,
      onDone: ({ id }) => (trip ? goBack() : router.replace(`/trips/${id}`)),
    },
  );
  return (
    <FormBody
      footer={
        <Button
          grows
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={form.submitWith(save.mutate)}
        />
      }
    >
      <CityField control={form.control} name="city" label={t('trips.destination')} />
      <DateTimeField
        control={form.control}
        name="fromDate"
        mode="date"
        label={t('trips.arrival')}
      />
      <DateTimeField
        control={form.control}
        name="toDate"
        mode="date"
        label={t('trips.departure')}
      />
    </FormBody>
  );
}
