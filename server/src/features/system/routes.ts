import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';
import type { Api } from '../../platform/http/api';

export function registerSystemRoutes(api: Api, { db }: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      try {
        await sql`select 1`.execute(db);
      } catch {
        throw new ApiError('unavailable', 'The database is unavailable');
      }
      return { status: 'ok' as const };
    },
  );

  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
