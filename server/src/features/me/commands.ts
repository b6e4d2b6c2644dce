import type { RiderUpdate } from '@kitesurf/domain/rider';
import type { Caller } from '../../access/viewer';
import type { Db } from '../../db/sql';
import { claimMedia } from '../media/claim-media';
import { discardVerification } from '../verification/requests';

export function updateMe(db: Db, { riderId, now }: Caller, changes: RiderUpdate): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const current = await transaction
      .selectFrom('riders')
      .select(['name', 'avatarId', 'bio', 'profileUpdatedAt'])
      .where('id', '=', riderId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const next = { ...current, ...changes };
    const isIdentityChanged = next.name !== current.name || next.avatarId !== current.avatarId;
    if (isIdentityChanged) {
      await claimMedia(transaction, {
        riderId,
        mediaIds: [next.avatarId],
        contentType: 'rider',
        contentId: riderId,
      });
      await discardVerification(transaction, riderId);
    }
    await transaction
      .updateTable('riders')
      .set({
        ...changes,
        quiver:
          changes.quiver && [...new Set(changes.quiver)].sort((first, second) => first - second),
        // Puts the profile back in the moderators' feed.
        profileUpdatedAt:
          isIdentityChanged || next.bio !== current.bio ? now : current.profileUpdatedAt,
      })
      .where('id', '=', riderId)
      .execute();
  });
}
