import { ATTENDING_STATES } from '@kitesurf/domain/session';
import { sql, type RawBuilder } from 'kysely';
import type { Condition, Operand } from '../db/sql';
import { isSessionVisible } from './entities';
import type { Viewer } from './viewer';
import { isAuthorVisible } from './visibility';

const attendingStates = sql.join(ATTENDING_STATES.map((state) => sql.lit(state)));
export const IS_ATTENDING: Condition = sql`attendances.state in (${attendingStates})`;

/** The other member of the direct thread in the enclosing query. */
export function getPeerId(viewer: Viewer): RawBuilder<string> {
  return sql`coalesce(nullif(threads.first_rider_id, ${viewer.riderId}), threads.second_rider_id)`;
}

export function isDirectThreadVisible(viewer: Viewer): Condition {
  return sql`(
    (threads.first_rider_id = ${viewer.riderId} or threads.second_rider_id = ${viewer.riderId})
    and ${isAuthorVisible(viewer, getPeerId(viewer))}
  )`;
}

/** `threadId` must not name the threads, sessions or attendances table, which this shadows. */
function isMember(
  viewer: Viewer,
  threadId: Operand<string>,
  allowsDirect: Operand<boolean>,
): Condition {
  // OFFSET 0 stops the planner from hashing these subqueries, which would scan their tables.
  return sql`(
    exists (
      select from attendances join sessions on sessions.id = attendances.session_id
      where attendances.session_id = ${threadId} and attendances.rider_id = ${viewer.riderId}
        and ${IS_ATTENDING} and ${isSessionVisible(viewer)}
      offset 0
    )
    or (${allowsDirect} and exists (
      select from threads where threads.id = ${threadId} and ${isDirectThreadVisible(viewer)} offset 0
    ))
  )`;
}

/** History stays readable after Plus ends. */
export function canReadThread(viewer: Viewer, threadId: Operand<string>): Condition {
  return isMember(viewer, threadId, sql.lit(true));
}

/** Sending, typing and live delivery. A direct thread requires Plus. */
export function canChatInThread(viewer: Viewer, threadId: Operand<string>): Condition {
  return isMember(viewer, threadId, viewer.hasPlus);
}

/** The ids of the riders attached to a thread, before any access check. */
export function listParticipantIds(threadId: Operand<string>): RawBuilder<string[]> {
  return sql`array(
    select rider_id from attendances where session_id = ${threadId}
    union all
    select unnest(array[first_rider_id, second_rider_id]) from threads where threads.id = ${threadId}
  )`;
}
