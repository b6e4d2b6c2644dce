import type { Page, PageQuery } from '@kitesurf/domain/page';
import type { Trip, TripSummary } from '@kitesurf/domain/trip';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isPlaceVisible, isSpotVisible } from '../../access/entities';
import type { Caller } from '../../access/viewer';
import type { Context } from '../../context';
import { fetchPage } from '../../db/pagination';
import { eb, pickColumns, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { selectCity } from '../cities/queries';
import { attachWind } from '../forecast/rounded-wind';
import { PLACE_JSON } from '../places/queries';
import { SPOT_JSON } from '../spots/queries';

function collectSaved<Item>(
  caller: Caller,
  table: 'spots' | 'places',
  item: Expression<Item>,
): Expression<Item[]> {
  return sql`array(
    select ${item} from trip_items join ${sql.table(table)} on id = item_id
    where trip_id = trips.id and ${table === 'spots' ? isSpotVisible(caller) : isPlaceVisible(caller)}
    order by search_text
  )`;
}

function pickSummaryColumns(caller: Caller): {
  [Key in keyof TripSummary]: Expression<TripSummary[Key]>;
} {
  const spotIds = collectSaved(caller, 'spots', eb.ref('spots.id'));
  const placeIds = collectSaved(caller, 'places', eb.ref('places.id'));
  return {
    ...pickColumns('trips', ['id', 'fromDate', 'toDate']),
    city: selectCity(eb.ref('trips.cityId')).$notNull(),
    itemIds: sql`${spotIds} || ${placeIds}`,
  };
}

export function listTrips(
  db: Db,
  caller: Caller,
  pageQuery: PageQuery,
): Promise<Page<TripSummary>> {
  const trips = db
    .selectFrom('trips')
    .select(jsonBuildObject(pickSummaryColumns(caller)).as('item'))
    .where('ownerId', '=', caller.riderId);
  return fetchPage(
    trips,
    { key: eb.ref('trips.fromDate'), id: eb.ref('trips.id'), direction: 'desc' },
    pageQuery,
  );
}

/** Includes every detail of the saved items, so that one cached response reads fully offline. */
export async function getTrip(
  { db, forecast }: Context,
  caller: Caller,
  tripId: string,
): Promise<Trip> {
  const item = jsonBuildObject({
    ...pickSummaryColumns(caller),
    spots: collectSaved(caller, 'spots', SPOT_JSON),
    places: collectSaved(caller, 'places', PLACE_JSON),
  });
  const row = await db
    .selectFrom('trips')
    .select(item.as('item'))
    .where('id', '=', tripId)
    .where('ownerId', '=', caller.riderId)
    .executeTakeFirst();
  const trip = requireFound(row, 'trip').item;
  return { ...trip, spots: await attachWind(forecast, trip.spots, caller.now) };
}
