import * as z from 'zod';
import { timestampSchema } from './time';

export const MAX_TIDE_STATION_DISTANCE_KM = 50;

export const tideSchema = z
  .object({
    stationName: z.string(),
    stationDistanceKm: z.number(),
    sourceName: z.string(),
    startsAt: timestampSchema,
    hourlyMetres: z.array(z.number()),
    extremes: z.array(
      z.object({ kind: z.enum(['high', 'low']), occursAt: timestampSchema, metres: z.number() }),
    ),
  })
  .meta({ id: 'Tide' });
export type Tide = z.infer<typeof tideSchema>;
