import type { Notification } from '@kitesurf/domain/notification';
import { sql } from 'kysely';
import type { Caller } from '../../access/viewer';
import { acquireLock, eb, isAnyOf, type Db } from '../../db/sql';
import { lockDueDeliveries } from './deliveries';

const MAX_NOTIFICATIONS_PER_SYNC = 20;

/** A device has one token, so registering it takes it from any earlier login on that device. */
export async function savePushToken(db: Db, { loginId }: Caller, token: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `push-token:${token}`);
    await transaction
      .deleteFrom('pushTokens')
      .where('token', '=', token)
      .where('loginId', '!=', loginId)
      .execute();
    await transaction
      .insertInto('pushTokens')
      .values({ loginId, token })
      .onConflict((conflict) => conflict.column('loginId').doUpdateSet({ token }))
      .execute();
  });
}

/** Returns what this device has yet to show. A notification repeats until it is in `shownIds`. */
export function syncDeliveries(
  db: Db,
  { loginId, now }: Caller,
  shownIds: string[],
): Promise<Notification[]> {
  const notificationId = eb.ref('notificationDeliveries.notificationId');
  const isForDevice = eb('notificationDeliveries.loginId', '=', loginId);
  return db.transaction().execute(async (transaction) => {
    if (shownIds.length > 0) {
      await transaction
        .deleteFrom('notificationDeliveries')
        .where(isForDevice)
        .where(isAnyOf(notificationId, shownIds))
        .execute();
    }
    const isUnpushed = sql<boolean>`${isForDevice} and channel is distinct from 'push'`;
    const deliveries = await lockDueDeliveries(
      transaction,
      now,
      isUnpushed,
      MAX_NOTIFICATIONS_PER_SYNC,
    );
    const dueIds = deliveries.map((delivery) => delivery.notification.id);
    if (dueIds.length > 0) {
      await transaction
        .updateTable('notificationDeliveries')
        .set({ channel: 'sync' })
        .where(isForDevice)
        .where(isAnyOf(notificationId, dueIds))
        .execute();
    }
    return deliveries.map((delivery) => delivery.notification);
  });
}
