import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { Picture } from '../../features/media/picture';
import { PlusOnly } from '../../features/plus/upsell';
import { formatTripDates } from '../../features/trips/trip-items';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { ListRow } from '../../ui/list-row';
import { Footer, Screen } from '../../ui/screen';

function TripList(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('/trips', {});
  return (
    <>
      <CardList
        query={query}
        empty={{ icon: 'trip', title: t('trips.empty'), hint: t('trips.emptyHint') }}
      >
        {(trip) => (
          <ListRow
            title={trip.city.name}
            detail={formatTripDates(trip)}
            leading={<Picture id={trip.id} photoId={null} size={56} />}
            onPress={() => router.push(`/trips/${trip.id}`)}
          />
        )}
      </CardList>
      <Footer>
        <Button grows icon="add" label={t('trips.new')} onPress={() => router.push('/trips/new')} />
      </Footer>
    </>
  );
}

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('trips.title')}>
      <PlusOnly benefit="trips">
        <TripList />
      </PlusOnly>
    </Screen>
  );
}
