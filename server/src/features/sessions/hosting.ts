import {
  checkSessionStart,
  MAX_SESSION_LEAD_DAYS,
  type NewSession,
  type SessionFields,
} from '@kitesurf/domain/session';
import { requirePlus } from '../../access/guard';
import type { Caller } from '../../access/viewer';
import { createOnce } from '../../db/idempotency';
import type { Db, Row } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { getSpot } from '../spots/queries';
import { inviteRiders, notifyGuests } from './attendance';
import { lockOpenSession } from './detail';

function validateStart(startsAt: Date, now: Date): void {
  const verdict = checkSessionStart(startsAt, now);
  if (!verdict.ok) {
    throw new ApiError(
      verdict.reason,
      `startsAt must be within the next ${MAX_SESSION_LEAD_DAYS} days`,
    );
  }
}

function runAsHost(
  db: Db,
  caller: Caller,
  sessionId: string,
  write: (transaction: Db, session: Row<'sessions'>) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const session = await lockOpenSession(transaction, caller, sessionId);
    if (session.hostId !== caller.riderId) {
      throw new ApiError('forbidden', 'Only the host can change the session');
    }
    await write(transaction, session);
  });
}

export function createSession(
  db: Db,
  caller: Caller,
  { inviteeIds, ...fields }: NewSession,
): Promise<void> {
  const { riderId, now } = caller;
  const { id } = fields;
  const startsAt = new Date(fields.startsAt);
  return createOnce(
    db,
    { table: 'sessions', ownerColumn: 'hostId', id, riderId },
    async (transaction) => {
      if (fields.exclusive) requirePlus(caller);
      validateStart(startsAt, now);
      // Waits for a suspension or deletion in progress, which would not cancel this session.
      await transaction
        .selectFrom('riders')
        .select('id')
        .where('id', '=', riderId)
        .where('status', '=', 'active')
        .forShare()
        .executeTakeFirstOrThrow(() => new ApiError('suspended', 'The account is not active'));
      const spot = await getSpot(transaction, caller, fields.spotId);
      if (spot.status !== 'approved') {
        throw new ApiError('spot_pending', 'spotId is not approved yet');
      }
      await transaction
        .insertInto('sessions')
        .values({ ...fields, startsAt, hostId: riderId, updatedAt: now })
        .execute();
      await transaction
        .insertInto('threads')
        .values({ id, sessionId: id, activeAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new ApiError('conflict', `id ${id} is already in use`));
      await transaction
        .insertInto('attendances')
        .values({ sessionId: id, riderId, state: 'going' })
        .execute();
      await inviteRiders(transaction, caller, fields, inviteeIds);
    },
  );
}

export function editSession(
  db: Db,
  caller: Caller,
  sessionId: string,
  fields: SessionFields,
): Promise<void> {
  return runAsHost(db, caller, sessionId, async (transaction, session) => {
    if (session.exclusive) requirePlus(caller);
    const startsAt = new Date(fields.startsAt);
    const isRescheduled = startsAt.getTime() !== session.startsAt.getTime();
    if (isRescheduled) validateStart(startsAt, caller.now);
    const windWasInRange =
      session.windWasInRange && !isRescheduled && fields.sport === session.sport;
    await transaction
      .updateTable('sessions')
      .set({ ...fields, startsAt, windWasInRange, updatedAt: caller.now })
      .where('id', '=', sessionId)
      .execute();
    if (!isRescheduled) return;
    // These described the previous start time.
    await transaction
      .deleteFrom('notifications')
      .where(
        'riderId',
        'in',
        transaction.selectFrom('attendances').select('riderId').where('sessionId', '=', sessionId),
      )
      .where('sessionId', '=', sessionId)
      .where('kind', '!=', 'sessionInvite')
      .execute();
    await notifyGuests(transaction, caller.now, {
      kind: 'sessionRescheduled',
      sessionId,
      actorId: caller.riderId,
    });
  });
}

export function inviteMoreRiders(
  db: Db,
  caller: Caller,
  sessionId: string,
  inviteeIds: string[],
): Promise<void> {
  return runAsHost(db, caller, sessionId, async (transaction, session) => {
    if (session.exclusive) requirePlus(caller);
    await inviteRiders(transaction, caller, session, inviteeIds);
  });
}

export function cancelSession(db: Db, caller: Caller, sessionId: string): Promise<void> {
  return runAsHost(db, caller, sessionId, async (transaction) => {
    await transaction
      .updateTable('sessions')
      .set({ status: 'cancelled' })
      .where('id', '=', sessionId)
      .execute();
    await notifyGuests(transaction, caller.now, { kind: 'sessionCancelled', sessionId });
  });
}

/** For a host who is being suspended or deleted, or a spot that is being hidden. */
export async function cancelFutureSessions(
  transaction: Db,
  scope: { hostId: string } | { spotId: string },
  now: Date,
): Promise<void> {
  const sessions = await transaction
    .updateTable('sessions')
    .set({ status: 'cancelled' })
    .where((session) => session.and(scope))
    .where('status', '=', 'scheduled')
    .where('startsAt', '>', now)
    .returning('id')
    .execute();
  for (const { id } of sessions) {
    await notifyGuests(transaction, now, { kind: 'sessionCancelled', sessionId: id });
  }
}
