import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import { riderSummarySchema } from '@kitesurf/domain/rider';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { blockRider, listBlockedRiders, unblockRider } from './blocks';

export function registerBlockRoutes(api: Api, { db }: Context): void {
  api.get(
    '/blocks',
    {
      schema: {
        summary: 'List the riders that the caller has blocked',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(riderSummarySchema) },
      },
    },
    ({ caller, query }) => listBlockedRiders(db, caller, query),
  );

  api.put(
    '/blocks/:id',
    { schema: { summary: 'Block a rider', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) => blockRider(db, caller, params.id),
  );

  api.delete(
    '/blocks/:id',
    { schema: { summary: 'Unblock a rider', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) => unblockRider(db, caller, params.id),
  );
}
