import type { OriginQuery } from '@kitesurf/domain/city';
import { NEARBY_RADIUS_KM } from '@kitesurf/domain/geo';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { Condition, Operand } from './sql';

/** A `cube` value. See `compute_position` in the migrations. */
type Position = Expression<string>;

export type Origin = Record<'cityId' | 'lat' | 'lng', number | null>;
export type OriginOperands = Record<keyof Origin, Operand<number | null>>;

/** To about 10 cm. A value such as 1e-320 would underflow in PostgreSQL. */
function roundDegrees(degrees: number | undefined): number | null {
  return degrees === undefined ? null : Number(degrees.toFixed(6));
}

export function findOrigin({ cityId, lat, lng }: OriginQuery): Origin | null {
  if ((lat === undefined) !== (lng === undefined)) {
    throw new ApiError('invalid_input', 'lat and lng must be given together');
  }
  if (cityId === undefined && lat === undefined) return null;
  return { cityId: cityId ?? null, lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function requireOrigin(query: OriginQuery): Origin {
  const origin = findOrigin(query);
  if (!origin) throw new ApiError('invalid_input', 'Either cityId, or lat and lng, is required');
  return origin;
}

export function computePosition({ lat, lng }: Omit<OriginOperands, 'cityId'>): Position {
  return sql`(select compute_position(${lat}, ${lng}))`;
}

export function locateOrigin(origin: OriginOperands): Position {
  return sql`coalesce((select position from cities where id = ${origin.cityId}), ${computePosition(origin)})`;
}

export function measureDistanceKm(from: Position, to: Position): RawBuilder<number> {
  return sql`round(measure_distance_km(${from}, ${to}) * 1000) / 1000`;
}

/** Sorts like the distance, and can use a GiST index on `column`. */
export function rankByDistance(column: Position, center: Position): RawBuilder<number> {
  return sql`(${column} <-> ${center})`;
}

export function isWithinRadius(
  column: Position,
  center: Position,
  radiusKm: number = NEARBY_RADIUS_KM,
): Condition {
  const radius = sql.lit(radiusKm);
  return sql`(
    ${column} <@ cube_enlarge(${center}, ${radius}, 3)
    and measure_distance_km(${column}, ${center}) <= ${radius}
  )`;
}

/** Within the nearby radius of the origin, or in the origin's city. */
export function isNearOrigin(table: 'spots' | 'places', origin: OriginOperands): Condition {
  const isWithin = isWithinRadius(sql.ref(`${table}.position`), locateOrigin(origin));
  return sql`(${isWithin} or ${sql.ref(`${table}.cityId`)} = ${origin.cityId})`;
}

export function selectNearestCityId(
  point: Record<'lat' | 'lng', Operand<number>>,
): RawBuilder<number> {
  return sql`(select id from cities order by position <-> ${computePosition(point)} limit 1)`;
}
