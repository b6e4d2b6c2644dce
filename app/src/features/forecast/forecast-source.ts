import { decodeForecast, FORECAST_CACHE_MS, type WindSeries } from '@kitesurf/domain/forecast';
import type { Point } from '@kitesurf/domain/geo';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { readData, type ApiClient } from '../../api/client';
import { useServices } from '../../api/services';

interface ForecastSource {
  getForecast(point: Point): Promise<WindSeries>;
}

function createBackendSource(api: ApiClient): ForecastSource {
  return {
    getForecast: async ({ lat, lng }) =>
      decodeForecast(await readData(api.GET('/forecast', { params: { query: { lat, lng } } }))),
  };
}

function describeQuery(
  source: ForecastSource,
  point: Point,
): { queryKey: QueryKey; queryFn: () => Promise<WindSeries>; staleTime: number } {
  return {
    queryKey: ['/forecast', point.lat, point.lng],
    queryFn: () => source.getForecast(point),
    staleTime: FORECAST_CACHE_MS,
  };
}

/** After a 429, a timeout or going offline, `data` is still the cached forecast. */
export function useForecast(point: Point): UseQueryResult<WindSeries> {
  const source = createBackendSource(useServices().api);
  return useQuery({
    ...describeQuery(source, point),
    refetchInterval: FORECAST_CACHE_MS,
    subscribed: useIsFocused(),
  });
}

/** Lets a forecast load alongside its spot, or reuses `knownSeries` from a list. */
export function usePrimeForecast(): (point: Point, knownSeries?: WindSeries | null) => void {
  const queryClient = useQueryClient();
  const source = createBackendSource(useServices().api);
  return (point, knownSeries) => {
    const query = describeQuery(source, point);
    const updatedAt = knownSeries ? Date.parse(knownSeries.updatedAt) : 0;
    if (updatedAt > (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(query.queryKey, knownSeries, { updatedAt });
    }
    // The screen that reads this query shows any failure.
    queryClient.query(query).catch(() => undefined);
  };
}
