import * as z from 'zod';
import { addCalendarDays, getDayInterval, getLocalTime } from './local-time';
import { addHours, floorToHour, HOUR_MS, timestampSchema, type Interval } from './time';

/** Today and the next 7 days. */
export const FORECAST_DAY_COUNT = 8;
export const FORECAST_CACHE_MS = HOUR_MS;

export const forecastSourceNameSchema = z.enum(['bundled', 'open-meteo']);
export type ForecastSourceName = z.infer<typeof forecastSourceNameSchema>;

export const hourlyValuesSchema = z.array(z.number().nullable());

/** Consecutive hours from `startsAt`, one array element per hour. Null is a missing value. */
export const windSeriesSchema = z
  .object({
    source: forecastSourceNameSchema,
    updatedAt: timestampSchema,
    startsAt: timestampSchema,
    speedKn: hourlyValuesSchema,
    gustKn: hourlyValuesSchema,
    fromDeg: hourlyValuesSchema,
  })
  .meta({ id: 'WindSeries' });
export type WindSeries = z.infer<typeof windSeriesSchema>;

export const forecastSchema = z
  .object({
    source: forecastSourceNameSchema,
    updatedAt: timestampSchema,
    hourly: z.object({
      time: z.array(z.string()).describe('UTC, as YYYY-MM-DDTHH:mm'),
      wind_speed_10m: hourlyValuesSchema,
      wind_gusts_10m: hourlyValuesSchema,
      wind_direction_10m: hourlyValuesSchema,
    }),
  })
  .meta({ id: 'Forecast' });
type Forecast = z.infer<typeof forecastSchema>;

/** Speeds are rounded, so that every rule judges the number that the rider sees. */
export interface ForecastHour extends Interval {
  speedKn: number | null;
  gustKn: number | null;
  fromDeg: number | null;
}

export function encodeForecast(series: WindSeries): Forecast {
  const startsAt = new Date(series.startsAt);
  return {
    source: series.source,
    updatedAt: series.updatedAt,
    hourly: {
      time: series.speedKn.map((_, index) => addHours(startsAt, index).toISOString().slice(0, 16)),
      wind_speed_10m: series.speedKn,
      wind_gusts_10m: series.gustKn,
      wind_direction_10m: series.fromDeg,
    },
  };
}

export function decodeForecast({ source, updatedAt, hourly }: Forecast): WindSeries {
  const [firstTime] = hourly.time;
  if (!firstTime) throw new Error('hourly.time is empty');
  return {
    source,
    updatedAt,
    startsAt: `${firstTime}:00.000Z`,
    speedKn: hourly.wind_speed_10m,
    gustKn: hourly.wind_gusts_10m,
    fromDeg: hourly.wind_direction_10m,
  };
}

export function getForecastInterval(now: Date, timeZone: string): Interval {
  const today = getLocalTime(now, timeZone).date;
  return {
    startsAt: floorToHour(getDayInterval(today, timeZone).startsAt),
    endsAt: getDayInterval(addCalendarDays(today, FORECAST_DAY_COUNT - 1), timeZone).endsAt,
  };
}

/** The hour in progress and the 23 after it. */
export function getNext24Hours(now: Date): Interval {
  const startsAt = floorToHour(now);
  return { startsAt, endsAt: addHours(startsAt, 24) };
}

/** The whole UTC hours that start within `interval`. */
export function listHourStarts({ startsAt, endsAt }: Interval): Date[] {
  const firstStart = new Date(Math.ceil(startsAt.getTime() / HOUR_MS) * HOUR_MS);
  const hourCount = Math.ceil((endsAt.getTime() - firstStart.getTime()) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => addHours(firstStart, index));
}

export function roundValue(value: number | null | undefined): number | null {
  return typeof value === 'number' ? Math.round(value) : null;
}

/** The hour that contains `instant`. Its values are null outside the series. */
export function getForecastHour(series: WindSeries, instant: Date): ForecastHour {
  const startsAt = floorToHour(instant);
  const index = (startsAt.getTime() - Date.parse(series.startsAt)) / HOUR_MS;
  return {
    startsAt,
    endsAt: addHours(startsAt, 1),
    speedKn: roundValue(series.speedKn[index]),
    gustKn: roundValue(series.gustKn[index]),
    fromDeg: series.fromDeg[index] ?? null,
  };
}

export function listForecastHours(series: WindSeries, interval: Interval): ForecastHour[] {
  return listHourStarts(interval).map((startsAt) => getForecastHour(series, startsAt));
}

/** The earliest of the hours with the highest speed, or null if no hour has a speed. */
export function findStrongestHour<Hour extends ForecastHour>(hours: Hour[]): Hour | null {
  return hours.reduce<Hour | null>(
    (strongest, hour) => ((hour.speedKn ?? -1) > (strongest?.speedKn ?? -1) ? hour : strongest),
    null,
  );
}
