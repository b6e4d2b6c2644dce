import type { WindSeries } from '@kitesurf/domain/forecast';
import type { Point } from '@kitesurf/domain/geo';
import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { hasErrorCode } from '../../api/app-error';
import type { Schema } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { usePrimeForecast } from '../forecast/forecast-source';

type Spot = Schema<'Spot'>;

// While the page is open, reports and arrivals show up without a pull.
const LIVE_REFRESH_MS = 60_000;

function getPreviewKey(spotId: string): QueryKey {
  return ['spot-preview', spotId];
}

/** Opens a spot with what a list already knows, so that it shows at once, even offline. */
export function useOpenSpot(): (spot: Spot & { wind?: WindSeries | null }, hour?: Date) => void {
  const queryClient = useQueryClient();
  const primeForecast = usePrimeForecast();
  return ({ wind, ...spot }, hour) => {
    queryClient.setQueryData(getPreviewKey(spot.id), spot);
    primeForecast(spot, wind);
    router.push({ pathname: '/spots/[id]', params: { id: spot.id, hour: hour?.toISOString() } });
  };
}

export function useSpotPage(spotId: string): {
  query: UseQueryResult<Schema<'SpotPage'>>;
  spot: Spot | undefined;
} {
  const query = useApiQuery(
    '/spots/{id}',
    { path: { id: spotId } },
    { refetchInterval: LIVE_REFRESH_MS },
  );
  const preview = useQueryClient().getQueryData<Spot>(getPreviewKey(spotId));
  return {
    query,
    spot: hasErrorCode(query.error, 'not_found') ? undefined : (query.data?.spot ?? preview),
  };
}

export function usePlanSession(): (spot: Spot, startsAt: Date) => void {
  const queryClient = useQueryClient();
  return (spot, startsAt) => {
    queryClient.setQueryData(getPreviewKey(spot.id), spot);
    router.push({
      pathname: '/sessions/new',
      params: { spotId: spot.id, startsAt: startsAt.toISOString() },
    });
  };
}

export function openAddSpot({ lat, lng }: Point): void {
  router.push({ pathname: '/spots/new', params: { lat: lat.toFixed(5), lng: lng.toFixed(5) } });
}
