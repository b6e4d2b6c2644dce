import {
  assessHours,
  CAUTIONS,
  isAboveLevel,
  type AssessedHour,
  type Caution,
  type SpotTraits,
} from './cautions';
import { FORECAST_DAY_COUNT, type WindSeries } from './forecast';
import { getDayInterval, getLocalTime, listDates, type LocalDate } from './local-time';
import type { FreeHours, Me } from './rider';
import type { Interval } from './time';

const MIN_WINDOW_HOURS = 2;
const SATURDAY = 6;

export type RiderPreferences = Pick<Me, 'sport' | 'level' | 'freeHours'>;

/** Everything that a verdict about the wind depends on. */
export interface WindScenario {
  series: WindSeries;
  spot: SpotTraits;
  rider: RiderPreferences;
  now: Date;
}

/** Consecutive hours. */
export interface HourRun extends Interval {
  hours: AssessedHour[];
}

type NoWindowReason =
  | 'no-range'
  | 'above-level'
  | 'day-over'
  | 'no-forecast'
  | 'too-light'
  | 'too-strong'
  | 'outside-free-hours'
  | 'too-short'
  | Caution;

export type WindowVerdict = { ok: true; window: HourRun } | { ok: false; reason: NoWindowReason };

export interface DayOutlook {
  hours: AssessedHour[];
  verdict: WindowVerdict;
}

export function groupConsecutiveHours(hours: AssessedHour[]): HourRun[] {
  const runs: HourRun[] = [];
  for (const hour of hours) {
    const run = runs.at(-1);
    if (run?.endsAt.getTime() === hour.startsAt.getTime()) {
      run.hours.push(hour);
      run.endsAt = hour.endsAt;
    } else {
      runs.push({ startsAt: hour.startsAt, endsAt: hour.endsAt, hours: [hour] });
    }
  }
  return runs;
}

function isFreeHour({ localTime }: AssessedHour, freeHours: FreeHours): boolean {
  const range = localTime.weekday >= SATURDAY ? freeHours.weekends : freeHours.weekdays;
  return range === null || (localTime.hour >= range.fromHour && localTime.hour < range.toHour);
}

function truncateAtSunset(run: HourRun): HourRun {
  const sunset = run.hours.at(-1)?.daylight.endsAt;
  return sunset && sunset < run.endsAt ? { ...run, endsAt: sunset } : run;
}

/** The longest window, and the earliest of equally long ones. */
export function findBestWindow(
  hours: AssessedHour[],
  freeHours: FreeHours,
  now: Date,
): HourRun | null {
  const usableHours = hours.filter(
    (hour) => hour.isGood && hour.endsAt > now && isFreeHour(hour, freeHours),
  );
  const [best] = groupConsecutiveHours(usableHours)
    .filter((run) => run.hours.length >= MIN_WINDOW_HOURS)
    .sort((first, second) => second.hours.length - first.hours.length);
  return best ? truncateAtSunset(best) : null;
}

function explainNoWindow(
  hours: AssessedHour[],
  { spot, rider, now }: WindScenario,
): NoWindowReason {
  const range = spot.idealWind[rider.sport];
  if (!range) return 'no-range';
  if (isAboveLevel(spot, rider)) return 'above-level';

  const remainingHours = hours.filter(
    (hour) => hour.endsAt > now && !hour.cautions.includes('dark'),
  );
  if (remainingHours.length < MIN_WINDOW_HOURS) return 'day-over';
  if (findBestWindow(hours, { weekdays: null, weekends: null }, now)) return 'outside-free-hours';

  const speeds = remainingHours.flatMap((hour) => hour.speedKn ?? []);
  if (speeds.length === 0) return 'no-forecast';
  const inRangeHours = remainingHours.filter((hour) => hour.isInRange);
  if (inRangeHours.length === 0) {
    return Math.max(...speeds) > range.maxKn ? 'too-strong' : 'too-light';
  }

  const rejectedHours = inRangeHours.filter((hour) => !hour.isGood);
  if (rejectedHours.length === 0) return 'too-short';
  const causes = rejectedHours.flatMap((hour) => hour.blockingCautions);
  return CAUTIONS.find((caution) => causes.includes(caution)) ?? 'no-forecast';
}

export function assessDay(scenario: WindScenario, date: LocalDate): DayOutlook {
  const { series, spot, rider, now } = scenario;
  const hours = assessHours(series, getDayInterval(date, spot.timeZone), spot, rider);
  const window = findBestWindow(hours, rider.freeHours, now);
  return {
    hours,
    verdict: window
      ? { ok: true, window }
      : { ok: false, reason: explainNoWindow(hours, scenario) },
  };
}

/** The best window of the first forecast day after `date` that has one. */
export function findNextWindow(scenario: WindScenario, date: LocalDate): HourRun | null {
  const { spot, rider, now } = scenario;
  if (!spot.idealWind[rider.sport] || isAboveLevel(spot, rider)) return null;
  const forecastDates = listDates(getLocalTime(now, spot.timeZone).date, FORECAST_DAY_COUNT);
  for (const laterDate of forecastDates.filter((candidate) => candidate > date)) {
    const { verdict } = assessDay(scenario, laterDate);
    if (verdict.ok) return verdict.window;
  }
  return null;
}
