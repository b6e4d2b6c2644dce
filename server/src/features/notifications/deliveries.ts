import type { Notification } from '@kitesurf/domain/notification';
import { sql } from 'kysely';
import { isNotificationVisible } from '../../access/notifications';
import { referToViewer } from '../../access/viewer';
import type { Condition, Db } from '../../db/sql';
import { NOTIFICATION_FACTS } from './facts';
import { renderNotification } from './render';

interface Delivery {
  notification: Notification;
  loginId: string;
  token: string;
  staleAt: Date;
}

// Outdated by events rather than by time: the session was cancelled, or the message was read.
const IS_SUPERSEDED = sql<boolean>`(
  (notifications.kind <> 'sessionCancelled' and exists (
    select from sessions where id = notifications.session_id and status <> 'scheduled' offset 0
  ))
  or exists (
    select from messages join read_markers using (thread_id)
    where messages.id = notifications.message_id and read_markers.rider_id = notifications.rider_id
      and read_markers.sequence >= messages.sequence
    offset 0
  )
)`;

/** Locks the deliveries that match `filter` and are still worth showing, skipping locked ones. */
export async function lockDueDeliveries(
  transaction: Db,
  now: Date,
  filter: Condition,
  limit: number,
): Promise<Delivery[]> {
  const rows = await transaction
    .selectFrom('notificationDeliveries')
    .innerJoin('notifications', 'notifications.id', 'notificationDeliveries.notificationId')
    .innerJoin('pushTokens', 'pushTokens.loginId', 'notificationDeliveries.loginId')
    .innerJoin('riders as recipient', 'recipient.id', 'notifications.riderId')
    .select([NOTIFICATION_FACTS.as('facts'), 'pushTokens.loginId', 'token', 'staleAt'])
    .where(filter)
    .where('staleAt', '>', now)
    .where(sql<boolean>`not is_read and not ${IS_SUPERSEDED}`)
    .where(isNotificationVisible(referToViewer('recipient', now)))
    .orderBy('notifications.createdAt')
    .limit(sql.lit(limit))
    .forUpdate('notificationDeliveries')
    .skipLocked()
    .execute();
  return rows.map(({ facts, ...delivery }) => ({
    ...delivery,
    notification: renderNotification(facts),
  }));
}
