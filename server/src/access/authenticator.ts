import { subtle } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@kitesurf/domain/auth';
import { idSchema } from '@kitesurf/domain/fields';
import { hasPlus } from '@kitesurf/domain/plus';
import { addMinutes } from '@kitesurf/domain/time';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { prepareQuery, type BindParameter } from '../db/prepared-query';
import { eb, isAnyOf, type Db } from '../db/sql';
import { createBatcher } from '../platform/batcher';
import type { Clock } from '../platform/clock';
import type { Caller } from './viewer';

const MAX_CACHED_TOKENS = 20_000;
const MAX_LOGINS_PER_QUERY = 500;

const claimsSchema = z.object({ sub: idSchema, sid: idSchema, exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

export interface Authenticator {
  signAccessToken(riderId: string, loginId: string): Promise<string>;
  /** Null if the token is invalid or expired, or its login has ended. */
  findCaller(accessToken: string): Promise<Caller | null>;
}

export async function createAuthenticator(
  db: Db,
  clock: Clock,
  jwtSecret: string,
): Promise<Authenticator> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Only the signature check is cached. The login is read on every call.
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKENS });

  const selectLogins = prepareQuery(db, (bind: BindParameter<{ loginIds: string[] }>) =>
    db
      .selectFrom('logins')
      .innerJoin('riders', 'riders.id', 'logins.riderId')
      .select(['logins.id', 'riderId', 'role', 'status', 'plusExpiresAt'])
      .where(isAnyOf(eb.ref('logins.id'), bind('loginIds'))),
  );
  const findLogin = createBatcher({ maxSize: MAX_LOGINS_PER_QUERY }, async (loginIds: string[]) => {
    const logins = new Map((await selectLogins({ loginIds })).map((login) => [login.id, login]));
    return (loginId) => logins.get(loginId);
  });

  async function verifyToken(accessToken: string, now: Date): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify(accessToken, key, {
        algorithms: ['HS256'],
        currentDate: now,
      });
      const claims = claimsSchema.parse(payload);
      verifiedClaims.set(accessToken, claims);
      return claims;
    } catch {
      return null;
    }
  }

  return {
    signAccessToken: (riderId, loginId) =>
      new SignJWT({ sid: loginId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(riderId)
        .setIssuedAt(clock.now())
        .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
        .sign(key),

    async findCaller(accessToken) {
      const now = clock.now();
      const claims = verifiedClaims.get(accessToken) ?? (await verifyToken(accessToken, now));
      if (!claims) return null;
      const tokenExpiresAt = new Date(claims.exp * 1000);
      const login = tokenExpiresAt > now ? await findLogin(claims.sid) : undefined;
      if (login?.riderId !== claims.sub || login.status === 'deleted') return null;
      const { id: loginId, riderId, role, status, plusExpiresAt } = login;
      return {
        riderId,
        loginId,
        role,
        status,
        hasPlus: hasPlus(plusExpiresAt, now),
        tokenExpiresAt,
        now,
      };
    },
  };
}
