import type { Point } from '@kitesurf/domain/geo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { useDevice } from '../../api/services';
import type { MapMarker } from '../../device/device';
import { Column } from '../../ui/layout';
import { FIXED_COLORS } from '../../ui/theme';
import { useOpenSpot } from '../spots/open-spot';

const MIN_SPAN_DEGREES = 0.1;

function toMarker(
  { id, name, lat, lng }: Point & { id: string; name: string },
  color: string,
): MapMarker {
  return { id, lat, lng, color, title: name, label: Array.from(name).slice(0, 2).join('') };
}

export function TripMap({ trip: { city, spots, places } }: { trip: Schema<'Trip'> }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const openSpot = useOpenSpot();
  const markers = [
    ...spots.map((spot) => toMarker(spot, FIXED_COLORS.pin)),
    ...places.map((place) => toMarker(place, FIXED_COLORS.white)),
  ];
  const offsets = markers.flatMap(({ lat, lng }) => [
    Math.abs(lat - city.lat),
    Math.abs(lng - city.lng),
  ]);

  function openItem(id: string): void {
    const spot = spots.find((candidate) => candidate.id === id);
    if (spot) openSpot(spot);
    else router.push(`/places/${id}`);
  }

  return (
    <Column grows role="region" aria-label={t('spots.map')}>
      <MapView
        center={city}
        spanDegrees={Math.min(90, 2.4 * Math.max(MIN_SPAN_DEGREES, ...offsets))}
        markers={markers}
        onMarkerPress={openItem}
      />
    </Column>
  );
}
