import * as z from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const timestampSchema = z.iso.datetime({ offset: true });

/** Half-open: `startsAt` is included and `endsAt` is not. */
export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

export function addHours(instant: Date, hourCount: number): Date {
  return addMinutes(instant, hourCount * 60);
}

/** Adds periods of 24 hours. For calendar days, see `addCalendarDays`. */
export function addDays(instant: Date, dayCount: number): Date {
  return addHours(instant, dayCount * 24);
}

export function floorToHour(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / HOUR_MS) * HOUR_MS);
}

export function isWithinInterval(instant: Date, interval: Interval): boolean {
  return instant >= interval.startsAt && instant < interval.endsAt;
}
