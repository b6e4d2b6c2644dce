import { accountDeletionSchema } from '@kitesurf/domain/auth';
import * as z from 'zod';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { exportRiderData } from './data-export';
import { deleteAccount } from './deletion';

const exportSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));

export function registerPrivacyRoutes(api: Api, context: Context): void {
  const config = { access: 'account' } as const;

  api.get(
    '/about',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get the operator's contact address",
        response: { 200: z.object({ contactEmail: z.string() }) },
      },
    },
    () => ({ contactEmail: context.settings.contactEmail }),
  );

  api.get(
    '/me/export',
    {
      config: { ...config, rateLimit: { max: 30, timeWindow: '1 hour' } },
      schema: {
        summary: "Download the caller's data, as rows by table",
        response: { 200: exportSchema },
      },
    },
    ({ caller }) => exportRiderData(context, caller.riderId),
  );

  api.delete(
    '/me',
    {
      config,
      schema: { summary: 'Delete the account', body: accountDeletionSchema, response: NO_CONTENT },
    },
    ({ caller }) => deleteAccount(context.db, caller.riderId, caller.now),
  );
}
