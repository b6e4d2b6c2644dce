import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import {
  attendanceUpdateSchema,
  invitesSchema,
  lockedSessionSchema,
  newSessionSchema,
  sessionFieldsSchema,
  sessionQuerySchema,
  sessionSchema,
  sessionSummarySchema,
} from '@kitesurf/domain/session';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { leaveSession, setAttendance } from './attendance';
import { getSession } from './detail';
import { cancelSession, createSession, editSession, inviteMoreRiders } from './hosting';
import { listLockedSessions, listSessions, listSpotSessions } from './lists';

export function registerSessionRoutes(api: Api, context: Context): void {
  const { db } = context;
  const summaryResponse = { 200: createPageSchema(sessionSummarySchema) };

  api.get(
    '/sessions',
    {
      schema: {
        summary: 'List own, past, invited or nearby sessions',
        querystring: sessionQuerySchema,
        response: summaryResponse,
      },
    },
    ({ caller, query }) => listSessions(db, caller, query),
  );

  api.get(
    '/spots/:id/sessions',
    {
      schema: {
        summary: 'List the upcoming sessions at a spot',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: summaryResponse,
      },
    },
    ({ caller, params, query }) => listSpotSessions(db, caller, params.id, query),
  );

  api.get(
    '/me/locked-sessions',
    {
      schema: {
        summary: 'List exclusive sessions joined before Plus ended',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(lockedSessionSchema) },
      },
    },
    ({ caller, query }) => listLockedSessions(db, caller, query),
  );

  api.get(
    '/sessions/:id',
    {
      schema: {
        summary: 'Get a session with its attendees and forecast',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ caller, params }) => getSession(context, caller, params.id),
  );

  api.post(
    '/sessions',
    {
      schema: {
        summary: 'Create a session and send its invites',
        body: newSessionSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => createSession(db, caller, body),
  );

  api.put(
    '/sessions/:id',
    {
      schema: {
        summary: 'Edit a session, as its host',
        params: idParamsSchema,
        body: sessionFieldsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => editSession(db, caller, params.id, body),
  );

  api.post(
    '/sessions/:id/invites',
    {
      schema: {
        summary: 'Invite more riders, as the host',
        params: idParamsSchema,
        body: invitesSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => inviteMoreRiders(db, caller, params.id, body.inviteeIds),
  );

  api.post(
    '/sessions/:id/cancel',
    {
      schema: {
        summary: 'Cancel a session, as its host',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }) => cancelSession(db, caller, params.id),
  );

  api.put(
    '/sessions/:id/attendance',
    {
      schema: {
        summary: 'Answer going, maybe or declined',
        params: idParamsSchema,
        body: attendanceUpdateSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params, body }) => {
      await db
        .transaction()
        .execute((transaction) => setAttendance(transaction, caller, params.id, body));
    },
  );

  api.delete(
    '/sessions/:id/attendance',
    { schema: { summary: 'Leave a session', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) =>
      db.transaction().execute((transaction) => leaveSession(transaction, caller, params.id)),
  );
}
