import { getTimes } from 'suncalc';
import type { Point } from './geo';
import { getDayInterval, getLocalTime, type LocalDate } from './local-time';
import { addHours, type Interval } from './time';

export interface ZonedPoint extends Point {
  timeZone: string;
}

/** Sunrise to sunset: the whole day under the midnight sun, and empty in the polar night. */
export function getDaylight(point: ZonedPoint, date: LocalDate): Interval {
  const day = getDayInterval(date, point.timeZone);
  const midday = addHours(day.startsAt, 12);
  const { utcOffsetMinutes } = getLocalTime(midday, point.timeZone);
  const { sunrise, sunset, alwaysUp } = getTimes(midday, point.lat, point.lng, 0, utcOffsetMinutes);
  if (sunrise && sunset) return { startsAt: sunrise, endsAt: sunset };
  return alwaysUp ? day : { startsAt: midday, endsAt: midday };
}
