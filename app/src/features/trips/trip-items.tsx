import type { TripItem } from '@kitesurf/domain/trip';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import type { Schema } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/mutations';
import { useApiQuery, usePagedQuery, type Origin } from '../../api/queries';
import { formatDate } from '../../i18n/format';
import { Button } from '../../ui/button';
import type { MenuItem } from '../../ui/dialogs';
import { SearchInput } from '../../ui/input';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-views';
import { openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { getCityOrigin } from '../cities/area';
import { CATEGORY_ICONS } from '../places/place-parts';
import { Upsell } from '../plus/upsell';
import { SpotPicker } from '../spots/spot-picker';

type Trip = Schema<'TripSummary'>;

export function formatTripDates({ fromDate, toDate }: Trip): string {
  return `${formatDate(fromDate, 'withYear')} – ${formatDate(toDate, 'withYear')}`;
}

export function useToggleTripItem(): (trip: Trip, item: TripItem) => void {
  const { mutate } = useWrite(
    (api, { trip: { id, itemIds }, item }: { trip: Trip; item: TripItem }) =>
      itemIds.includes(item.itemId)
        ? api.DELETE('/trips/{id}/items/{itemId}', {
            params: { path: { id, itemId: item.itemId } },
          })
        : api.POST('/trips/{id}/items', { params: { path: { id } }, body: item }),
  );
  return (trip, item) => mutate({ trip, item });
}

function TripChooser({ item }: { item: TripItem }): ReactNode {
  const query = usePagedQuery('/trips', {});
  const toggleItem = useToggleTripItem();
  return (
    <>
      <QueryView query={query}>
        {(trips) =>
          trips.map((trip) => (
            <ListRow
              key={trip.id}
              icon="trip"
              title={trip.city.name}
              detail={formatTripDates(trip)}
              isChecked={trip.itemIds.includes(item.itemId)}
              onPress={() => toggleItem(trip, item)}
            />
          ))
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        label={t('trips.new')}
        onPress={() => router.push({ pathname: '/trips/new', params: item })}
      />
    </>
  );
}

export function useSaveToTripMenuItem(item: TripItem): MenuItem {
  const content = useMe().plus ? <TripChooser item={item} /> : <Upsell benefit="trips" />;
  return {
    label: t('trips.saveTo'),
    icon: 'trip',
    onPress: () => openSheet({ title: t('trips.saveTo'), content }),
  };
}

function PlacePicker({
  origin,
  selectedIds,
  onSelect,
}: {
  origin: Origin;
  selectedIds: string[];
  onSelect: (place: { id: string }) => void;
}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    '/places',
    { query: { q: searchText } },
    { origin, keepsPreviousItems: true },
  );
  return (
    <>
      <SearchInput label={t('places.searchAll')} onSearch={setSearchText} />
      <QueryView query={query}>
        {(places) =>
          places.map((place) => (
            <ListRow
              key={place.id}
              icon={CATEGORY_ICONS[place.category]}
              title={place.name}
              detail={t(`places.category.${place.category}`)}
              isChecked={selectedIds.includes(place.id)}
              onPress={() => onSelect(place)}
            />
          ))
        }
      </QueryView>
      {query.data?.length === 0 && <Text tone="muted">{t('places.empty')}</Text>}
    </>
  );
}

/** Offers the spots or places near the trip's destination. */
export function TripItemPicker({
  tripId,
  type,
}: {
  tripId: string;
  type: TripItem['type'];
}): ReactNode {
  const { data: trip } = useApiQuery('/trips/{id}', { path: { id: tripId } });
  const toggleItem = useToggleTripItem();
  const Picker = type === 'spot' ? SpotPicker : PlacePicker;
  return (
    trip && (
      <Picker
        origin={getCityOrigin(trip.city)}
        selectedIds={trip.itemIds}
        onSelect={({ id }) => toggleItem(trip, { type, itemId: id })}
      />
    )
  );
}
