import * as z from 'zod';

// prettier-ignore
export const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
export const COMPASS_STEP_DEG = 22.5;

export const compassPointSchema = z.enum(COMPASS_POINTS);
export type CompassPoint = z.infer<typeof compassPointSchema>;

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getCompassPoint(degrees: number): CompassPoint {
  // Index 16 covers the half sector just west of north.
  return COMPASS_POINTS[Math.round(normalizeDegrees(degrees) / COMPASS_STEP_DEG)] ?? 'N';
}

export function getCompassDegrees(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * COMPASS_STEP_DEG;
}

/** The smaller angle between two bearings, from 0 to 180. */
export function measureAngle(firstDeg: number, secondDeg: number): number {
  const difference = normalizeDegrees(firstDeg - secondDeg);
  return Math.min(difference, 360 - difference);
}

/** The bearing that wind from `fromDeg` blows towards, which is where its arrow points. */
export function getDownwindDegrees(fromDeg: number): number {
  return normalizeDegrees(fromDeg + 180);
}
