import {
  listingSchema,
  listingSummarySchema,
  MAX_PRICE_CENTAVOS,
  type Listing,
  type ListingQuery,
  type ListingSummary,
} from '@kitesurf/domain/listing';
import type { Page } from '@kitesurf/domain/page';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isListingVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import type { Caller } from '../../access/viewer';
import { findOrigin, isWithinRadius, locateOrigin } from '../../db/geo';
import { fetchPage } from '../../db/pagination';
import { matchesSearch } from '../../db/search';
import { eb, pickColumns, type Condition, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { selectCity, selectCityName } from '../cities/queries';

// A visible listing is never in the removed state.
const VISIBLE_STATUS = sql.ref<Listing['status']>('listings.status');

const SUMMARY_JSON = jsonBuildObject({
  ...pickColumns('listings', listingSummarySchema.keyof().exclude(['cityName']).options),
  status: VISIBLE_STATUS,
  cityName: selectCityName(eb.ref('listings.cityId')).$notNull(),
});
const DETAIL_COLUMNS = pickColumns(
  'listings',
  listingSchema.keyof().exclude(['owner', 'city']).options,
);

function buildFilters(caller: Caller, query: ListingQuery): Condition[] {
  const {
    mode,
    type,
    ownerId,
    sport,
    minPriceCentavos = 0,
    maxPriceCentavos = MAX_PRICE_CENTAVOS,
  } = query;
  const filters = [
    eb.and({ mode, type, ownerId }),
    matchesSearch(eb.ref('listings.searchText'), query.q),
  ];
  const origin = findOrigin(query);
  if (origin) {
    const isCityNearby = isWithinRadius(eb.ref('cities.position'), locateOrigin(origin));
    filters.push(sql<boolean>`city_id = any(array(select id from cities where ${isCityNearby}))`);
  }
  if (ownerId !== caller.riderId) filters.push(sql<boolean>`listings.status = 'active'`);
  if (sport) filters.push(eb('listings.sport', 'in', [sport, 'both']));
  if (minPriceCentavos > 0) filters.push(eb('priceCentavos', '>=', minPriceCentavos));
  if (maxPriceCentavos < MAX_PRICE_CENTAVOS) {
    filters.push(eb('priceCentavos', '<=', maxPriceCentavos));
  }
  return filters;
}

export function listListings(
  db: Db,
  caller: Caller,
  query: ListingQuery,
): Promise<Page<ListingSummary>> {
  const listings = db
    .selectFrom('listings')
    .select(SUMMARY_JSON.as('item'))
    .where(eb.and([...buildFilters(caller, query), isListingVisible(caller)]));
  return fetchPage(
    listings,
    { key: eb.ref('listings.createdAt'), id: eb.ref('listings.id'), direction: 'desc' },
    query,
  );
}

export async function getListing(db: Db, caller: Caller, listingId: string): Promise<Listing> {
  const listing = jsonBuildObject({
    ...DETAIL_COLUMNS,
    status: VISIBLE_STATUS,
    whatsapp: sql<
      string | null
    >`case when ${caller.hasPlus} or owner_id = ${caller.riderId} then whatsapp end`,
    owner: selectRiderSummary(eb.ref('listings.ownerId'), caller.now).$notNull(),
    city: selectCity(eb.ref('listings.cityId')).$notNull(),
  });
  const row = await db
    .selectFrom('listings')
    .select(listing.as('item'))
    .where('id', '=', listingId)
    .where(isListingVisible(caller))
    .executeTakeFirst();
  return requireFound(row, 'listing').item;
}
