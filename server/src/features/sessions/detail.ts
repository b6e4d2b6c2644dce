import { CHECK_IN_VISIBLE_HOURS } from '@kitesurf/domain/check-in';
import type { Session } from '@kitesurf/domain/session';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isAttendanceVisible, isSessionVisible, isSessionSpotVisible } from '../../access/entities';
import { requirePlus } from '../../access/guard';
import { selectRiderSummary } from '../../access/rider-summary';
import type { Caller } from '../../access/viewer';
import type { Context } from '../../context';
import { collectItems, eb, subtractHours, type Condition, type Db, type Row } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import { getRoundedWind } from '../forecast/rounded-wind';
import { SPOT_JSON } from '../spots/queries';
import { isOpen, pickSessionColumns } from './columns';

const MAX_LISTED_ATTENDEES = 200;

/** Includes exclusive sessions, for which a free rider gets the upsell instead of a 404. */
function isSessionReachable(caller: Caller, sessionId: string): Condition {
  return eb.and([
    eb('sessions.id', '=', sessionId),
    isSessionVisible({ ...caller, hasPlus: true }),
    isSessionSpotVisible(caller),
  ]);
}

export async function getSession(
  { db, forecast }: Context,
  caller: Caller,
  sessionId: string,
): Promise<Session> {
  const attendee = jsonBuildObject({
    rider: selectRiderSummary(eb.ref('attendances.riderId'), caller.now).$notNull(),
    state: eb.ref('attendances.state'),
    isCheckedIn: sql<boolean>`coalesce(checked_in_at > ${subtractHours(caller.now, CHECK_IN_VISIBLE_HOURS)}, false)`,
  });
  const attendees = eb
    .selectFrom('attendances')
    .select(attendee.as('item'))
    .whereRef('attendances.sessionId', '=', 'sessions.id')
    .where(isAttendanceVisible(caller))
    .orderBy(sql`array_position(array['going', 'maybe', 'invited'], attendances.state)`)
    .orderBy(sql`attendances.rider_id is distinct from sessions.host_id`)
    .orderBy('attendances.riderId')
    .limit(sql.lit(MAX_LISTED_ATTENDEES));
  const row = await db
    .selectFrom('sessions')
    .innerJoin('spots', 'spots.id', 'sessions.spotId')
    .select(
      jsonBuildObject({
        ...pickSessionColumns(caller),
        spot: SPOT_JSON,
        attendees: collectItems(attendees),
      }).as('item'),
    )
    .where(isSessionReachable(caller, sessionId))
    .executeTakeFirst();
  const session = requireFound(row, 'session').item;
  if (session.exclusive) requirePlus(caller);
  return { ...session, wind: await getRoundedWind(forecast, session.spot, caller.now) };
}

/** Locks a session for a write. It does not check Plus, which leaving and cancelling do not need. */
export async function lockOpenSession(
  transaction: Db,
  caller: Caller,
  sessionId: string,
): Promise<Row<'sessions'>> {
  // A statement of its own, so that the check below sees a block that committed during the wait.
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .execute();
  const row = await transaction
    .selectFrom('sessions')
    .innerJoin('spots', 'spots.id', 'sessions.spotId')
    .selectAll('sessions')
    .select(sql<boolean>`${isOpen(caller.now)}`.as('isOpen'))
    .where(isSessionReachable(caller, sessionId))

    .executeTakeFirst();
  const session = requireFound(row, 'session');
  if (session.isOpen) return session;
  if (session.exclusive) requirePlus(caller);
  throw new ApiError('session_closed', 'The session is cancelled or done');
}
