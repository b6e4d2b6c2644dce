import { isSpotAccountVisible } from '../../access/entities';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import type { Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';

// Both commands skip a hidden account: rewriting or replacing it would evade moderation.

export async function saveSpotAccount(
  db: Db,
  caller: Caller,
  spotId: string,
  text: string,
): Promise<void> {
  await requireVisible(db, caller, 'spot', spotId);
  await db
    .insertInto('spotAccounts')
    .values({
      spotId,
      authorId: caller.riderId,
      text,
      createdAt: caller.now,
      updatedAt: caller.now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['authorId', 'spotId'])
        .doUpdateSet({ text, updatedAt: caller.now })
        .where(isSpotAccountVisible(caller)),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('under_review', 'The existing account is hidden'));
}

export async function deleteSpotAccount(db: Db, caller: Caller, spotId: string): Promise<void> {
  await db
    .deleteFrom('spotAccounts')
    .where('spotId', '=', spotId)
    .where('authorId', '=', caller.riderId)
    .where(isSpotAccountVisible(caller))
    .execute();
}
