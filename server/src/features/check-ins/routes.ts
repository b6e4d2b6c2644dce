import { newCheckInSchema } from '@kitesurf/domain/check-in';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { checkIn, checkOut } from './commands';

export function registerCheckInRoutes(api: Api, { db }: Context): void {
  api.put(
    '/me/check-in',
    {
      schema: {
        summary: 'Check in at a spot, or at a session there',
        body: newCheckInSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => checkIn(db, caller, body),
  );

  api.delete(
    '/me/check-in',
    { schema: { summary: 'Check out', response: NO_CONTENT } },
    ({ caller }) => checkOut(db, caller),
  );
}
