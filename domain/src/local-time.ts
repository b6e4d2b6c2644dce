import { DateTime } from 'luxon';
import QuickLRU from 'quick-lru';
import { addDays, DAY_MS, MINUTE_MS, type Interval } from './time';

/** A calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface LocalTime {
  date: LocalDate;
  /** `HH:mm`. */
  time: string;
  hour: number;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  utcOffsetMinutes: number;
}

// Zone conversion calls Intl, which is slow, and every spot in a list converts the same hours.
const localTimeCache = new QuickLRU<string, LocalTime>({ maxSize: 5000 });
const dayIntervalCache = new QuickLRU<string, Interval>({ maxSize: 1000 });

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const key = `${timeZone} ${Math.floor(instant.getTime() / MINUTE_MS)}`;
  let localTime = localTimeCache.get(key);
  if (!localTime) {
    const zoned = DateTime.fromJSDate(instant, { zone: timeZone }).setLocale('en');
    localTime = {
      date: zoned.toFormat('yyyy-MM-dd'),
      time: zoned.toFormat('HH:mm'),
      hour: zoned.hour,
      weekday: zoned.weekday,
      utcOffsetMinutes: zoned.offset,
    };
    localTimeCache.set(key, localTime);
  }
  return localTime;
}

/** The instant at which clocks in `timeZone` show `date` and `time`. */
export function resolveLocalTime(date: LocalDate, time: string, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

/** 23 or 25 hours long on the day of a clock change. */
export function getDayInterval(date: LocalDate, timeZone: string): Interval {
  const key = `${timeZone} ${date}`;
  let interval = dayIntervalCache.get(key);
  if (!interval) {
    interval = {
      startsAt: resolveLocalTime(date, '00:00', timeZone),
      endsAt: resolveLocalTime(addCalendarDays(date, 1), '00:00', timeZone),
    };
    dayIntervalCache.set(key, interval);
  }
  return interval;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return addDays(new Date(date), dayCount).toISOString().slice(0, 10);
}

/** Counts both ends. */
export function countCalendarDays(firstDate: LocalDate, lastDate: LocalDate): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(firstDate, index));
}

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;
export type DateStyle = keyof typeof DATE_STYLES;

export function formatLocalDate(date: LocalDate, locale: string, style: DateStyle): string {
  return DateTime.fromISO(date, { zone: 'UTC', locale }).toLocaleString(DATE_STYLES[style]);
}
