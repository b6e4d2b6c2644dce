import { getForecastInterval, type WindSeries } from '@kitesurf/domain/forecast';
import type { Point } from '@kitesurf/domain/geo';
import { HOUR_MS, type Interval } from '@kitesurf/domain/time';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Db } from '../../db/sql';
import type { ForecastSource } from '../../platform/forecast-source';
import { fetchOpenMeteoWind, type OpenMeteoEndpoint } from './open-meteo-client';
import { readThroughSharedCache, type CacheEntry } from './shared-cache';

const MAX_CONCURRENT_REQUESTS = 4;
const MAX_CELLS_IN_MEMORY = 2000;
const DEFAULT_TIMEOUT_MS = 5000;

interface OpenMeteoOptions extends OpenMeteoEndpoint {
  db: Db;
  logger: Logger;
  timeoutMs?: number;
}

/** Null if `series` ends before `interval` starts. */
function sliceSeries(series: WindSeries, { startsAt, endsAt }: Interval): WindSeries | null {
  const offset = (startsAt.getTime() - Date.parse(series.startsAt)) / HOUR_MS;
  if (offset >= series.speedKn.length) return null;
  const length = Math.ceil((endsAt.getTime() - startsAt.getTime()) / HOUR_MS);
  const sliceValues = (values: (number | null)[]): (number | null)[] =>
    Array.from({ length }, (_, index) => values[offset + index] ?? null);
  return {
    ...series,
    startsAt: startsAt.toISOString(),
    speedKn: sliceValues(series.speedKn),
    gustKn: sliceValues(series.gustKn),
    fromDeg: sliceValues(series.fromDeg),
  };
}

const latestSlices = new WeakMap<WindSeries, WindSeries | null>();

/** Returns the same object for the same day, so that callers can cache by identity too. */
function getCachedSlice(series: WindSeries, interval: Interval): WindSeries | null {
  if (latestSlices.get(series)?.startsAt !== interval.startsAt.toISOString()) {
    latestSlices.set(series, sliceSeries(series, interval));
  }
  return latestSlices.get(series) ?? null;
}

/** Fetches each cell of 0.01° at most once an hour. After a failure it serves the last answer. */
export function createOpenMeteoSource({
  db,
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...endpoint
}: OpenMeteoOptions): ForecastSource {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

  const entries = new LRUCache<string, CacheEntry, { center: Point; now: Date }>({
    max: MAX_CELLS_IN_MEMORY,
    ignoreFetchAbort: true,
    fetchMethod(cell, _, { context: { center, now } }) {
      // The timeout includes the wait for a request slot.
      const signal = AbortSignal.timeout(timeoutMs);
      const fetchSeries = (): Promise<WindSeries | null> =>
        limitConcurrency(fetchOpenMeteoWind, endpoint, center, now, signal).catch(
          (error: unknown) => {
            logger.warn({ err: error }, 'forecast request failed');
            return null;
          },
        );
      return readThroughSharedCache(db, { cell, now, signal, fetchSeries });
    },
  });

  return {
    name: 'open-meteo',
    async getWind({ lat, lng, timeZone }, now) {
      const center = { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
      const cell = `${center.lat},${center.lng}`;
      const cached = entries.peek(cell);
      const { series } = await entries.forceFetch(cell, {
        context: { center, now },
        forceRefresh: cached !== undefined && cached.refreshAt <= now,
      });
      return series && getCachedSlice(series, getForecastInterval(now, timeZone));
    },
  };
}
