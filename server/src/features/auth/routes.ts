import {
  passwordChangeSchema,
  passwordResetSchema,
  refreshTokenBodySchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
} from '@kitesurf/domain/auth';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { changePassword, signUp, verifyCredentials } from './credentials';
import { endLogin, refreshLogin, startLogin } from './logins';
import { requestPasswordReset, resetPassword } from './password-reset';
import { consumeAttempt } from './throttle';

export function registerAuthRoutes(api: Api, context: Context): void {
  const config = { access: 'public' } as const;
  const response = { 200: tokensSchema };
  const throttleAddress = (request: FastifyRequest): Promise<void> =>
    consumeAttempt(context, 'address', request.ip);

  api.post(
    '/auth/sign-up',
    {
      config,
      preHandler: throttleAddress,
      schema: { summary: 'Create an account', body: signUpSchema, response },
    },
    ({ body }) => signUp(context, body),
  );

  api.post(
    '/auth/sign-in',
    {
      config,
      preHandler: throttleAddress,
      schema: { summary: 'Start a login', body: signInSchema, response },
    },
    async ({ body }) => startLogin(context, await verifyCredentials(context, body)),
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: { summary: 'Rotate the tokens of a login', body: refreshTokenBodySchema, response },
    },
    ({ body }) => refreshLogin(context, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {
      config,
      schema: {
        summary: 'End a login and drop its push token',
        body: refreshTokenBodySchema,
        response: NO_CONTENT,
      },
    },
    ({ body }) => endLogin(context, body.refreshToken),
  );

  api.post(
    '/auth/password',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Change the password and end other logins',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => changePassword(context, caller, body.currentPassword, body.password),
  );

  api.post(
    '/auth/reset-code',
    {
      config,
      preHandler: throttleAddress,
      schema: {
        summary: 'Mail a password reset code',
        body: resetRequestSchema,
        response: NO_CONTENT,
      },
    },
    ({ body }) => requestPasswordReset(context, body.email),
  );

  api.post(
    '/auth/reset',
    {
      config,
      preHandler: throttleAddress,
      schema: { summary: 'Set a password with a mailed code', body: passwordResetSchema, response },
    },
    ({ body }) => resetPassword(context, body),
  );
}
