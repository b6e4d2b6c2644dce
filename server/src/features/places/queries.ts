import type { Page } from '@kitesurf/domain/page';
import { placeSchema, type NearbyPlace, type Place, type PlaceQuery } from '@kitesurf/domain/place';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isPlaceVisible } from '../../access/entities';
import type { Viewer } from '../../access/viewer';
import { isNearOrigin, locateOrigin, measureDistanceKm, requireOrigin } from '../../db/geo';
import { fetchPage } from '../../db/pagination';
import { matchesSearch } from '../../db/search';
import { eb, pickColumns, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { selectCityName } from '../cities/queries';

const PLACE_COLUMNS = {
  ...pickColumns('places', placeSchema.keyof().exclude(['cityName']).options),
  cityName: selectCityName(eb.ref('places.cityId')).$notNull(),
};
export const PLACE_JSON = jsonBuildObject(PLACE_COLUMNS);

export function listPlaces(db: Db, viewer: Viewer, query: PlaceQuery): Promise<Page<NearbyPlace>> {
  const origin = requireOrigin(query);
  const distanceKm = measureDistanceKm(eb.ref('places.position'), locateOrigin(origin));
  const places = db
    .selectFrom('places')
    .select(jsonBuildObject({ ...PLACE_COLUMNS, distanceKm }).as('item'))
    .where((place) => place.and({ category: query.category }))
    .where(
      eb.and([
        isNearOrigin('places', origin),
        matchesSearch(eb.ref('places.searchText'), query.q),
        isPlaceVisible(viewer),
      ]),
    );
  return fetchPage(places, { key: distanceKm, id: eb.ref('places.id'), direction: 'asc' }, query);
}

export async function getPlace(db: Db, viewer: Viewer, placeId: string): Promise<Place> {
  const row = await db
    .selectFrom('places')
    .select(PLACE_JSON.as('item'))
    .where('id', '=', placeId)
    .where(isPlaceVisible(viewer))
    .executeTakeFirst();
  return requireFound(row, 'place').item;
}
