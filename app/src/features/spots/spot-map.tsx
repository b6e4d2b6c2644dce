import { getViewBounds, type Bounds, type Point } from '@kitesurf/domain/geo';
import type { LocalDate } from '@kitesurf/domain/local-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { usePagedQuery } from '../../api/queries';
import { useDevice } from '../../api/services';
import { describeError } from '../../i18n/describe-error';
import { Spinner } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Toolbar } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { getWindColor, PAGE_MARGIN } from '../../ui/theme';
import { useAreaCenter } from '../cities/area';
import { formatKnots } from '../forecast/describe-wind';
import { SourceNote } from '../forecast/wind-marks';
import { openAddSpot, useOpenSpot } from './open-spot';
import { summarizeSpotDay } from './outlook';

const INITIAL_SPAN_DEGREES = 1.1;
const MAX_MARKERS = 60;

interface SpotMapProps {
  date: LocalDate;
  now: Date;
  /** Set while a plain tap should add a spot. A long press always does. */
  onPickPoint?: (point: Point) => void;
}

function CenteredSpotMap({
  center,
  date,
  now,
  onPickPoint,
}: SpotMapProps & { center: Point }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const me = useMe();
  const openSpot = useOpenSpot();
  const [bounds, setBounds] = useState<Bounds>(
    getViewBounds(center, INITIAL_SPAN_DEGREES, INITIAL_SPAN_DEGREES),
  );
  const {
    data: spots = [],
    error,
    hasNextPage,
  } = usePagedQuery(
    '/spot-outlooks/in-view',
    { query: { ...bounds, limit: MAX_MARKERS } },
    { keepsPreviousItems: true },
  );
  const days = spots.map((spot) => summarizeSpotDay(spot, date, me, now));
  const markers = days.map(({ spot, headlineHour }) => {
    const speedKn = headlineHour?.speedKn ?? null;
    const label = formatKnots(speedKn);
    return {
      id: spot.id,
      lat: spot.lat,
      lng: spot.lng,
      title: `${spot.name}, ${label} kn`,
      label,
      color: getWindColor(speedKn),
    };
  });
  const source = spots.find((spot) => spot.wind)?.wind?.source;

  function openMarker(spotId: string): void {
    const day = days.find(({ spot }) => spot.id === spotId);
    if (day) openSpot(day.spot, day.headlineHour?.startsAt);
  }

  return (
    <>
      {source && (
        <Toolbar>
          <SourceNote source={source} />
        </Toolbar>
      )}
      <Column grows role="region" aria-label={t('spots.map')}>
        <MapView
          center={center}
          spanDegrees={INITIAL_SPAN_DEGREES}
          markers={markers}
          onMarkerPress={openMarker}
          onPress={onPickPoint}
          onLongPress={onPickPoint ?? openAddSpot}
          onBoundsChange={setBounds}
        />
        <Column gap={4} align="center" style={styles.hints}>
          {onPickPoint && <Tag kind="strong" icon="pin" text={t('spots.tapToAdd')} />}
          {hasNextPage && <Tag text={t('spots.zoomIn')} />}
          {error && <Tag icon="info" text={describeError(error)} />}
        </Column>
      </Column>
    </>
  );
}

export function SpotMap(props: SpotMapProps): ReactNode {
  const center = useAreaCenter();
  return center ? <CenteredSpotMap {...props} center={center} /> : <Spinner />;
}

const styles = StyleSheet.create({
  hints: {
    position: 'absolute',
    top: 12,
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    pointerEvents: 'none',
  },
});
