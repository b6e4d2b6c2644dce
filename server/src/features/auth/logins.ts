import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@kitesurf/domain/auth';
import { addDays } from '@kitesurf/domain/time';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';

export const REFRESH_TOKEN_LIFETIME_DAYS = 180;

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

async function issueTokens(
  { db, clock, authenticator }: Context,
  login: { id: string; riderId: string },
  parentHash: string | null,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('refreshTokens')
    .values({
      hash: hashToken(refreshToken),
      loginId: login.id,
      parentHash,
      createdAt: clock.now(),
    })
    .execute();
  return {
    riderId: login.riderId,
    accessToken: await authenticator.signAccessToken(login.riderId, login.id),
    refreshToken,
  };
}

/** Fails if the password has changed since the caller verified it against `passwordHash`. */
export function startLogin(
  context: Context,
  rider: { id: string; passwordHash: string },
): Promise<Tokens> {
  return context.db.transaction().execute(async (db) => {
    await db
      .selectFrom('riders')
      .select('id')
      .where('id', '=', rider.id)
      .where('passwordHash', '=', rider.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalid_credentials', 'password has changed'));
    const login = await db
      .insertInto('logins')
      .values({ riderId: rider.id, refreshedAt: context.clock.now() })
      .returning(['id', 'riderId'])
      .executeTakeFirstOrThrow();
    return issueTokens({ ...context, db }, login, null);
  });
}

/**
 * A token works until one of its successors has been used, so a lost reply costs nothing.
 * After that, presenting it means that it was copied, and the login ends.
 */
export async function refreshLogin(context: Context, refreshToken: string): Promise<Tokens> {
  const hash = hashToken(refreshToken);
  const now = context.clock.now();
  const tokens = await context.db.transaction().execute(async (db) => {
    const login = await db
      .selectFrom('refreshTokens')
      .innerJoin('logins', 'logins.id', 'refreshTokens.loginId')
      .select(['logins.id', 'riderId', 'lastUsedTokenHash', 'parentHash'])
      .where('hash', '=', hash)
      .where('refreshedAt', '>', addDays(now, -REFRESH_TOKEN_LIFETIME_DAYS))
      .forUpdate('logins')
      .executeTakeFirst();
    if (!login) return null;
    if (login.lastUsedTokenHash !== hash && login.lastUsedTokenHash !== login.parentHash) {
      await db.deleteFrom('logins').where('id', '=', login.id).execute();
      return null;
    }
    await db
      .updateTable('logins')
      .set({ lastUsedTokenHash: hash, refreshedAt: now })
      .where('id', '=', login.id)
      .execute();
    return issueTokens({ ...context, db }, login, hash);
  });
  if (!tokens) {
    throw new ApiError('unauthenticated', 'refreshToken is unknown, expired or superseded');
  }
  return tokens;
}

export async function endLogin({ db }: Context, refreshToken: string): Promise<void> {
  const loginId = db
    .selectFrom('refreshTokens')
    .select('loginId')
    .where('hash', '=', hashToken(refreshToken));
  await db.deleteFrom('logins').where('id', '=', loginId).execute();
}
