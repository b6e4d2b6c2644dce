import { idParamsSchema } from '@kitesurf/domain/fields';
import {
  contentItemSchema,
  flagDecisionSchema,
  flagGroupSchema,
  logEntrySchema,
  pendingVerificationSchema,
  placeEditSchema,
  reviewSchema,
  sanctionSchema,
  spotEditSchema,
  submissionSchema,
  workloadSchema,
} from '@kitesurf/domain/moderation';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import { placeSchema } from '@kitesurf/domain/place';
import { spotSchema } from '@kitesurf/domain/spot';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { editSubmission, makeDecision, undoDecision } from './decisions';
import {
  getWorkload,
  listFeed,
  listFlagGroups,
  listLog,
  listPendingVerifications,
  listSubmissions,
} from './queues';
import { getEditable } from './submissions';

const QUEUES = [
  {
    name: 'flags',
    summary: 'List open flags by target, oldest first',
    itemSchema: flagGroupSchema,
    listItems: listFlagGroups,
  },
  {
    name: 'submissions',
    summary: 'List pending spots, places and corrections',
    itemSchema: submissionSchema,
    listItems: listSubmissions,
  },
  {
    name: 'verifications',
    summary: 'List pending verification requests',
    itemSchema: pendingVerificationSchema,
    listItems: listPendingVerifications,
  },
  {
    name: 'feed',
    summary: 'List new and edited public content',
    itemSchema: contentItemSchema,
    listItems: listFeed,
  },
  {
    name: 'log',
    summary: 'List decisions, newest first',
    itemSchema: logEntrySchema,
    listItems: listLog,
  },
];

export function registerModerationRoutes(api: Api, { db }: Context): void {
  const config = { access: 'moderator' } as const;

  api.get(
    '/moderation/workload',
    {
      config,
      schema: { summary: 'Count what awaits a decision', response: { 200: workloadSchema } },
    },
    () => getWorkload(db),
  );

  for (const { name, summary, itemSchema, listItems } of QUEUES) {
    api.get(
      `/moderation/${name}`,
      {
        config,
        schema: {
          summary,
          querystring: pageQuerySchema,
          response: { 200: createPageSchema(itemSchema) },
        },
      },
      ({ caller, query }) => listItems(db, caller.now, query),
    );
  }

  api.post(
    '/moderation/flag-decisions',
    {
      config,
      schema: {
        summary: "Close a target's open flags",
        body: flagDecisionSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => makeDecision(db, caller, body, 'flags'),
  );

  api.post(
    '/moderation/sanctions',
    {
      config,
      schema: {
        summary: 'Hide unflagged content or suspend its author',
        body: sanctionSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => makeDecision(db, caller, body, 'target'),
  );

  api.post(
    '/moderation/reviews',
    {
      config,
      schema: {
        summary: 'Approve or reject something pending',
        body: reviewSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => makeDecision(db, caller, body, 'target'),
  );

  api.get(
    '/moderation/spots/:id',
    {
      config,
      schema: {
        summary: 'Get a spot in any state',
        params: idParamsSchema,
        response: { 200: spotSchema },
      },
    },
    async ({ params }) => (await getEditable(db, 'spot', params.id)).item,
  );

  api.get(
    '/moderation/places/:id',
    {
      config,
      schema: {
        summary: 'Get a place in any state',
        params: idParamsSchema,
        response: { 200: placeSchema },
      },
    },
    async ({ params }) => (await getEditable(db, 'place', params.id)).item,
  );

  api.put(
    '/moderation/spots/:id',
    {
      config,
      schema: {
        summary: 'Edit a spot',
        params: idParamsSchema,
        body: spotEditSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) =>
      editSubmission(db, caller, { targetType: 'spot', targetId: params.id }, body),
  );

  api.put(
    '/moderation/places/:id',
    {
      config,
      schema: {
        summary: 'Edit a place',
        params: idParamsSchema,
        body: placeEditSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) =>
      editSubmission(db, caller, { targetType: 'place', targetId: params.id }, body),
  );

  api.post(
    '/moderation/log/:id/undo',
    {
      config,
      schema: { summary: 'Undo a decision', params: idParamsSchema, response: NO_CONTENT },
    },
    ({ caller, params }) => undoDecision(db, caller, params.id),
  );
}
