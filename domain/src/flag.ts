import * as z from 'zod';
import { createTextSchema, idSchema } from './fields';

export const OPEN_FLAGS_TO_HIDE = 3;
export const FLAG_COPY_RETENTION_DAYS = 30;

export const FLAG_REASONS = ['spam', 'harassment', 'unsafeInfo', 'other'] as const;

export const contentTypeSchema = z.enum([
  'rider',
  'highlight',
  'session',
  'message',
  'conditionReport',
  'spotAccount',
  'listing',
  'place',
  'spot',
]);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const contentTargetSchema = z.object({ targetType: contentTypeSchema, targetId: idSchema });
export type ContentTarget = z.infer<typeof contentTargetSchema>;

export const flagFieldsSchema = z.object({
  reason: z.enum(FLAG_REASONS),
  text: createTextSchema(0, 1000),
});

export const newFlagSchema = contentTargetSchema.extend(flagFieldsSchema.shape);
export type NewFlag = z.infer<typeof newFlagSchema>;
