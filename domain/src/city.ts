import * as z from 'zod';
import { cityIdSchema, createQueryNumberSchema } from './fields';
import { latitudeSchema, longitudeSchema, pointSchema } from './geo';

export const citySchema = pointSchema
  .extend({ id: cityIdSchema, name: z.string(), region: z.string(), country: z.string() })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

export const cityWithSpotsSchema = citySchema
  .extend({ distanceKm: z.number() })
  .meta({ id: 'CityWithSpots' });
export type CityWithSpots = z.infer<typeof cityWithSpotsSchema>;

export const pointQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const cityIdQuerySchema = createQueryNumberSchema(cityIdSchema).optional();

/** The centre of a nearby search: `cityId`, or `lat` with `lng`. */
export const originQuerySchema = pointQuerySchema.partial().extend({ cityId: cityIdQuerySchema });
export type OriginQuery = z.infer<typeof originQuerySchema>;
