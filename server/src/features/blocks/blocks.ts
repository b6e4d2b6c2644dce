import type { Page, PageQuery } from '@kitesurf/domain/page';
import type { RiderSummary } from '@kitesurf/domain/rider';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { pickRiderSummaryColumns } from '../../access/rider-summary';
import type { Caller } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { eb, type Db } from '../../db/sql';
import { ApiError } from '../../platform/api-error';
import { orderPair } from '../direct-threads/commands';
import { lockRiderPair, removeConnection } from '../riders/connections';
import { isOpen } from '../sessions/columns';

/** Also removes the pair's direct thread and connection, and each from the other's open sessions. */
export async function blockRider(
  db: Db,
  { riderId, now }: Caller,
  blockedId: string,
): Promise<void> {
  if (blockedId === riderId) throw new ApiError('self_target', 'id must not be the caller');
  const pair = [riderId, blockedId];
  await db.transaction().execute(async (transaction) => {
    await lockRiderPair(transaction, riderId, blockedId);
    await transaction
      .insertInto('blocks')
      .values({ blockerId: riderId, blockedId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom('threads')
      .where((thread) => thread.and(orderPair(riderId, blockedId)))
      .execute();
    // Waits for a join or invite in progress, so that the deletion below sees it.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('hostId', 'in', pair)
      .where(isOpen(now))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await removeConnection(transaction, riderId, blockedId);
    await transaction
      .deleteFrom('attendances')
      .using('sessions')
      .whereRef('sessions.id', '=', 'attendances.sessionId')
      .where('riderId', 'in', pair)
      .where('hostId', 'in', pair)
      .whereRef('riderId', '!=', 'hostId')
      .where(isOpen(now))
      .execute();
  });
}

export async function unblockRider(db: Db, { riderId }: Caller, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', riderId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function listBlockedRiders(
  db: Db,
  { riderId, now }: Caller,
  pageQuery: PageQuery,
): Promise<Page<RiderSummary>> {
  const riders = db
    .selectFrom('blocks')
    .innerJoin('riders', 'riders.id', 'blocks.blockedId')
    .select(jsonBuildObject(pickRiderSummaryColumns(now)).as('item'))
    .where('blockerId', '=', riderId)
    .where('status', '!=', 'deleted');
  return fetchPage(
    riders,
    { key: eb.ref('blocks.createdAt'), id: eb.ref('riders.id'), direction: 'desc' },
    pageQuery,
  );
}
