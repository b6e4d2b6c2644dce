import { readFileSync } from 'node:fs';
import { getForecastInterval, listHourStarts, type WindSeries } from '@kitesurf/domain/forecast';
import { measureDistanceMetres, pointSchema, type Point } from '@kitesurf/domain/geo';
import { getLocalTime } from '@kitesurf/domain/local-time';
import { floorToHour } from '@kitesurf/domain/time';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { ForecastSource } from '../../platform/forecast-source';

const SAMPLE_FILE = new URL('../../../data/sample-week.json', import.meta.url);

/** Index 0 is Monday 00:00 local time. */
const weekSchema = z.array(z.number()).length(7 * 24);
const regionSchema = pointSchema.extend({
  region: z.string(),
  speedKn: weekSchema,
  gustKn: weekSchema,
  fromDeg: weekSchema,
});
type Region = z.infer<typeof regionSchema>;

function replayWeek(region: Region, timeZone: string, now: Date): WindSeries {
  const interval = getForecastInterval(now, timeZone);
  const indexes = listHourStarts(interval).map((hourStart) => {
    const { weekday, hour } = getLocalTime(hourStart, timeZone);
    return (weekday - 1) * 24 + hour;
  });
  const pickValues = (week: number[]): (number | null)[] =>
    indexes.map((index) => week[index] ?? null);
  return {
    source: 'bundled',
    updatedAt: floorToHour(now).toISOString(),
    startsAt: interval.startsAt.toISOString(),
    speedKn: pickValues(region.speedKn),
    gustKn: pickValues(region.gustKn),
    fromDeg: pickValues(region.fromDeg),
  };
}

/** Replays the synthetic sample week of the nearest region. */
export function createBundledSource(): ForecastSource {
  const regions = z
    .array(regionSchema)
    .nonempty()
    .parse(JSON.parse(readFileSync(SAMPLE_FILE, 'utf8')));
  const cache = new LRUCache<string, WindSeries>({ max: 200 });

  function findNearestRegion(point: Point): Region {
    return regions.reduce((nearest, region) =>
      measureDistanceMetres(point, region) < measureDistanceMetres(point, nearest)
        ? region
        : nearest,
    );
  }

  return {
    name: 'bundled',
    getWind(point, now) {
      const region = findNearestRegion(point);
      const { date, hour } = getLocalTime(now, point.timeZone);
      const key = `${region.region} ${point.timeZone} ${date} ${hour}`;
      const series = cache.get(key) ?? replayWeek(region, point.timeZone, now);
      cache.set(key, series);
      return Promise.resolve(series);
    },
  };
}
