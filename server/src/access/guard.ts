import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../platform/api-error';
import type { Api } from '../platform/http/api';
import type { Authenticator } from './authenticator';
import type { Caller } from './viewer';

const RIDER_REQUESTS_PER_MINUTE = 600;
// A whole beach can share one carrier address.
const ADDRESS_REQUESTS_PER_MINUTE = 6000;

/** `rider` is the default. `account` also admits suspended riders. */
type Access = 'public' | 'account' | 'rider' | 'plus' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    caller: Caller;
  }
}

export function requirePlus(caller: Caller): void {
  if (!caller.hasPlus) throw new ApiError('plus_required', 'This action requires Plus');
}

function authorizeCaller(caller: Caller | null, access: Access): Caller {
  if (!caller) {
    throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
  }
  if (access === 'account') return caller;
  if (caller.status !== 'active') throw new ApiError('suspended', 'The account is suspended');
  if (access === 'plus') requirePlus(caller);
  if (access === 'moderator' && caller.role !== 'moderator') {
    throw new ApiError('forbidden', 'This action requires the moderator role');
  }
  return caller;
}

export async function findRequestCaller(
  authenticator: Authenticator,
  request: FastifyRequest,
): Promise<Caller | null> {
  const [scheme, accessToken] = request.headers.authorization?.split(' ') ?? [];
  return scheme?.toLowerCase() === 'bearer' && accessToken
    ? authenticator.findCaller(accessToken)
    : null;
}

function isPublicRoute(request: FastifyRequest): boolean {
  return request.routeOptions.config.access === 'public';
}

/** Authenticates, authorizes and rate-limits every route that is registered afterwards. */
export async function guardRoutes(api: Api, authenticator: Authenticator): Promise<void> {
  api.decorateRequest('caller');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access ?? 'rider';
    route.schema = {
      ...route.schema,
      description: `Access: ${access}`,
      ...(access === 'public' && { security: [] }),
    };
  });
  api.addHook('onRequest', async (request) => {
    const { access = 'rider' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.caller = authorizeCaller(await findRequestCaller(authenticator, request), access);
  });
  await api.register(rateLimit, {
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: (request) => (isPublicRoute(request) ? request.ip : request.caller.riderId),
    max: (request) =>
      isPublicRoute(request) ? ADDRESS_REQUESTS_PER_MINUTE : RIDER_REQUESTS_PER_MINUTE,
    errorResponseBuilder: (_, { max, ttl }) =>
      new ApiError('rate_limited', `More than ${max} requests in the rate-limit window`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
