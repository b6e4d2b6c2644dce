import type { Notification } from '@kitesurf/domain/notification';
import type { Page, PageQuery } from '@kitesurf/domain/page';
import { sql } from 'kysely';
import { isNotificationVisible } from '../../access/notifications';
import type { Caller } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { eb, isAnyOf, ROW_COUNT, type Condition, type Db } from '../../db/sql';
import { NOTIFICATION_FACTS } from './facts';
import { renderNotification } from './render';

// Messages are left out because threads have their own unread counts.
function isInInbox(caller: Caller): Condition {
  return sql`notifications.kind <> 'message' and ${isNotificationVisible(caller)}`;
}

export async function listInbox(
  db: Db,
  caller: Caller,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const page = await fetchPage(
    db.selectFrom('notifications').select(NOTIFICATION_FACTS.as('item')).where(isInInbox(caller)),
    { key: eb.ref('notifications.createdAt'), id: eb.ref('notifications.id'), direction: 'desc' },
    pageQuery,
  );
  return { ...page, items: page.items.map(renderNotification) };
}

export async function countUnreadNotifications(db: Db, caller: Caller): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(ROW_COUNT.as('count'))
    .where(isInInbox(caller))
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markNotificationsRead(db: Db, caller: Caller, ids: string[]): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('riderId', '=', caller.riderId)
    .where(isAnyOf(eb.ref('notifications.id'), ids))
    .execute();
}
