import type { AssessedHour } from '@kitesurf/domain/cautions';
import { findStrongestHour } from '@kitesurf/domain/forecast';
import type { LocalDate } from '@kitesurf/domain/local-time';
import { isWithinInterval } from '@kitesurf/domain/time';
import { assessDay, type RiderPreferences, type WindowVerdict } from '@kitesurf/domain/windows';
import type { Schema } from '../../api/client';

const RIBBON_HOUR_COUNT = 9;
const USUAL_FIRST_RIBBON_HOUR = 9;

/** What a card or map marker says about one spot on one day. */
export interface SpotDay {
  spot: Schema<'SpotOutlook'>;
  date: LocalDate;
  verdict: WindowVerdict;
  ribbonHours: AssessedHour[];
  /** The current hour today, and otherwise the strongest one of the window or ribbon. */
  headlineHour: AssessedHour | null;
}

export function summarizeSpotDay(
  spot: Schema<'SpotOutlook'>,
  date: LocalDate,
  rider: RiderPreferences,
  now: Date,
): SpotDay {
  if (!spot.wind) {
    return {
      spot,
      date,
      verdict: { ok: false, reason: 'no-forecast' },
      ribbonHours: [],
      headlineHour: null,
    };
  }
  const { hours, verdict } = assessDay({ series: spot.wind, spot, rider, now }, date);
  const windowHours = verdict.ok ? verdict.window.hours : [];
  // The ribbon slides as little as it must to show an early or late window.
  const clockHours =
    windowHours.length > RIBBON_HOUR_COUNT ? [] : windowHours.map((hour) => hour.localTime.hour);
  const firstHour = Math.min(
    ...clockHours,
    Math.max(USUAL_FIRST_RIBBON_HOUR, Math.max(...clockHours) + 1 - RIBBON_HOUR_COUNT),
  );
  const ribbonHours = hours
    .filter((hour) => hour.localTime.hour >= firstHour)
    .slice(0, RIBBON_HOUR_COUNT);
  const headlineHour =
    hours.find((hour) => isWithinInterval(now, hour)) ??
    findStrongestHour(verdict.ok ? windowHours : ribbonHours);
  return { spot, date, verdict, ribbonHours, headlineHour };
}

/** The longest window first, then the nearest spot. */
export function compareByWind(first: SpotDay, second: SpotDay): number {
  const countHours = ({ verdict }: SpotDay): number =>
    verdict.ok ? verdict.window.hours.length : 0;
  return countHours(second) - countHours(first) || first.spot.distanceKm - second.spot.distanceKm;
}
