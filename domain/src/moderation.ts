import * as z from 'zod';
import { createTextSchema, idSchema } from './fields';
import { contentTargetSchema, contentTypeSchema, flagFieldsSchema } from './flag';
import { mediaSchema } from './media';
import { placeFieldsSchema, placeSchema } from './place';
import { riderSummarySchema } from './rider';
import { spotFieldsSchema, spotSchema } from './spot';
import { timestampSchema } from './time';

const moderationActionSchema = z.enum(['hide', 'dismiss', 'suspend', 'approve', 'reject', 'edit']);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

const moderationTargetTypeSchema = z.enum([
  ...contentTypeSchema.options,
  'correction',
  'verification',
]);
export type ModerationTargetType = z.infer<typeof moderationTargetTypeSchema>;

/** The affected rider reads it. */
export const moderationReasonSchema = createTextSchema(3, 500);

export const sanctionSchema = contentTargetSchema.extend({
  action: z.enum(['hide', 'suspend']),
  reason: moderationReasonSchema,
});

export const flagDecisionSchema = z.discriminatedUnion('action', [
  sanctionSchema,
  contentTargetSchema.extend({ action: z.literal('dismiss') }),
]);
export type FlagDecision = z.infer<typeof flagDecisionSchema>;

const reviewTargetSchema = z.object({
  targetType: moderationTargetTypeSchema.extract(['spot', 'place', 'correction', 'verification']),
  targetId: idSchema,
});
export type ReviewTarget = z.infer<typeof reviewTargetSchema>;

export const reviewSchema = z.discriminatedUnion('action', [
  reviewTargetSchema.extend({ action: z.literal('approve') }),
  reviewTargetSchema.extend({ action: z.literal('reject'), reason: moderationReasonSchema }),
]);
export type Review = z.infer<typeof reviewSchema>;

export const spotEditSchema = spotFieldsSchema.extend({ reason: moderationReasonSchema });
export const placeEditSchema = placeFieldsSchema.extend({ reason: moderationReasonSchema });

export const contentItemSchema = contentTargetSchema
  .extend({
    author: riderSummarySchema.nullable(),
    text: z.string(),
    media: z.array(mediaSchema.pick({ id: true, kind: true })),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ContentItem' });
export type ContentItem = z.infer<typeof contentItemSchema>;

/** The open flags on one target, with the copy that the oldest of them kept. */
export const flagGroupSchema = contentItemSchema
  .extend({
    flags: z.array(flagFieldsSchema.extend({ id: idSchema, flaggedText: z.string().nullable() })),
  })
  .meta({ id: 'FlagGroup' });
export type FlagGroup = z.infer<typeof flagGroupSchema>;

export const submissionSchema = z
  .object({
    targetType: moderationTargetTypeSchema.extract(['spot', 'place', 'correction']),
    targetId: idSchema,
    author: riderSummarySchema.nullable(),
    spot: spotSchema.nullable(),
    place: placeSchema.nullable(),
    correctionText: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Submission' });
export type Submission = z.infer<typeof submissionSchema>;

export const pendingVerificationSchema = z
  .object({
    id: idSchema,
    rider: riderSummarySchema,
    selfieId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PendingVerification' });
export type PendingVerification = z.infer<typeof pendingVerificationSchema>;

export const decisionNoticeSchema = z.object({
  action: moderationActionSchema,
  targetType: moderationTargetTypeSchema,
  reason: z.string(),
  isUndone: z.boolean(),
});
export type DecisionNotice = z.infer<typeof decisionNoticeSchema>;

export const logEntrySchema = decisionNoticeSchema
  .extend({
    id: idSchema,
    targetId: idSchema,
    moderator: riderSummarySchema.nullable(),
    subject: riderSummarySchema.nullable(),
    excerpt: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LogEntry' });
export type LogEntry = z.infer<typeof logEntrySchema>;

export const workloadSchema = z
  .object({ flagCount: z.int(), submissionCount: z.int(), verificationCount: z.int() })
  .meta({ id: 'Workload' });
export type Workload = z.infer<typeof workloadSchema>;
