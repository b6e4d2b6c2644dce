import type { NotificationKind } from '@kitesurf/domain/notification';
import { hasPlus } from '@kitesurf/domain/plus';
import type { AttendanceState } from '@kitesurf/domain/session';
import { isRiderVisible } from '../../access/entities';
import { requirePlus } from '../../access/guard';
import type { Caller } from '../../access/viewer';
import { eb, isAnyOf, type Db, type Row } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import { queueNotifications } from '../notifications/queue';
import { lockOpenSession } from './detail';

export async function setAttendance(
  transaction: Db,
  caller: Caller,
  sessionId: string,
  change: { state: AttendanceState; checkedInAt?: Date },
): Promise<Row<'sessions'>> {
  const session = await lockOpenSession(transaction, caller, sessionId);
  if (session.exclusive) requirePlus(caller);
  if (change.state !== 'going') rejectHost(session, caller);
  await transaction
    .insertInto('attendances')
    .values({ sessionId, riderId: caller.riderId, ...change })
    .onConflict((conflict) =>
      conflict
        .columns(['sessionId', 'riderId'])
        .doUpdateSet(change.state === 'going' ? change : { ...change, checkedInAt: null }),
    )
    .execute();
  return session;
}

function rejectHost(session: { hostId: string | null }, caller: Caller): void {
  if (session.hostId === caller.riderId) {
    throw new ApiError('host_cannot_leave', 'The host can only cancel the session');
  }
}

/** Always possible, also from a session that is locked, cancelled or done. */
export async function leaveSession(
  transaction: Db,
  caller: Caller,
  sessionId: string,
): Promise<void> {
  const session = await transaction
    .deleteFrom('attendances')
    .using('sessions')
    .whereRef('id', '=', 'sessionId')
    .where('sessionId', '=', sessionId)
    .where('riderId', '=', caller.riderId)
    .returning('hostId')
    .executeTakeFirst();
  rejectHost(requireFound(session, 'attendance'), caller);
}

/** Riders who already have an attendance keep it and are not notified again. */
export async function inviteRiders(
  transaction: Db,
  host: Caller,
  { id: sessionId, exclusive }: { id: string; exclusive: boolean },
  inviteeIds: string[],
): Promise<void> {
  if (inviteeIds.length === 0) return;
  const invitees = await transaction
    .selectFrom('riders')
    .select(['id', 'name', 'plusExpiresAt'])
    .where(isAnyOf(eb.ref('riders.id'), inviteeIds))
    .where(isRiderVisible(host))
    .execute();
  if (invitees.length < new Set(inviteeIds).size) {
    throw new ApiError('invitee_unavailable', 'A rider in inviteeIds was not found');
  }
  const freeRider = exclusive && invitees.find((rider) => !hasPlus(rider.plusExpiresAt, host.now));
  if (freeRider) {
    throw new ApiError('invitee_needs_plus', 'An exclusive session accepts only Plus riders', {
      name: freeRider.name,
    });
  }
  const invited = await transaction
    .insertInto('attendances')
    .values(invitees.map(({ id }) => ({ sessionId, riderId: id, state: 'invited' as const })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('riderId')
    .execute();
  const notice = {
    kind: 'sessionInvite',
    sessionId,
    actorId: host.riderId,
    deduplicationKey: `invite:${sessionId}`,
  } as const;
  await queueNotifications(
    transaction,
    host.now,
    invited.map(({ riderId }) => ({ ...notice, riderId })),
  );
}

/** Notifies everyone but the host who is going, may go or is invited. */
export async function notifyGuests(
  transaction: Db,
  now: Date,
  notice: { kind: NotificationKind; sessionId: string; actorId?: string },
): Promise<void> {
  const guests = await transaction
    .selectFrom('attendances')
    .innerJoin('sessions', 'sessions.id', 'attendances.sessionId')
    .select('riderId')
    .where('sessionId', '=', notice.sessionId)
    .where('state', '!=', 'declined')
    .whereRef('riderId', '!=', 'hostId')
    .execute();
  await queueNotifications(
    transaction,
    now,
    guests.map(({ riderId }) => ({ ...notice, riderId })),
  );
}
