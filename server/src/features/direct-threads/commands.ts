import type { NewDirectThread } from '@kitesurf/domain/chat';
import { sql } from 'kysely';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import type { Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { getListing } from '../gear/queries';

/** A pair of riders is stored in ascending order, so that it has one thread. */
export function orderPair(
  riderId: string,
  peerId: string,
): { firstRiderId: string; secondRiderId: string } {
  return riderId < peerId
    ? { firstRiderId: riderId, secondRiderId: peerId }
    : { firstRiderId: peerId, secondRiderId: riderId };
}

/** Returns the id of the pair's thread, creating it if needed. */
export async function openDirectThread(
  db: Db,
  caller: Caller,
  { riderId, listingId }: NewDirectThread,
): Promise<string> {
  if (riderId === caller.riderId) {
    throw new ApiError('self_target', 'riderId must not be the caller');
  }
  await requireVisible(db, caller, 'rider', riderId);
  if (listingId && (await getListing(db, caller, listingId)).owner.id !== riderId) {
    throw new ApiError('invalid_input', 'listingId does not belong to riderId');
  }
  const thread = await db
    .insertInto('threads')
    .values({
      ...orderPair(caller.riderId, riderId),
      listingId: listingId ?? null,
      activeAt: caller.now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['firstRiderId', 'secondRiderId'])
        .doUpdateSet({ listingId: sql`coalesce(excluded.listing_id, threads.listing_id)` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return thread.id;
}
