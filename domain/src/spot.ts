import * as z from 'zod';
import { originQuerySchema } from './city';
import { compassPointSchema } from './compass';
import {
  cityIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  describeRule,
  idSchema,
  searchTextSchema,
} from './fields';
import { windSeriesSchema } from './forecast';
import { latitudeSchema, longitudeSchema, pointSchema } from './geo';
import { pageQuerySchema } from './page';
import { levelSchema } from './rider';

export const DUPLICATE_SPOT_RADIUS_METRES = 500;

export const FACILITIES = [
  'school',
  'rental',
  'food',
  'lodging',
  'parking',
  'toilets',
  'showers',
  'rescue',
  'storage',
] as const;

export const approvalStatusSchema = z.enum(['pending', 'approved', 'hidden']);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

const idealSpeedSchema = z.int().min(1).max(60);

export const windRangeSchema = z
  .object({
    minKn: idealSpeedSchema,
    maxKn: idealSpeedSchema,
    dirs: z.array(compassPointSchema).max(16),
  })
  .refine(
    (range) => range.minKn <= range.maxKn,
    describeRule('rangeOrder', 'maxKn must be at least minKn', 'maxKn'),
  );
export type WindRange = z.infer<typeof windRangeSchema>;

export const spotFieldsSchema = pointSchema.extend({
  name: createTextSchema(2, 80),
  photoId: idSchema.nullable(),
  shoreBearing: z
    .number()
    .min(0)
    .max(360)
    .nullable()
    .describe('Degrees from the beach towards open water'),
  facilities: z.array(z.enum(FACILITIES)).max(FACILITIES.length),
  risks: z.array(createTextSchema(1, 120)).max(12),
  idealWind: z.object({ kite: windRangeSchema.nullable(), wing: windRangeSchema.nullable() }),
  level: z.object({ kite: levelSchema.nullable(), wing: levelSchema.nullable() }),
});
export type SpotFields = z.infer<typeof spotFieldsSchema>;

export const newSpotSchema = spotFieldsSchema.extend({ id: idSchema });
export type NewSpot = z.infer<typeof newSpotSchema>;

export const spotSchema = newSpotSchema
  .extend({ cityId: cityIdSchema, timeZone: z.string(), status: approvalStatusSchema })
  .meta({ id: 'Spot' });
export type Spot = z.infer<typeof spotSchema>;

export const nearbySpotSchema = spotSchema
  .extend({ distanceKm: z.number(), checkInCount: z.int(), sessionStartTimes: z.array(z.string()) })
  .meta({ id: 'NearbySpot' });
export type NearbySpot = z.infer<typeof nearbySpotSchema>;

export const spotOutlookSchema = nearbySpotSchema
  .extend({ wind: windSeriesSchema.nullable() })
  .meta({ id: 'SpotOutlook' });

export const spotQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...originQuerySchema.shape,
  q: searchTextSchema,
});
export type SpotQuery = z.infer<typeof spotQuerySchema>;

export const boundsQuerySchema = pageQuerySchema.extend({
  south: createQueryNumberSchema(latitudeSchema),
  west: createQueryNumberSchema(longitudeSchema),
  north: createQueryNumberSchema(latitudeSchema),
  east: createQueryNumberSchema(longitudeSchema),
});

export const followSchema = z.object({ muted: z.boolean() });

export const followedSpotSchema = spotSchema
  .extend({ cityName: z.string(), muted: z.boolean() })
  .meta({ id: 'FollowedSpot' });
export type FollowedSpot = z.infer<typeof followedSpotSchema>;

export const newCorrectionSchema = z.object({ id: idSchema, text: createTextSchema(10, 1000) });
