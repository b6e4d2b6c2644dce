import { MAX_UNREAD_COUNT, type Message } from '@kitesurf/domain/chat';
import type { Page, PageQuery } from '@kitesurf/domain/page';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isMessageVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import { canReadThread } from '../../access/threads';
import type { Caller, Viewer } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { eb, pickColumns, ROW_COUNT, type Condition, type Db, type Operand } from '../../db/sql';
import { requireFound } from '../../platform/api-error';

async function requireMember(db: Db, caller: Caller, threadId: string): Promise<void> {
  const { rows } = await sql`select 1 where ${canReadThread(caller, threadId)}`.execute(db);
  requireFound(rows[0], 'thread');
}

export async function listMessages(
  db: Db,
  caller: Caller,
  threadId: string,
  pageQuery: PageQuery,
): Promise<Page<Message>> {
  await requireMember(db, caller, threadId);
  const columns = pickColumns('messages', ['id', 'threadId', 'sequence', 'text', 'createdAt']);
  const messages = db
    .selectFrom('messages')
    .select(
      jsonBuildObject({
        ...columns,
        sender: selectRiderSummary(eb.ref('messages.senderId'), caller.now),
      }).as('item'),
    )
    .where('threadId', '=', threadId)
    .where(isMessageVisible(caller));
  const page = await fetchPage(
    messages,
    { key: columns.sequence, id: columns.sequence, direction: 'desc' },
    pageQuery,
  );
  // From the summary, which is null as soon as the sender deletes their account.
  return {
    ...page,
    items: page.items.map((item) => ({ ...item, senderId: item.sender?.id ?? null })),
  };
}

export async function markThreadRead(
  db: Db,
  caller: Caller,
  threadId: string,
  sequence: number,
): Promise<void> {
  await requireMember(db, caller, threadId);
  await sql`
    insert into read_markers (thread_id, rider_id, sequence)
    select id, ${caller.riderId}, least(${sequence}, last_sequence) from threads where id = ${threadId}
    on conflict (thread_id, rider_id)
    do update set sequence = greatest(read_markers.sequence, excluded.sequence)
  `.execute(db);
}

/** A condition on the `messages` row of the enclosing query. */
export function isUnreadInThread(viewer: Viewer, threadId: Operand<string>): Condition {
  return sql`(
    messages.thread_id = ${threadId}
    and messages.sequence > coalesce(
      (select sequence from read_markers where thread_id = ${threadId} and rider_id = ${viewer.riderId}), 0
    )
    and messages.sender_id <> ${viewer.riderId}
    and ${isMessageVisible(viewer)}
  )`;
}

export function countUnreadMessages(viewer: Viewer, threadId: Operand<string>): Expression<number> {
  return sql`(
    select ${ROW_COUNT} from (
      select from messages where ${isUnreadInThread(viewer, threadId)} limit ${sql.lit(MAX_UNREAD_COUNT)}
    ) as unread
  )`;
}
