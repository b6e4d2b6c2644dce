import { idParamsSchema, idSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import {
  tripFieldsSchema,
  tripItemSchema,
  tripSchema,
  tripSummarySchema,
} from '@kitesurf/domain/trip';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { addTripItem, deleteTrip, removeTripItem, saveTrip } from './commands';
import { getTrip, listTrips } from './queries';

export function registerTripRoutes(api: Api, context: Context): void {
  const { db } = context;
  const config = { access: 'plus' } as const;

  api.get(
    '/trips',
    {
      config,
      schema: {
        summary: "List the caller's trips",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(tripSummarySchema) },
      },
    },
    ({ caller, query }) => listTrips(db, caller, query),
  );

  api.get(
    '/trips/:id',
    {
      config,
      schema: {
        summary: 'Get a trip with its items and forecasts',
        params: idParamsSchema,
        response: { 200: tripSchema },
      },
    },
    ({ caller, params }) => getTrip(context, caller, params.id),
  );

  api.put(
    '/trips/:id',
    {
      config,
      schema: {
        summary: 'Create or edit a trip',
        params: idParamsSchema,
        body: tripFieldsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => saveTrip(db, caller, params.id, body),
  );

  api.delete(
    '/trips/:id',
    { config, schema: { summary: 'Delete a trip', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) => deleteTrip(db, caller, params.id),
  );

  api.post(
    '/trips/:id/items',
    {
      config,
      schema: {
        summary: 'Save a spot or place to a trip',
        params: idParamsSchema,
        body: tripItemSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => addTripItem(db, caller, params.id, body),
  );

  api.delete(
    '/trips/:id/items/:itemId',
    {
      config,
      schema: {
        summary: 'Remove a spot or place from a trip',
        params: idParamsSchema.extend({ itemId: idSchema }),
        response: NO_CONTENT,
      },
    },
    ({ caller, params }) => removeTripItem(db, caller, params.id, params.itemId),
  );
}
