import * as z from 'zod';
import { assessHours, CAUTIONS, collectCautions, isAboveLevel } from './cautions';
import { forecastSourceNameSchema, getNext24Hours } from './forecast';
import { getLocalTime } from './local-time';
import { timestampSchema } from './time';
import { findBestWindow, groupConsecutiveHours, type WindScenario } from './windows';

const MIN_IN_RANGE_HOURS = 3;
const FIRST_ALERT_HOUR = 6;
const FIRST_QUIET_HOUR = 21;

export const windAlertSchema = z.object({
  intervals: z.array(z.object({ startsAt: timestampSchema, endsAt: timestampSchema })),
  windowStartsAt: timestampSchema.nullable(),
  minKn: z.int(),
  maxKn: z.int(),
  cautions: z.array(z.enum(CAUTIONS)),
  isAboveLevel: z.boolean(),
  source: forecastSourceNameSchema,
});
export type WindAlert = z.infer<typeof windAlertSchema>;

export function isAlertTime(now: Date, timeZone: string): boolean {
  const { hour } = getLocalTime(now, timeZone);
  return hour >= FIRST_ALERT_HOUR && hour < FIRST_QUIET_HOUR;
}

/** `onlyForWindows` narrows the rule: it never produces an alert that the default would not. */
export function decideWindAlert(
  { series, spot, rider, now }: WindScenario,
  onlyForWindows: boolean,
): WindAlert | null {
  if (!isAlertTime(now, spot.timeZone)) return null;
  const hours = assessHours(series, getNext24Hours(now), spot, rider);
  const inRangeHours = hours.filter((hour) => hour.isInRange);
  if (inRangeHours.length < MIN_IN_RANGE_HOURS) return null;

  const window = findBestWindow(hours, rider.freeHours, now);
  if (onlyForWindows && !window) return null;

  const runs = onlyForWindows && window ? [window] : groupConsecutiveHours(inRangeHours);
  const alertedHours = runs.flatMap((run) => run.hours);
  const speeds = alertedHours.flatMap((hour) => hour.speedKn ?? []);
  return {
    intervals: runs.map((run) => ({
      startsAt: run.startsAt.toISOString(),
      endsAt: run.endsAt.toISOString(),
    })),
    windowStartsAt: window?.startsAt.toISOString() ?? null,
    minKn: Math.min(...speeds),
    maxKn: Math.max(...speeds),
    cautions: collectCautions(alertedHours),
    isAboveLevel: isAboveLevel(spot, rider),
    source: series.source,
  };
}
