import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema } from '@kitesurf/domain/page';
import {
  nearbyPlaceSchema,
  newPlaceSchema,
  placeQuerySchema,
  placeSchema,
} from '@kitesurf/domain/place';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { suggestPlace } from './commands';
import { getPlace, listPlaces } from './queries';

export function registerPlaceRoutes(api: Api, { db }: Context): void {
  api.get(
    '/places',
    {
      schema: {
        summary: 'List nearby places, nearest first',
        querystring: placeQuerySchema,
        response: { 200: createPageSchema(nearbyPlaceSchema) },
      },
    },
    ({ caller, query }) => listPlaces(db, caller, query),
  );

  api.get(
    '/places/:id',
    { schema: { summary: 'Get a place', params: idParamsSchema, response: { 200: placeSchema } } },
    ({ caller, params }) => getPlace(db, caller, params.id),
  );

  api.post(
    '/places',
    {
      schema: {
        summary: 'Suggest a place, pending until a moderator approves it',
        body: newPlaceSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => suggestPlace(db, caller, body),
  );
}
