import type { Page } from '@kitesurf/domain/page';
import type { Rider, RiderProfile, RiderQuery } from '@kitesurf/domain/rider';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isRiderVisible } from '../../access/entities';
import { pickRiderSummaryColumns } from '../../access/rider-summary';
import type { Caller } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { matchesSearch } from '../../db/search';
import { eb, pickColumns, type Condition, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { selectCityName } from '../cities/queries';
import { collectHighlights } from '../highlights/highlights';

function pickRiderColumns({ riderId, now }: Caller): {
  [Key in keyof Rider]: Expression<Rider[Key]>;
} {
  return {
    ...pickRiderSummaryColumns(now),
    ...pickColumns('riders', ['sport', 'level']),
    cityName: selectCityName(eb.ref('riders.cityId')),
    connection: sql`coalesce((
      select case
        when accepted then 'connected' when requester_id = riders.id then 'received' else 'sent'
      end
      from connections
      where (requester_id = ${riderId} and addressee_id = riders.id)
        or (addressee_id = ${riderId} and requester_id = riders.id)
    ), 'none')`,
  };
}

function fetchRiders(
  db: Db,
  caller: Caller,
  scope: Condition,
  query: RiderQuery,
): Promise<Page<Rider>> {
  const { q, cityId, sport, level } = query;
  const riders = db
    .selectFrom('riders')
    .select(jsonBuildObject(pickRiderColumns(caller)).as('item'))
    .where((rider) => rider.and({ cityId, sport, level }))
    .where(eb.and([scope, matchesSearch(eb.ref('riders.searchText'), q), isRiderVisible(caller)]));
  return fetchPage(
    riders,
    { key: eb.ref('riders.searchText'), id: eb.ref('riders.id'), direction: 'asc' },
    query,
  );
}

export function searchRiders(db: Db, caller: Caller, query: RiderQuery): Promise<Page<Rider>> {
  return fetchRiders(db, caller, eb('riders.id', '!=', caller.riderId), query);
}

/** Includes requests in either direction that are not accepted yet. */
export function listConnections(db: Db, caller: Caller, query: RiderQuery): Promise<Page<Rider>> {
  const isConnection = sql<boolean>`riders.id = any(array(
    select addressee_id from connections where requester_id = ${caller.riderId}
    union all
    select requester_id from connections where addressee_id = ${caller.riderId}
  ))`;
  return fetchRiders(db, caller, isConnection, query);
}

export async function getRiderProfile(
  db: Db,
  caller: Caller,
  riderId: string,
): Promise<RiderProfile> {
  const profile = jsonBuildObject({
    ...pickRiderColumns(caller),
    bio: eb.ref('riders.bio'),
    highlights: collectHighlights(caller, riderId),
  });
  const row = await db
    .selectFrom('riders')
    .select(profile.as('item'))
    .where('id', '=', riderId)
    .where(isRiderVisible(caller))
    .executeTakeFirst();
  return requireFound(row, 'rider').item;
}
