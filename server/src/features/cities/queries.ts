import { citySchema, type City, type CityWithSpots } from '@kitesurf/domain/city';
import { NEARBY_RADIUS_KM, type Point } from '@kitesurf/domain/geo';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotVisible } from '../../access/entities';
import type { Viewer } from '../../access/viewer';
import {
  isWithinRadius,
  locateOrigin,
  measureDistanceKm,
  rankByDistance,
  selectNearestCityId,
  type Origin,
} from '../../db/geo';
import { matchesSearch } from '../../db/search';
import { eb, pickColumns, type Condition, type Db } from '../../db/sql';

const CITY_COLUMNS = citySchema.keyof().options;
const MAX_SEARCH_RESULTS = 20;
const MAX_CANDIDATES_PER_MATCH_KIND = 40;
const MAX_SUGGESTED_CITIES = 5;
const BEACH_TOWN_RADIUS_KM = 20;
// The shortest text that the trigram index can serve.
const MIN_SUBSTRING_LENGTH = 3;

export function selectCity(cityId: Expression<number | null>): RawBuilder<City | null> {
  const city = jsonBuildObject(pickColumns('cities', CITY_COLUMNS));
  return sql`(select ${city} from cities where cities.id = ${cityId})`;
}

export function selectCityName(cityId: Expression<number | null>): RawBuilder<string | null> {
  return sql`(select name from cities where cities.id = ${cityId})`;
}

/** The data has no population, so cities with spots nearby rank first, then Brazilian ones. */
export function searchCities(db: Db, searchText: string): Promise<City[]> {
  const folded = sql<string>`(select fold_text(${searchText.replace(/\s+/g, ' ')}))`;
  const isBrazilian = sql`country = 'BR'`;
  const byteOrderedText = sql<string>`search_text collate "C"`;
  const candidates = db
    .selectFrom('cities')
    .select('id')
    .limit(sql.lit(MAX_CANDIDATES_PER_MATCH_KIND));
  const prefixMatches = candidates
    .where(sql<boolean>`${byteOrderedText} between ${folded} and ${folded} || chr(65535)`)
    .orderBy(byteOrderedText);
  const substringMatches = candidates
    .where(matchesSearch(eb.ref('cities.searchText'), searchText))
    .orderBy(isBrazilian, 'desc')
    .orderBy(sql`length(name)`);
  const candidateIds =
    searchText.length < MIN_SUBSTRING_LENGTH
      ? sql`array${prefixMatches}`
      : sql`array${prefixMatches} || array${substringMatches}`;
  const hasSpotWithin = (radiusKm: number): Condition => sql`exists (
    select from spots where status = 'approved'
      and ${isWithinRadius(eb.ref('spots.position'), eb.ref('cities.position'), radiusKm)}
  )`;
  return db
    .selectFrom('cities')
    .select(CITY_COLUMNS)
    .where(sql<boolean>`id = any(${candidateIds})`)
    .orderBy(hasSpotWithin(BEACH_TOWN_RADIUS_KM), 'desc')
    .orderBy(sql`search_text = ${folded}`, 'desc')
    .orderBy(hasSpotWithin(NEARBY_RADIUS_KM), 'desc')
    .orderBy(isBrazilian, 'desc')
    .orderBy(sql`starts_with(search_text, ${folded})`, 'desc')
    .orderBy('searchText')
    .limit(sql.lit(MAX_SEARCH_RESULTS))
    .execute();
}

export function getNearestCity(db: Db, point: Point): Promise<City> {
  return db
    .selectFrom('cities')
    .select(CITY_COLUMNS)
    .where('id', '=', selectNearestCityId(point))
    .executeTakeFirstOrThrow();
}

export function listNearestCitiesWithSpots(
  db: Db,
  viewer: Viewer,
  origin: Origin,
): Promise<CityWithSpots[]> {
  const center = locateOrigin(origin);
  const nearestSpotCityIds = db
    .selectFrom('spots')
    .select('cityId')
    .where(isSpotVisible(viewer))
    .orderBy(rankByDistance(eb.ref('spots.position'), center))
    .limit(sql.lit(MAX_SEARCH_RESULTS));
  return db
    .selectFrom('cities')
    .select([
      ...CITY_COLUMNS,
      measureDistanceKm(eb.ref('cities.position'), center).as('distanceKm'),
    ])
    .where('id', 'in', nearestSpotCityIds)
    .where(center, 'is not', null)
    .orderBy('distanceKm')
    .limit(sql.lit(MAX_SUGGESTED_CITIES))
    .execute();
}
