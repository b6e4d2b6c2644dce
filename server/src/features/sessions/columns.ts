import { SESSION_OPEN_HOURS, type Session } from '@kitesurf/domain/session';
import { sql, type Expression } from 'kysely';
import { selectRiderSummary } from '../../access/rider-summary';
import type { Viewer } from '../../access/viewer';
import { eb, pickColumns, subtractHours, type Condition, type Operand } from '../../db/sql';

type SharedFields = Omit<Session, 'spot' | 'attendees' | 'wind'>;

/** Judged by the clock, so a late job never leaves an old session looking open. */
export function hasEnded(now: Operand<Date>): Condition {
  return eb('sessions.startsAt', '<=', subtractHours(now, SESSION_OPEN_HOURS));
}

export function isOpen(now: Operand<Date>): Condition {
  return sql`(sessions.status = 'scheduled' and not ${hasEnded(now)})`;
}

/** The fields that a session's summary and its detail share. */
export function pickSessionColumns(viewer: Viewer): {
  [Key in keyof SharedFields]: Expression<SharedFields[Key]>;
} {
  return {
    ...pickColumns('sessions', ['id', 'sport', 'note', 'exclusive']),
    startsAt: sql.ref('sessions.startsAt'),
    status: sql`case
      when sessions.status = 'scheduled' and ${hasEnded(viewer.now)} then 'done' else sessions.status
    end`,
    host: selectRiderSummary(eb.ref('sessions.hostId'), viewer.now),
    ownState: sql`(select state from attendances where session_id = sessions.id and rider_id = ${viewer.riderId})`,
  };
}
