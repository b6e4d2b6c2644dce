import { CLOSE_CODES } from '@kitesurf/domain/chat';
import { sql, type RawBuilder } from 'kysely';
import { canChatInThread } from '../../access/threads';
import { referToViewer } from '../../access/viewer';
import type { Context } from '../../context';
import { prepareQuery, type BindParameter } from '../../db/prepared-query';
import { createBatcher } from '../../platform/batcher';
import type { Connection } from './connection';
import { ABSENCE_DELAY_SECONDS, notifyAbsentMembersJob } from './jobs';
import { STORED_MESSAGE_COLUMNS } from './room-queries';

const MAX_BATCH_SIZE = 1000;

interface IncomingMessage {
  connection: Connection;
  row: { id: string; threadId: string; loginId: string; text: string };
}

/** Stores a message and, after the commit, acknowledges or refuses it on its connection. */
export type MessageWriter = (message: IncomingMessage) => Promise<void>;

/**
 * One statement checks access, numbers the messages, stores them and announces them. Row locks on
 * the threads make sequence order equal commit order; taking them by id avoids deadlocks.
 * The longest message, fully escaped, fits the 8,000 bytes of a NOTIFY payload.
 */
function buildInsert(
  bind: BindParameter<{ rowsJson: string; now: Date }>,
  sendsPushes: boolean,
): RawBuilder<{ acceptedIndexes: number[] }> {
  const jobPayload = sql<{
    threadIds: string[];
  }>`json_build_object('threadIds', array(select id from advanced))`;
  return sql`
    with permitted as materialized (
      select incoming.*, sender.id as sender_id
      from rows from (
        json_to_recordset(${bind('rowsJson')}) as (id uuid, "threadId" uuid, "loginId" uuid, text text)
      ) with ordinality as incoming (id, thread_id, login_id, text, row_number)
      cross join lateral (
        select riders.id, plus_expires_at from logins join riders on riders.id = logins.rider_id
        where logins.id = incoming.login_id and status = 'active'
        offset 0 -- Stops the planner from hashing all riders for each batch.
      ) as sender
      where ${canChatInThread(referToViewer('sender', bind('now')), sql`incoming.thread_id`)}
    ), locked as (
      select threads.id, counts.message_count
      from (select thread_id, count(*) as message_count from permitted group by thread_id) as counts
      join threads on threads.id = counts.thread_id
      order by threads.id
      for no key update of threads
    ), advanced as (
      update threads set last_sequence = last_sequence + message_count, active_at = ${bind('now')}
      from locked where threads.id = locked.id
      returning threads.id, last_sequence - message_count as base_sequence
    ), inserted as (
      insert into messages (id, thread_id, sender_id, text, created_at, sequence)
      select permitted.id, thread_id, sender_id, text, ${bind('now')},
        base_sequence + row_number() over (partition by thread_id order by row_number)
      from permitted join advanced on advanced.id = permitted.thread_id
      order by thread_id, row_number
      on conflict (id) do nothing
      returning ${STORED_MESSAGE_COLUMNS}
    )
    select
      to_json(array(select row_number - 1 from permitted)) as accepted_indexes,
      (select count(pg_notify('message_stored', to_json(inserted)::text)) from inserted),
      ${sendsPushes ? notifyAbsentMembersJob.buildEnqueueCall(jobPayload, ABSENCE_DELAY_SECONDS) : sql`null`}
  `;
}

export function createMessageWriter({ db, clock, push, logger }: Context): MessageWriter {
  const insertMessages = prepareQuery(db, (bind: BindParameter<{ rowsJson: string; now: Date }>) =>
    buildInsert(bind, push !== null),
  );

  async function storeBatch(
    batch: IncomingMessage[],
  ): Promise<(message: IncomingMessage) => boolean> {
    const messages = batch.filter((message) => message.connection.isOpen);
    try {
      const [result] = await insertMessages({
        rowsJson: JSON.stringify(messages.map((message) => message.row)),
        now: clock.now(),
      });
      const accepted = new Set(result?.acceptedIndexes.map((index) => messages[index]));
      return (message) => accepted.has(message);
    } catch (error) {
      logger.error({ err: error }, 'message write failed');
      // Closing also discards their queued messages, which could otherwise overtake the failed ones.
      for (const { connection } of messages) connection.close(CLOSE_CODES.restarting);
      return () => false;
    }
  }

  const storeMessage = createBatcher({ maxSize: MAX_BATCH_SIZE }, storeBatch);
  return async (message) => {
    const { id } = message.row;
    const isAccepted = await storeMessage(message);
    message.connection.send(
      isAccepted
        ? { type: 'acknowledged', id }
        : { type: 'error', id, code: 'forbidden', message: 'The sender cannot write to threadId' },
    );
  };
}
