import type { TripItem } from '@kitesurf/domain/trip';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Picture } from '../../features/media/picture';
import { CATEGORY_ICONS, PlaceDetails } from '../../features/places/place-parts';
import { PlusOnly } from '../../features/plus/upsell';
import { useOpenSpot } from '../../features/spots/open-spot';
import { describeIdealConditions, SpotFacts } from '../../features/spots/spot-facts';
import { TripForecast } from '../../features/trips/trip-forecast';
import {
  formatTripDates,
  TripItemPicker,
  useToggleTripItem,
} from '../../features/trips/trip-items';
import { TripMap } from '../../features/trips/trip-map';
import { Button, IconButton } from '../../ui/button';
import { askConfirmation, MenuButton } from '../../ui/dialogs';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Placeholder, ScrollBody } from '../../ui/query-views';
import { Footer, goBack, Screen, Toolbar } from '../../ui/screen';
import { openSheet } from '../../ui/sheet';
import { useRouteId } from '../route-id';

function SavedItems({ trip }: { trip: Schema<'Trip'> }): ReactNode {
  const { t } = useTranslation();
  const { sport } = useMe();
  const openSpot = useOpenSpot();
  const toggleItem = useToggleTripItem();
  const renderRemoveButton = (item: TripItem): ReactNode => (
    <IconButton
      icon="close"
      variant="quiet"
      label={t('common.remove')}
      onPress={() => toggleItem(trip, item)}
    />
  );
  return (
    <>
      {trip.spots.map((spot) => (
        <Card key={spot.id}>
          <ListRow
            title={spot.name}
            detail={describeIdealConditions(spot, sport)}
            leading={<Picture id={spot.id} photoId={spot.photoId} size={48} />}
            actions={renderRemoveButton({ type: 'spot', itemId: spot.id })}
            onPress={() => openSpot(spot)}
          />
          <SpotFacts spot={spot} />
        </Card>
      ))}
      {trip.places.map((place) => (
        <Card key={place.id} gap={4}>
          <ListRow
            icon={CATEGORY_ICONS[place.category]}
            title={place.name}
            actions={renderRemoveButton({ type: 'place', itemId: place.id })}
            onPress={() => router.push(`/places/${place.id}`)}
          />
          <PlaceDetails place={place} />
        </Card>
      ))}
    </>
  );
}

function TripMenu({ trip: { id, city } }: { trip: Schema<'Trip'> }): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite((api) => api.DELETE('/trips/{id}', { params: { path: { id } } }), {
    onDone: goBack,
  });
  const confirmRemoval = (): void =>
    askConfirmation({
      title: t('trips.delete'),
      message: t('common.cannotUndo'),
      confirmLabel: t('trips.delete'),
      onConfirm: remove.mutate,
    });
  return (
    <MenuButton
      title={city.name}
      items={[
        { label: t('trips.edit'), icon: 'edit', onPress: () => router.push(`/trips/${id}/edit`) },
        { label: t('trips.delete'), icon: 'delete', isDestructive: true, onPress: confirmRemoval },
      ]}
    />
  );
}

export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  const { plus } = useMe();
  const query = useApiQuery('/trips/{id}', { path: { id: useRouteId() } }, { enabled: plus });
  const [showsMap, setShowsMap] = useState(false);
  const trip = query.data;
  if (!plus || !trip) {
    return (
      <Screen title={t('trips.title')}>
        <PlusOnly benefit="trips">
          <Toolbar>
            <Placeholder query={query} />
          </Toolbar>
        </PlusOnly>
      </Screen>
    );
  }

  const viewToggle = (
    <IconButton
      icon={showsMap ? 'list' : 'map'}
      label={t(showsMap ? 'spots.showList' : 'spots.showMap')}
      onPress={() => setShowsMap(!showsMap)}
    />
  );
  return (
    <Screen
      title={trip.city.name}
      subtitle={formatTripDates(trip)}
      actions={
        <>
          {viewToggle}
          <TripMenu trip={trip} />
        </>
      }
    >
      {showsMap ? (
        <TripMap trip={trip} />
      ) : (
        <ScrollBody query={query}>
          <TripForecast trip={trip} />
          <SavedItems trip={trip} />
        </ScrollBody>
      )}
      <Footer>
        {(['spot', 'place'] as const).map((type) => (
          <Button
            key={type}
            grows
            variant="secondary"
            label={t(`trips.add.${type}`)}
            onPress={() =>
              openSheet({
                title: t(`trips.add.${type}`),
                content: <TripItemPicker tripId={trip.id} type={type} />,
                isTall: true,
              })
            }
          />
        ))}
      </Footer>
    </Screen>
  );
}
