import { FORECAST_DAY_COUNT, hourlyValuesSchema, type WindSeries } from '@kitesurf/domain/forecast';
import type { Point } from '@kitesurf/domain/geo';
import * as z from 'zod';

export interface OpenMeteoEndpoint {
  origin: string;
  apiKey?: string;
}

const SECONDS_PER_HOUR = 3600;

// Any other unit fails the parse, so it can never be shown as knots.
const responseSchema = z.object({
  hourly_units: z.object({ wind_speed_10m: z.literal('kn'), wind_gusts_10m: z.literal('kn') }),
  hourly: z.object({
    time: z
      .tuple([z.int()], z.int())
      .refine(
        (times) => times.every((time, index) => time === times[0] + index * SECONDS_PER_HOUR),
        'hourly.time must be consecutive hours',
      ),
    wind_speed_10m: hourlyValuesSchema,
    wind_gusts_10m: hourlyValuesSchema,
    wind_direction_10m: hourlyValuesSchema,
  }),
});

export async function fetchOpenMeteoWind(
  { origin, apiKey }: OpenMeteoEndpoint,
  point: Point,
  now: Date,
  signal: AbortSignal,
): Promise<WindSeries> {
  const url = new URL('/v1/forecast', origin);
  url.search = new URLSearchParams({
    latitude: String(point.lat),
    longitude: String(point.lng),
    hourly: 'wind_speed_10m,wind_gusts_10m,wind_direction_10m',
    wind_speed_unit: 'kn',
    cell_selection: 'sea',
    timeformat: 'unixtime',
    timezone: 'GMT',
    // Days are cut in GMT, so a local range needs a margin at each end.
    past_days: '1',
    forecast_days: String(FORECAST_DAY_COUNT + 1),
    ...(apiKey && { apikey: apiKey }),
  }).toString();

  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Open-Meteo responded with status ${response.status}`);
  const { hourly } = responseSchema.parse(await response.json());
  return {
    source: 'open-meteo',
    updatedAt: now.toISOString(),
    startsAt: new Date(hourly.time[0] * 1000).toISOString(),
    speedKn: hourly.wind_speed_10m,
    gustKn: hourly.wind_gusts_10m,
    fromDeg: hourly.wind_direction_10m,
  };
}
