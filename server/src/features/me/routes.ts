import { meSchema, riderUpdateSchema } from '@kitesurf/domain/rider';
import type { Context } from '../../context';
import type { Api } from '../../platform/http/api';
import { updateMe } from './commands';
import { getMe } from './queries';

export function registerMeRoutes(api: Api, { db }: Context): void {
  const response = { 200: meSchema };

  api.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: "Get the caller's profile", response } },
    ({ caller }) => getMe(db, caller),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change the given profile fields', body: riderUpdateSchema, response } },
    async ({ caller, body }) => {
      await updateMe(db, caller, body);
      return getMe(db, caller);
    },
  );
}
