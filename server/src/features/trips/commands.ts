import { MAX_TRIP_ITEMS, type TripFields, type TripItem } from '@kitesurf/domain/trip';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import { ROW_COUNT, type Db } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';

function runOnOwnTrip(
  db: Db,
  caller: Caller,
  tripId: string,
  write: (transaction: Db) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const trip = await transaction
      .selectFrom('trips')
      .select('id')
      .where('id', '=', tripId)
      .where('ownerId', '=', caller.riderId)
      .forUpdate()
      .executeTakeFirst();
    requireFound(trip, 'trip');
    await write(transaction);
  });
}

export async function saveTrip(
  db: Db,
  { riderId }: Caller,
  id: string,
  fields: TripFields,
): Promise<void> {
  const saved = await db
    .insertInto('trips')
    .values({ ...fields, id, ownerId: riderId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(fields).where('trips.ownerId', '=', riderId),
    )
    .returning('id')
    .executeTakeFirst();
  requireFound(saved, 'trip');
}

export function deleteTrip(db: Db, caller: Caller, tripId: string): Promise<void> {
  return runOnOwnTrip(db, caller, tripId, (transaction) =>
    transaction.deleteFrom('trips').where('id', '=', tripId).execute(),
  );
}

export function addTripItem(
  db: Db,
  caller: Caller,
  tripId: string,
  { type, itemId }: TripItem,
): Promise<void> {
  return runOnOwnTrip(db, caller, tripId, async (transaction) => {
    await requireVisible(transaction, caller, type, itemId);
    await transaction
      .insertInto('tripItems')
      .values(type === 'spot' ? { tripId, spotId: itemId } : { tripId, placeId: itemId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { count } = await transaction
      .selectFrom('tripItems')
      .select(ROW_COUNT.as('count'))
      .where('tripId', '=', tripId)
      .executeTakeFirstOrThrow();
    if (count > MAX_TRIP_ITEMS) {
      throw new ApiError('trip_item_limit', `The limit is ${MAX_TRIP_ITEMS} items per trip`, {
        limit: MAX_TRIP_ITEMS,
      });
    }
  });
}

export function removeTripItem(
  db: Db,
  caller: Caller,
  tripId: string,
  itemId: string,
): Promise<void> {
  return runOnOwnTrip(db, caller, tripId, (transaction) =>
    transaction
      .deleteFrom('tripItems')
      .where('tripId', '=', tripId)
      .where('itemId', '=', itemId)
      .execute(),
  );
}
