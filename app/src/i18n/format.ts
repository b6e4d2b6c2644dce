import {
  addCalendarDays,
  formatLocalDate,
  getLocalTime,
  type DateStyle,
  type LocalDate,
} from '@kitesurf/domain/local-time';
import { LOCALES, type Language } from '@kitesurf/domain/rider';
import { MINUTE_MS, type Interval } from '@kitesurf/domain/time';
import { getCalendars } from 'expo-localization';
import i18next, { t } from 'i18next';

type Instant = Date | string;

export function getLanguage(): Language {
  return i18next.language === 'pt' ? 'pt' : 'en';
}

export function getLocale(): string {
  return LOCALES[getLanguage()];
}

export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Joins the parts that are present. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatNumber(value: number, maxDecimals = 1): string {
  const text = String(Number(value.toFixed(maxDecimals)));
  return getLanguage() === 'pt' ? text.replace('.', ',') : text;
}

export function formatAmount(centavos: number): string {
  return (centavos / 100).toLocaleString(getLocale(), {
    minimumFractionDigits: centavos % 100 === 0 ? 0 : 2,
  });
}

export function formatDistance(km: number): string {
  if (km < 1) return `${Math.round(km * 1000)} m`;
  return `${formatNumber(km, km < 10 ? 1 : 0)} km`;
}

export function formatDate(date: LocalDate, style: DateStyle): string {
  const text = formatLocalDate(date, getLocale(), style).replaceAll('.', '');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('time.today');
  if (date === addCalendarDays(today, 1)) return t('time.tomorrow');
  return formatDate(date, 'short');
}

export function formatTime(instant: Instant, timeZone: string): string {
  return getLocalTime(new Date(instant), timeZone).time;
}

export function formatInterval({ startsAt, endsAt }: Interval, timeZone: string): string {
  return `${formatTime(startsAt, timeZone)}–${formatTime(endsAt, timeZone)}`;
}

export function formatDayAndTime(instant: Instant, timeZone: string, now: Date): string {
  const { date, time } = getLocalTime(new Date(instant), timeZone);
  return `${formatDay(date, getLocalTime(now, timeZone).date)}, ${time}`;
}

/** Names `timeZone` if its clocks differ from the phone's at `instant`. */
export function describeForeignZone(timeZone: string, instant: Instant): string | null {
  const getOffset = (zone: string): number =>
    getLocalTime(new Date(instant), zone).utcOffsetMinutes;
  if (getOffset(timeZone) === getOffset(getPhoneTimeZone())) return null;
  return t('time.zone', { city: timeZone.replace(/.*\//, '').replaceAll('_', ' ') });
}

export function formatAge(instant: Instant, now: Date): string {
  const minutes = Math.floor((now.getTime() - new Date(instant).getTime()) / MINUTE_MS);
  if (minutes < 1) return t('time.justNow');
  if (minutes < 60) return t('time.minutesAgo', { minutes });
  if (minutes < 24 * 60) return t('time.hoursAgo', { hours: Math.floor(minutes / 60) });
  return formatDate(getLocalTime(new Date(instant), getPhoneTimeZone()).date, 'withYear');
}
