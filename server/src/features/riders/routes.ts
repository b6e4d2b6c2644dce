import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema } from '@kitesurf/domain/page';
import { riderProfileSchema, riderQuerySchema, riderSchema } from '@kitesurf/domain/rider';
import type { Context } from '../../context';
import { planForSearch } from '../../db/search';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { connectWithRider, removeConnection } from './connections';
import { getRiderProfile, listConnections, searchRiders } from './queries';

export function registerRiderRoutes(api: Api, { db }: Context): void {
  const listSchema = {
    querystring: riderQuerySchema,
    response: { 200: createPageSchema(riderSchema) },
  };

  api.get(
    '/riders',
    { schema: { summary: 'Search riders by name, city, sport and level', ...listSchema } },
    ({ caller, query }) =>
      planForSearch(db, query.q, (planned) => searchRiders(planned, caller, query)),
  );

  api.get(
    '/riders/:id',
    {
      schema: {
        summary: 'Get a public profile',
        params: idParamsSchema,
        response: { 200: riderProfileSchema },
      },
    },
    ({ caller, params }) => getRiderProfile(db, caller, params.id),
  );

  api.get(
    '/connections',
    { schema: { summary: 'List connections and open requests', ...listSchema } },
    ({ caller, query }) => listConnections(db, caller, query),
  );

  api.put(
    '/connections/:id',
    {
      schema: {
        summary: "Ask a rider to connect, or accept that rider's request",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }) => connectWithRider(db, caller, params.id),
  );

  api.delete(
    '/connections/:id',
    {
      schema: {
        summary: 'Remove, decline or withdraw a connection',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }) => removeConnection(db, caller.riderId, params.id),
  );
}
