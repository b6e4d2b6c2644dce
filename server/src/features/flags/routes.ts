import { newFlagSchema } from '@kitesurf/domain/flag';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { addFlag } from './commands';

export function registerFlagRoutes(api: Api, { db }: Context): void {
  api.post(
    '/flags',
    {
      schema: {
        summary: 'Report content or a rider to moderators',
        body: newFlagSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => addFlag(db, caller, body),
  );
}
