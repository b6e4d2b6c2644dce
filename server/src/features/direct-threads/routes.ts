import { directThreadSchema, newDirectThreadSchema } from '@kitesurf/domain/chat';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import type { Context } from '../../context';
import type { Api } from '../../platform/http/api';
import { openDirectThread } from './commands';
import { getDirectThread, listDirectThreads } from './queries';

export function registerDirectThreadRoutes(api: Api, { db }: Context): void {
  const response = { 200: directThreadSchema };

  api.get(
    '/direct-threads',
    {
      schema: {
        summary: 'List direct threads that have messages, most recent first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(directThreadSchema) },
      },
    },
    ({ caller, query }) => listDirectThreads(db, caller, query),
  );

  api.get(
    '/direct-threads/:id',
    { schema: { summary: 'Get a direct thread', params: idParamsSchema, response } },
    ({ caller, params }) => getDirectThread(db, caller, params.id),
  );

  api.post(
    '/direct-threads',
    {
      config: { access: 'plus' },
      schema: { summary: 'Open the thread with a rider', body: newDirectThreadSchema, response },
    },
    async ({ caller, body }) =>
      getDirectThread(db, caller, await openDirectThread(db, caller, body)),
  );
}
