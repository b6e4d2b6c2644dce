import { FORECAST_DAY_COUNT } from '@kitesurf/domain/forecast';
import type { Bounds } from '@kitesurf/domain/geo';
import type { NearbySpot } from '@kitesurf/domain/spot';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotVisible } from '../../access/entities';
import type { Viewer } from '../../access/viewer';
import {
  isNearOrigin,
  locateOrigin,
  measureDistanceKm,
  rankByDistance,
  type OriginOperands,
} from '../../db/geo';
import { collectItems, eb, subtractHours, type Condition, type Operand } from '../../db/sql';
import { countCheckIns } from '../check-ins/queries';
import { isUpcomingAtSpot } from '../sessions/lists';
import { SPOT_COLUMNS } from '../spots/queries';

export interface SpotListRequest {
  viewer: Viewer;
  origin: OriginOperands;
  filter: Condition;
  offset: Operand<number>;
  limit: Operand<number>;
}

export function isWithinBounds({ south, west, north, east }: Bounds): Condition {
  const edges = [eb('spots.lng', '>=', west), eb('spots.lng', '<=', east)];
  return eb.and([
    eb.between('spots.lat', south, north),
    west <= east ? eb.and(edges) : eb.or(edges),
  ]);
}

function buildNearbySpot(viewer: Viewer, center: Expression<string>): Expression<NearbySpot> {
  const spotId = eb.ref('spots.id');
  const sessionStarts = eb
    .selectFrom('sessions')
    .select('sessions.startsAt as item')
    .where(isUpcomingAtSpot(viewer, spotId))
    .where('sessions.startsAt', '<', subtractHours(viewer.now, -24 * FORECAST_DAY_COUNT));
  return jsonBuildObject({
    ...SPOT_COLUMNS,
    distanceKm: measureDistanceKm(eb.ref('spots.position'), center),
    checkInCount: countCheckIns(viewer, spotId),
    sessionStartTimes: collectItems(sessionStarts),
  });
}

/** A page of `NearbySpot`, nearest to the origin first, as JSON text. Its cursor is an offset. */
export function selectSpotListJson({
  viewer,
  origin,
  filter,
  offset,
  limit,
}: SpotListRequest): RawBuilder<string> {
  const center = locateOrigin(origin);
  // Ties are broken in a second sort, because the index can serve only a sort by distance alone.
  return sql`(
    select json_build_object(
      'items', coalesce(json_agg(${buildNearbySpot(viewer, center)}), '[]'),
      'nextCursor', case when count(*) = ${limit} then (${offset} + count(*))::text end
    )::text
    from (
      select * from (
        select *, ${rankByDistance(eb.ref('spots.position'), center)} as distance_rank from spots
        where ${filter} and ${isSpotVisible(viewer)}
        order by distance_rank fetch first (${offset}::integer + ${limit}) rows with ties
      ) as nearest
      order by distance_rank, id
      offset ${offset} limit ${limit}
    ) as spots
  )`;
}

export function selectNearbySpotsJson(
  request: Omit<SpotListRequest, 'filter'>,
): RawBuilder<string> {
  return selectSpotListJson({ ...request, filter: isNearOrigin('spots', request.origin) });
}
