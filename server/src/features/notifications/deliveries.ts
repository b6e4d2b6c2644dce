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

// Outdated by events rather than by time.
const IS_SUPERSEDED = sql<boolean>`case notifications.kind
  when 'sessionCancelled' then false
  when 'message' then exists (
    select from messages join read_markers using (thread_id)
    where messages.id = notifications.message_id and read_markers.rider_id = notifications.rider_id
      and read_markers.sequence >= messages.sequence
    offset 0
  )
  when 'connectionRequested' then not exists (
    select from connections
    where requester_id = notifications.actor_id and addressee_id = notifications.rider_id and not accepted
    offset 0
  )
  else notifications.session_id is not null and not exists (
    select from sessions join attendances on attendances.session_id = sessions.id
    where sessions.id = notifications.session_id and attendances.rider_id = notifications.rider_id
      and sessions.status = 'scheduled' and (notifications.kind <> 'sessionInvite' or state = 'invited')
    offset 0
  )
end`;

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
