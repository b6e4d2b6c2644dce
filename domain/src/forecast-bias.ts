import * as z from 'zod';
import type { ConditionReport } from './condition-report';
import type { ForecastSourceName } from './forecast';

export const USUAL_BIAS_PERIOD_DAYS = 90;
const USUAL_BIAS_MIN_REPORTS = 10;
const USUAL_BIAS_MIN_RIDERS = 3;

/** `differenceKn` is positive where riders report more wind than was forecast. */
export const forecastBiasSchema = z
  .object({ differenceKn: z.int(), reportCount: z.int(), riderCount: z.int() })
  .meta({ id: 'ForecastBias' });
export type ForecastBias = z.infer<typeof forecastBiasSchema>;

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = sorted.slice(
    Math.floor((sorted.length - 1) / 2),
    Math.floor(sorted.length / 2) + 1,
  );
  return middle.reduce((sum, value) => sum + value, 0) / middle.length;
}

/** The median of each rider's median, so that a rider weighs the same however often they report. */
function computeBias(differencesByRider: number[][]): ForecastBias | null {
  if (differencesByRider.length === 0) return null;
  const median = computeMedian(differencesByRider.map(computeMedian));
  const magnitude = Math.round(Math.abs(median));
  return {
    differenceKn: median < 0 && magnitude > 0 ? -magnitude : magnitude,
    reportCount: differencesByRider.flat().length,
    riderCount: differencesByRider.length,
  };
}

export function computeRecentBias(
  reports: ConditionReport[],
  source: ForecastSourceName,
): ForecastBias | null {
  const differencesByRider: Record<string, number[]> = {};
  for (const { author, windKn, forecastKn, forecastSource } of reports) {
    if (windKn === null || forecastKn === null || forecastSource !== source) continue;
    (differencesByRider[author.id] ??= []).push(windKn - forecastKn);
  }
  return computeBias(Object.values(differencesByRider));
}

export function computeUsualBias(differencesByRider: number[][]): ForecastBias | null {
  const bias = computeBias(differencesByRider);
  return bias &&
    bias.reportCount >= USUAL_BIAS_MIN_REPORTS &&
    bias.riderCount >= USUAL_BIAS_MIN_RIDERS
    ? bias
    : null;
}
