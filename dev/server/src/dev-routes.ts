import { PLUS_PLANS } from '@kitesurf/domain/plus';
import { addDays } from '@kitesurf/domain/time';
import type { Mailbox } from '@kitesurf/kit/fakes';
import { NO_CONTENT } from '@kitesurf/server/platform/http/api';
import type { Server } from '@kitesurf/server/server';
import * as z from 'zod';

const PLAN_DAYS = { monthly: 30, yearly: 365 };

export function registerDevRoutes({ api, context }: Server, mailbox: Mailbox): void {
  api.post(
    '/dev/billing',
    {
      schema: {
        summary: 'Grant Plus to the caller, or end it with a null plan',
        body: z.object({ plan: z.enum(PLUS_PLANS).nullable() }),
        response: NO_CONTENT,
      },
    },
    async ({ caller, body }) => {
      const plusExpiresAt = addDays(caller.now, body.plan ? PLAN_DAYS[body.plan] : 0);
      await context.db
        .updateTable('riders')
        .set({ plusExpiresAt })
        .where('id', '=', caller.riderId)
        .execute();
    },
  );

  api.get(
    '/dev/mail',
    { config: { access: 'public' }, schema: { summary: 'List the mail sent since the start' } },
    () => ({ items: mailbox.mails, nextCursor: null }),
  );
}
