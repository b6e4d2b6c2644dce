import type { Verification } from '@kitesurf/domain/plus';
import type { Caller } from '../../access/viewer';
import { createOnce } from '../../db/idempotency';
import type { Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { claimMedia } from '../media/claim-media';
import { notifyModerators } from '../notifications/queue';

export async function getVerification(db: Db, riderId: string): Promise<Verification> {
  const request = await db
    .selectFrom('verificationRequests')
    .select(['status', 'selfieId', 'rejectionReason'])
    .where('riderId', '=', riderId)
    .executeTakeFirst();
  return request ?? { status: 'none', selfieId: null, rejectionReason: null };
}

export async function eraseSelfie(transaction: Db, riderId: string): Promise<void> {
  await transaction
    .deleteFrom('media')
    .where('ownerId', '=', riderId)
    .where('contentType', '=', 'verification')
    .execute();
}

/** Removes the badge and any request, since neither vouches for a new name or avatar. */
export async function discardVerification(transaction: Db, riderId: string): Promise<void> {
  await transaction.deleteFrom('verificationRequests').where('riderId', '=', riderId).execute();
  await transaction
    .updateTable('riders')
    .set({ verified: false })
    .where('id', '=', riderId)
    .where('verified', '=', true)
    .execute();
  await eraseSelfie(transaction, riderId);
}

/** Replaces an earlier request. The request takes the id of its selfie. */
export function requestVerification(
  db: Db,
  { riderId, now }: Caller,
  selfieId: string,
): Promise<void> {
  return createOnce(
    db,
    { table: 'verificationRequests', ownerColumn: 'riderId', id: selfieId, riderId },
    async (transaction) => {
      const rider = await transaction
        .selectFrom('riders')
        .select('verified')
        .where('id', '=', riderId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (rider.verified) throw new ApiError('already_verified', 'The caller is already verified');
      await discardVerification(transaction, riderId);
      await claimMedia(transaction, {
        riderId,
        mediaIds: [selfieId],
        contentType: 'verification',
        contentId: selfieId,
      });
      await transaction
        .insertInto('verificationRequests')
        .values({ id: selfieId, riderId, selfieId, status: 'pending', createdAt: now })
        .execute();
      await notifyModerators(transaction, now);
    },
  );
}
