import type * as z from 'zod';
import { idSchema } from './fields';
import { measureDistanceMetres, pointSchema, type Point } from './geo';
import { addHours } from './time';

export const CHECK_IN_RADIUS_METRES = 1000;
const OPENS_HOURS_BEFORE_START = 1;
const CLOSES_HOURS_AFTER_START = 4;
export const CHECK_IN_VISIBLE_HOURS = 4;

export const newCheckInSchema = pointSchema.extend({
  spotId: idSchema,
  sessionId: idSchema.optional(),
});
export type NewCheckIn = z.infer<typeof newCheckInSchema>;

export type CheckInVerdict =
  | { ok: true }
  | { ok: false; reason: 'too-far'; metres: number }
  | { ok: false; reason: 'outside-window'; opensAt: Date; closesAt: Date };

interface CheckInAttempt {
  position: Point;
  spot: Point;
  sessionStartsAt: Date | null;
  now: Date;
}

export function assessCheckIn({
  position,
  spot,
  sessionStartsAt,
  now,
}: CheckInAttempt): CheckInVerdict {
  if (sessionStartsAt) {
    const opensAt = addHours(sessionStartsAt, -OPENS_HOURS_BEFORE_START);
    const closesAt = addHours(sessionStartsAt, CLOSES_HOURS_AFTER_START);
    if (now < opensAt || now > closesAt) {
      return { ok: false, reason: 'outside-window', opensAt, closesAt };
    }
  }
  const metres = Math.round(measureDistanceMetres(position, spot));
  return metres > CHECK_IN_RADIUS_METRES ? { ok: false, reason: 'too-far', metres } : { ok: true };
}
