import * as z from 'zod';
import { citySchema, originQuerySchema } from './city';
import { phoneNumberSchema } from './contact';
import {
  cityIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  idSchema,
  searchTextSchema,
} from './fields';
import { pageQuerySchema } from './page';
import { riderSummarySchema, sportSchema, SPORTS } from './rider';
import { timestampSchema } from './time';

export const MAX_LISTING_PHOTOS = 6;
export const MAX_PRICE_CENTAVOS = 100_000_000;

export const LISTING_MODES = ['sale', 'rent'] as const;
export const LISTING_SPORTS = [...SPORTS, 'both'] as const;
export const GEAR_TYPES = ['kite', 'board', 'wing', 'foil', 'harness', 'other'] as const;
export const GEAR_CONDITIONS = ['new', 'excellent', 'good', 'repaired'] as const;

const priceCentavosSchema = z.int().min(0).max(MAX_PRICE_CENTAVOS);

export const listingFieldsSchema = z.object({
  title: createTextSchema(3, 80),
  mode: z.enum(LISTING_MODES),
  sport: z.enum(LISTING_SPORTS),
  type: z.enum(GEAR_TYPES),
  size: createTextSchema(0, 30),
  priceCentavos: priceCentavosSchema.describe('Per day when mode is rent'),
  photoIds: z.array(idSchema).max(MAX_LISTING_PHOTOS),
  cityId: cityIdSchema,
  description: createTextSchema(0, 2000),
  brand: createTextSchema(0, 40),
  year: z.int().min(1990).max(2100).nullable(),
  condition: z.enum(GEAR_CONDITIONS).nullable(),
  whatsapp: phoneNumberSchema.nullable().describe('Returned only to the owner and to Plus riders'),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

export const newListingSchema = listingFieldsSchema.extend({ id: idSchema });
export type NewListing = z.infer<typeof newListingSchema>;

export const listingStatusSchema = z.object({ status: z.enum(['active', 'sold']) });

export const listingSchema = newListingSchema
  .extend({
    ...listingStatusSchema.shape,
    owner: riderSummarySchema,
    city: citySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

export const listingSummarySchema = listingSchema
  .pick({
    id: true,
    title: true,
    mode: true,
    type: true,
    size: true,
    priceCentavos: true,
    photoIds: true,
    status: true,
  })
  .extend({ ownerId: idSchema, cityName: z.string() })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...originQuerySchema.shape,
  q: searchTextSchema,
  mode: z.enum(LISTING_MODES).optional(),
  sport: sportSchema.optional(),
  type: z.enum(GEAR_TYPES).optional(),
  minPriceCentavos: createQueryNumberSchema(priceCentavosSchema).optional(),
  maxPriceCentavos: createQueryNumberSchema(priceCentavosSchema).optional(),
  ownerId: idSchema.optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;
