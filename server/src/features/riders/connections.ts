import { sql } from 'kysely';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import { acquireLock, type Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { queueNotifications } from '../notifications/queue';

/** Serializes changes to the relationship between two riders. */
export function lockRiderPair(transaction: Db, riderId: string, otherId: string): Promise<void> {
  return acquireLock(transaction, `pair:${[riderId, otherId].sort().join()}`);
}

/** Sends a request, or accepts the other rider's if there is one. */
export async function connectWithRider(db: Db, caller: Caller, otherId: string): Promise<void> {
  const { riderId, now } = caller;
  if (otherId === riderId) throw new ApiError('self_target', 'id must not be the caller');
  await db.transaction().execute(async (transaction) => {
    await lockRiderPair(transaction, riderId, otherId);
    await requireVisible(transaction, caller, 'rider', otherId);
    const changed = await transaction
      .insertInto('connections')
      .values({ requesterId: riderId, addresseeId: otherId, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .expression(sql`least(requester_id, addressee_id), greatest(requester_id, addressee_id)`)
          .doUpdateSet({ accepted: true })
          .where('connections.addresseeId', '=', riderId)
          .where('connections.accepted', '=', false),
      )
      .returning('accepted')
      .executeTakeFirst();
    if (!changed) return;
    const kind = changed.accepted ? 'connectionAccepted' : 'connectionRequested';
    // The key stops a rider from notifying another repeatedly by withdrawing and asking again.
    await queueNotifications(transaction, now, [
      { riderId: otherId, kind, actorId: riderId, deduplicationKey: `${kind}:${riderId}` },
    ]);
  });
}

export async function removeConnection(db: Db, riderId: string, otherId: string): Promise<void> {
  const pair = [riderId, otherId];
  await db
    .deleteFrom('connections')
    .where('requesterId', 'in', pair)
    .where('addresseeId', 'in', pair)
    .execute();
}
