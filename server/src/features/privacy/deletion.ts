import { idSchema } from '@kitesurf/domain/fields';
import * as z from 'zod';
import type { Db } from '../../db/sql';
import { defineQueuedJob } from '../../job';
import { cancelFutureSessions } from '../sessions/hosting';

/** Foreign keys remove or anonymize everything else, and a trigger removes the media files. */
export const eraseRiderJob = defineQueuedJob(
  'erase-rider',
  z.object({ riderId: idSchema }),
  async ({ db }, { riderId }) => {
    // Approved spots and places belong to everyone and stay.
    for (const table of ['spots', 'places'] as const) {
      await db
        .deleteFrom(table)
        .where('createdBy', '=', riderId)
        .where('status', '=', 'pending')
        .execute();
    }
    await db.deleteFrom('riders').where('id', '=', riderId).execute();
  },
);

/** Ends access and frees the email at once. The job erases the data. */
export function deleteAccount(db: Db, riderId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('riders')
      .set({ status: 'deleted', passwordHash: '' })
      .where('id', '=', riderId)
      .execute();
    await transaction
      .insertInto('riderTombstones')
      .values({ id: riderId, deletedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction.deleteFrom('logins').where('riderId', '=', riderId).execute();
    await cancelFutureSessions(transaction, { hostId: riderId }, now);
    await eraseRiderJob.enqueue(transaction, { riderId });
  });
}
