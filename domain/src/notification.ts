import * as z from 'zod';
import { createTextSchema, idSchema } from './fields';
import { MAX_PAGE_SIZE } from './page';
import { timestampSchema } from './time';

const notificationKindSchema = z.enum([
  'windAlert',
  'sessionInvite',
  'sessionRescheduled',
  'sessionCancelled',
  'sessionReminder',
  'sessionWindChanged',
  'connectionRequested',
  'connectionAccepted',
  'message',
  'moderationWork',
  'moderationDecision',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that a tap opens'),
    suggestedSession: z.object({ spotId: idSchema, startsAt: timestampSchema }).nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const pushTokenSchema = z.object({ token: createTextSchema(1, 200) });

export const notificationIdsSchema = z.array(idSchema).max(MAX_PAGE_SIZE);
