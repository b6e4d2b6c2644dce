import * as z from 'zod';
import { emailSchema } from './auth';
import { originQuerySchema } from './city';
import { phoneNumberSchema, websiteSchema } from './contact';
import { createTextSchema, idSchema, searchTextSchema } from './fields';
import { pointSchema } from './geo';
import { pageQuerySchema } from './page';
import { approvalStatusSchema } from './spot';

export const PLACE_CATEGORIES = [
  'school',
  'instructor',
  'lodging',
  'restaurant',
  'shop',
  'repair',
  'experience',
] as const;
const placeCategorySchema = z.enum(PLACE_CATEGORIES);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const placeFieldsSchema = pointSchema.extend({
  category: placeCategorySchema,
  name: createTextSchema(2, 80),
  description: createTextSchema(0, 1000),
  photoId: idSchema.nullable(),
  phone: phoneNumberSchema.nullable(),
  whatsapp: phoneNumberSchema.nullable(),
  website: websiteSchema.nullable(),
  email: emailSchema.nullable(),
});
export type PlaceFields = z.infer<typeof placeFieldsSchema>;

export const newPlaceSchema = placeFieldsSchema.extend({ id: idSchema });
export type NewPlace = z.infer<typeof newPlaceSchema>;

export const placeSchema = newPlaceSchema
  .extend({
    website: z.string().nullable(),
    email: z.string().nullable(),
    cityName: z.string(),
    status: approvalStatusSchema,
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const nearbyPlaceSchema = placeSchema
  .extend({ distanceKm: z.number() })
  .meta({ id: 'NearbyPlace' });
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;

export const placeQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...originQuerySchema.shape,
  category: placeCategorySchema.optional(),
  q: searchTextSchema,
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
