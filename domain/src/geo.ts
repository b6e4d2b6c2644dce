import * as z from 'zod';

export const NEARBY_RADIUS_KM = 60;
const EARTH_RADIUS_METRES = 6_371_000;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function measureDistanceMetres(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function wrapLongitude(lng: number): number {
  return ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function getViewBounds(center: Point, latSpan: number, lngSpan: number): Bounds {
  const spansGlobe = lngSpan >= 360;
  return {
    south: Math.max(-90, center.lat - latSpan / 2),
    north: Math.min(90, center.lat + latSpan / 2),
    west: spansGlobe ? -180 : wrapLongitude(center.lng - lngSpan / 2),
    east: spansGlobe ? 180 : wrapLongitude(center.lng + lngSpan / 2),
  };
}
