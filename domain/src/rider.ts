import * as z from 'zod';
import { cityIdQuerySchema, citySchema } from './city';
import { cityIdSchema, createTextSchema, describeRule, idSchema, searchTextSchema } from './fields';
import { highlightSchema } from './media';
import { pageQuerySchema } from './page';
import { timestampSchema } from './time';

export const SPORTS = ['kite', 'wing'] as const;
export const sportSchema = z.enum(SPORTS);
export type Sport = z.infer<typeof sportSchema>;

/** In ascending order of skill. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const LANGUAGES = ['en', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export const LOCALES: Record<Language, string> = { en: 'en-GB', pt: 'pt-BR' };

export const riderNameSchema = createTextSchema(1, 60);
export const weightKgSchema = z.number().min(20).max(200);

const hourRangeSchema = z
  .object({ fromHour: z.int().min(0).max(23), toHour: z.int().min(1).max(24) })
  .refine(
    (range) => range.fromHour < range.toHour,
    describeRule('rangeOrder', 'toHour must be greater than fromHour', 'toHour'),
  );
export type HourRange = z.infer<typeof hourRangeSchema>;

/** Null means free all day. */
const freeHoursSchema = z.object({
  weekdays: hourRangeSchema.nullable(),
  weekends: hourRangeSchema.nullable(),
});
export type FreeHours = z.infer<typeof freeHoursSchema>;

export const riderSettingsSchema = z.object({
  name: riderNameSchema,
  bio: createTextSchema(0, 300),
  avatarId: idSchema.nullable(),
  sport: sportSchema,
  level: levelSchema,
  weightKg: weightKgSchema.nullable(),
  cityId: cityIdSchema.nullable(),
  language: languageSchema,
  quiver: z.array(z.number().min(2).max(25)).max(12),
  freeHours: freeHoursSchema,
  alertsOnlyForWindows: z.boolean(),
});

export const riderUpdateSchema = riderSettingsSchema.partial().strict();
export type RiderUpdate = z.infer<typeof riderUpdateSchema>;

export const meSchema = riderSettingsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    city: citySchema.nullable(),
    role: z.enum(['rider', 'moderator']),
    status: z.enum(['active', 'suspended', 'deleted']),
    suspensionReason: z.string().nullable(),
    plus: z.boolean(),
    plusExpiresAt: timestampSchema.nullable(),
    verified: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

export const riderSummarySchema = z
  .object({ id: idSchema, name: z.string(), avatarId: idSchema.nullable(), verified: z.boolean() })
  .meta({ id: 'RiderSummary' });
export type RiderSummary = z.infer<typeof riderSummarySchema>;

const connectionStateSchema = z.enum(['none', 'sent', 'received', 'connected']);

export const riderSchema = riderSummarySchema
  .extend({
    sport: sportSchema,
    level: levelSchema,
    cityName: z.string().nullable(),
    connection: connectionStateSchema,
  })
  .meta({ id: 'Rider' });
export type Rider = z.infer<typeof riderSchema>;

export const riderProfileSchema = riderSchema
  .extend({ bio: z.string(), highlights: z.array(highlightSchema) })
  .meta({ id: 'RiderProfile' });
export type RiderProfile = z.infer<typeof riderProfileSchema>;

export const riderQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema,
  cityId: cityIdQuerySchema,
  sport: sportSchema.optional(),
  level: levelSchema.optional(),
});
export type RiderQuery = z.infer<typeof riderQuerySchema>;
