import { idParamsSchema } from '@kitesurf/domain/fields';
import { createPageSchema, pageQuerySchema } from '@kitesurf/domain/page';
import { spotAccountFieldsSchema, spotAccountSchema } from '@kitesurf/domain/spot-account';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { deleteSpotAccount, saveSpotAccount } from './commands';
import { listSpotAccounts } from './queries';

export function registerSpotAccountRoutes(api: Api, { db }: Context): void {
  api.get(
    '/spots/:id/accounts',
    {
      schema: {
        summary: 'List written accounts of a spot',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(spotAccountSchema) },
      },
    },
    ({ caller, params, query }) => listSpotAccounts(db, caller, params.id, query),
  );

  api.put(
    '/spots/:id/account',
    {
      schema: {
        summary: "Write or edit the caller's one account of a spot",
        params: idParamsSchema,
        body: spotAccountFieldsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => saveSpotAccount(db, caller, params.id, body.text),
  );

  api.delete(
    '/spots/:id/account',
    {
      schema: {
        summary: "Delete the caller's account of a spot",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }) => deleteSpotAccount(db, caller, params.id),
  );
}
