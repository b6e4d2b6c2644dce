import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import {
  followedSpotSchema,
  followSchema,
  newCorrectionSchema,
  newSpotSchema,
  spotSchema,
} from '@kitesurf/domain/spot';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { addSpot, suggestCorrection } from './commands';
import { followSpot, listFollowedSpots, unfollowSpot } from './follows';
import { getSpot } from './queries';

export function registerSpotRoutes(api: Api, { db }: Context): void {
  api.post(
    '/spots',
    {
      schema: {
        summary: 'Add a spot, pending until a moderator approves it',
        body: newSpotSchema,
        response: { 200: spotSchema },
      },
    },
    async ({ caller, body }) => {
      await addSpot(db, caller, body);
      return getSpot(db, caller, body.id);
    },
  );

  api.post(
    '/spots/:id/corrections',
    {
      schema: {
        summary: 'Suggest a correction to moderators',
        params: idParamsSchema,
        body: newCorrectionSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => suggestCorrection(db, caller, { ...body, spotId: params.id }),
  );

  api.put(
    '/spots/:id/follow',
    {
      schema: {
        summary: 'Follow a spot, or mute its alerts',
        params: idParamsSchema,
        body: followSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => followSpot(db, caller, params.id, body.muted),
  );

  api.delete(
    '/spots/:id/follow',
    { schema: { summary: 'Unfollow a spot', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) => unfollowSpot(db, caller, params.id),
  );

  api.get(
    '/me/followed-spots',
    {
      schema: {
        summary: 'List followed spots by name',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(followedSpotSchema) },
      },
    },
    ({ caller, query }) => listFollowedSpots(db, caller, query),
  );
}
