import * as z from 'zod';
import { errorCodeSchema } from './error';
import { createTextSchema, idSchema } from './fields';
import { listingSummarySchema } from './listing';
import { riderSummarySchema } from './rider';
import { timestampSchema } from './time';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_UNREAD_COUNT = 99;
export const TYPING_INTERVAL_MS = 3000;
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = { restarting: 1012, unauthenticated: 4401, rateLimited: 4429 } as const;

const sequenceSchema = z.int32().min(0);

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    sequence: sequenceSchema.describe('Increases in commit order within a thread; may have gaps'),
    senderId: idSchema.nullable(),
    sender: riderSummarySchema.nullable(),
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const readMarkerSchema = z.object({ sequence: sequenceSchema });

export const newDirectThreadSchema = z.object({
  riderId: idSchema,
  listingId: idSchema.optional(),
});
export type NewDirectThread = z.infer<typeof newDirectThreadSchema>;

export const directThreadSchema = z
  .object({
    id: idSchema,
    peer: riderSummarySchema,
    peerHasPlus: z.boolean(),
    listing: listingSummarySchema
      .pick({ id: true, title: true, mode: true, priceCentavos: true, photoIds: true })
      .nullable(),
    lastMessage: messageSchema.pick({ text: true, createdAt: true }).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'DirectThread' });
export type DirectThread = z.infer<typeof directThreadSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('join'), threadId: idSchema }),
  z.object({ type: z.literal('leave'), threadId: idSchema }),
  z.object({
    type: z.literal('message'),
    threadId: idSchema,
    id: idSchema,
    text: createTextSchema(1, MAX_MESSAGE_LENGTH),
  }),
  z.object({ type: z.literal('typing'), threadId: idSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('joined'), threadId: idSchema, sequence: sequenceSchema }),
  z.object({ type: z.literal('refused'), threadId: idSchema }),
  z.object({ type: z.literal('resync'), threadId: idSchema }),
  z.object({ type: z.literal('message'), ...messageSchema.shape }),
  z.object({ type: z.literal('acknowledged'), id: idSchema }),
  z.object({ type: z.literal('typing'), threadId: idSchema, rider: riderSummarySchema }),
  z.object({ type: z.literal('notified') }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('error'),
    code: errorCodeSchema,
    message: z.string(),
    id: idSchema.optional(),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
