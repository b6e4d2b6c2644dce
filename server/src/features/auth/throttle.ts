import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';
import { computeKeyedHash } from './keyed-hash';

/** Attempts per `duration` seconds, counted in PostgreSQL so that instances share them. */
const THROTTLES = {
  password: { points: 10, duration: 15 * 60 },
  resetMail: { points: 3, duration: 60 * 60 },
  // Loose, because a whole beach can share one carrier address.
  address: { points: 1000, duration: 15 * 60 },
};
type ThrottleName = keyof typeof THROTTLES;

function createLimiter({ pool }: Context, name: ThrottleName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...THROTTLES[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

export async function consumeAttempt(
  context: Context,
  name: ThrottleName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, name).consume(computeKeyedHash(context, name, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rate_limited', 'Too many attempts', {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    });
  }
}

export async function resetAttempts(
  context: Context,
  name: ThrottleName,
  subject: string,
): Promise<void> {
  await createLimiter(context, name).delete(computeKeyedHash(context, name, subject));
}
