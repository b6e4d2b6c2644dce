import { tripItemSchema } from '@kitesurf/domain/trip';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/queries';
import { PlusOnly } from '../../features/plus/upsell';
import { TripForm } from '../../features/trips/trip-form';
import { QueryView } from '../../ui/query-views';
import { Screen } from '../../ui/screen';
import { useRouteId } from '../route-id';

export function NewTripScreen(): ReactNode {
  const { t } = useTranslation();
  const firstItem = tripItemSchema.safeParse(useLocalSearchParams()).data;
  return (
    <Screen title={t('trips.new')}>
      <PlusOnly benefit="trips">
        <TripForm firstItem={firstItem} />
      </PlusOnly>
    </Screen>
  );
}

export function EditTripScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('/trips/{id}', { path: { id: useRouteId() } });
  return (
    <Screen title={t('trips.edit')}>
      <QueryView query={query}>{(trip) => <TripForm trip={trip} />}</QueryView>
    </Screen>
  );
}
