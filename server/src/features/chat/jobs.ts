import { idSchema } from '@kitesurf/domain/fields';
import { sql } from 'kysely';
import * as z from 'zod';
import { canChatInThread, listParticipantIds } from '../../access/threads';
import { referToViewer } from '../../access/viewer';
import { defineQueuedJob } from '../../job';
import { queueNotifications } from '../notifications/queue';
import { isUnreadInThread } from './history';

/** Time for a member who has the thread open to mark a message as read. */
export const ABSENCE_DELAY_SECONDS = 10;

/** Notifies each member of their first unread message, so a run of messages is one push. */
export const notifyAbsentMembersJob = defineQueuedJob(
  'notify-absent-members',
  z.object({ threadIds: z.array(idSchema) }),
  async ({ db, clock }, { threadIds }) => {
    const now = clock.now();
    const member = referToViewer('member', now);
    const threadId = sql<string>`changed.id`;
    const { rows } = await sql<{ riderId: string; actorId: string; messageId: string }>`
    select member.id as rider_id, first_unread.sender_id as actor_id, first_unread.id as message_id
    from unnest(${threadIds}::uuid[]) as changed (id)
    join riders as member on member.id = any(${listParticipantIds(threadId)})
    cross join lateral (
      select id, sender_id from messages
        where ${isUnreadInThread(member, threadId)} order by sequence limit 1
    ) as first_unread
    where member.status = 'active' and ${canChatInThread(member, threadId)}
  `.execute(db);
    await queueNotifications(
      db,
      now,
      rows.map((row) => ({
        ...row,
        kind: 'message',
        deduplicationKey: `message:${row.messageId}`,
      })),
    );
  },
);
