import { assessCheckIn, type CheckInVerdict, type NewCheckIn } from '@kitesurf/domain/check-in';
import { sql } from 'kysely';
import type { Caller } from '../../access/viewer';
import { acquireLock, type Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { setAttendance } from '../sessions/attendance';
import { getSpot } from '../spots/queries';

function enforceVerdict(verdict: CheckInVerdict): void {
  if (verdict.ok) return;
  if (verdict.reason === 'too-far') {
    throw new ApiError('check_in_too_far', `The position is ${verdict.metres} m from the spot`, {
      metres: verdict.metres,
    });
  }
  const window = {
    opensAt: verdict.opensAt.toISOString(),
    closesAt: verdict.closesAt.toISOString(),
  };
  throw new ApiError(
    'check_in_outside_window',
    `Check-in is open from ${window.opensAt} to ${window.closesAt}`,
    window,
  );
}

/** Ends the rider's check-in at every session that is not at `currentSpotId`. */
async function clearSessionCheckIns(
  transaction: Db,
  riderId: string,
  currentSpotId: string | null,
): Promise<void> {
  await acquireLock(transaction, `check-in:${riderId}`);
  await transaction
    .updateTable('attendances')
    .set({ checkedInAt: null })
    .where('riderId', '=', riderId)
    .where('checkedInAt', 'is not', null)
    .where(
      sql<boolean>`(select spot_id from sessions where id = session_id) is distinct from ${currentSpotId}`,
    )
    .execute();
}

/** The position is compared with the spot's and then discarded. */
export function checkIn(
  db: Db,
  caller: Caller,
  { spotId, sessionId, ...position }: NewCheckIn,
): Promise<void> {
  const { riderId, now } = caller;
  return db.transaction().execute(async (transaction) => {
    const spot = await getSpot(transaction, caller, spotId);
    await clearSessionCheckIns(transaction, riderId, spotId);
    const session = sessionId
      ? await setAttendance(transaction, caller, sessionId, { state: 'going', checkedInAt: now })
      : null;
    if (session && session.spotId !== spotId) {
      throw new ApiError('invalid_input', 'sessionId is not a session at spotId');
    }
    enforceVerdict(
      assessCheckIn({ position, spot, sessionStartsAt: session?.startsAt ?? null, now }),
    );
    await transaction
      .insertInto('checkIns')
      .values({ riderId, spotId, checkedInAt: now })
      .onConflict((conflict) =>
        conflict.column('riderId').doUpdateSet({ spotId, checkedInAt: now }),
      )
      .execute();
  });
}

export function checkOut(db: Db, { riderId }: Caller): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await clearSessionCheckIns(transaction, riderId, null);
    await transaction.deleteFrom('checkIns').where('riderId', '=', riderId).execute();
  });
}
