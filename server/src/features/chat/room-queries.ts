import type { RiderSummary } from '@kitesurf/domain/rider';
import { sql } from 'kysely';
import { selectRiderSummary } from '../../access/rider-summary';
import { canChatInThread, listParticipantIds } from '../../access/threads';
import { referToViewer } from '../../access/viewer';
import { isAuthorVisible } from '../../access/visibility';
import { eb, isAnyOf, type Db } from '../../db/sql';

export interface Member {
  rider: RiderSummary;
  loginIds: string[];
  /** The members whose messages and typing this member must not receive. */
  excludedSenderIds: string[];
  /** Set while the member has Plus. Membership can end then, with no event to announce it. */
  plusExpiresAt: string | null;
}

export interface Audience {
  threadId: string;
  lastSequence: number;
  members: Member[];
  /** Also those who cannot chat now, such as a rider whose Plus has ended. */
  participantIds: string[];
}

export interface StoredMessage {
  id: string;
  threadId: string;
  sequence: number;
  senderId: string | null;
  text: string;
  createdAt: string;
}

export const STORED_MESSAGE_COLUMNS = sql`
  id, thread_id as "threadId", sequence, sender_id as "senderId", text, created_at as "createdAt"`;

export interface SequenceRange {
  threadId: string;
  afterSequence: number;
  throughSequence: number;
}

export async function loadAudiences(db: Db, threadIds: string[], now: Date): Promise<Audience[]> {
  if (threadIds.length === 0) return [];
  const member = referToViewer('member', now);
  const threadId = sql<string>`room.id`;
  const { rows } = await sql<Audience>`
    select
      room.id as thread_id,
      participants.ids as participant_ids,
      coalesce((select last_sequence from threads where id = room.id), 0) as last_sequence,
      to_json(array(
        select json_build_object(
          'rider', ${selectRiderSummary(sql`member.id`, now)},
          'loginIds', array(select id from logins where rider_id = member.id),
          'excludedSenderIds', array(
            select sender_id from unnest(participants.ids) as sender_id
            where not ${isAuthorVisible(member, sql`sender_id`)}
          ),
          'plusExpiresAt', case when ${member.hasPlus} then member.plus_expires_at end
        )
        from riders as member
        where member.id = any(participants.ids) and member.status = 'active'
          and ${canChatInThread(member, threadId)}
      )) as members
    from unnest(${threadIds}::uuid[]) as room (id)
    cross join lateral (select ${listParticipantIds(threadId)} as ids offset 0) as participants
  `.execute(db);
  return rows;
}

export async function loadMessages(db: Db, ranges: SequenceRange[]): Promise<StoredMessage[]> {
  if (ranges.length === 0) return [];
  const { rows } = await sql<{ messages: StoredMessage[] | null }>`
    select json_agg(message) as messages
    from json_to_recordset(${JSON.stringify(ranges)})
      as range ("threadId" uuid, "afterSequence" int, "throughSequence" int)
    cross join lateral (
      select ${STORED_MESSAGE_COLUMNS} from messages
      where thread_id = "threadId" and not hidden
        and sequence > "afterSequence" and sequence <= "throughSequence"
      order by sequence
    ) as message
  `.execute(db);
  return rows[0]?.messages ?? [];
}

export async function loadActiveLoginIds(db: Db, riderIds: string[]): Promise<Set<string>> {
  const logins = await db
    .selectFrom('logins')
    .innerJoin('riders', 'riders.id', 'logins.riderId')
    .select('logins.id')
    .where(isAnyOf(eb.ref('riders.id'), riderIds))
    .where('status', '=', 'active')
    .execute();
  return new Set(logins.map((login) => login.id));
}
