import * as z from 'zod';
import { createTextSchema, idSchema } from './fields';
import { forecastSourceNameSchema } from './forecast';
import { riderSummarySchema } from './rider';
import { addHours, addMinutes, MINUTE_MS, timestampSchema } from './time';

export const CONDITION_REPORT_VISIBLE_HOURS = 6;
const CONDITION_REPORT_INTERVAL_MINUTES = 30;

export const WATER_STATES = ['flat', 'chop', 'waves'] as const;
export const CROWD_LEVELS = ['empty', 'some', 'busy'] as const;

export const newConditionReportSchema = z.object({
  id: idSchema,
  windKn: z.int().min(0).max(80).nullable(),
  water: z.enum(WATER_STATES),
  crowd: z.enum(CROWD_LEVELS),
  note: createTextSchema(0, 280),
});
export type NewConditionReport = z.infer<typeof newConditionReportSchema>;

export const conditionReportSchema = newConditionReportSchema
  .extend({
    author: riderSummarySchema,
    forecastKn: z.int().nullable(),
    forecastSource: forecastSourceNameSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ConditionReport' });
export type ConditionReport = z.infer<typeof conditionReportSchema>;

/** Minutes until the rider may report on the same spot again; 0 if they already may. */
export function getReportWaitMinutes(lastReportedAt: Date, now: Date): number {
  const allowedAt = addMinutes(lastReportedAt, CONDITION_REPORT_INTERVAL_MINUTES);
  return Math.max(0, Math.ceil((allowedAt.getTime() - now.getTime()) / MINUTE_MS));
}

export function isReportRecent({ createdAt }: ConditionReport, now: Date): boolean {
  return addHours(new Date(createdAt), CONDITION_REPORT_VISIBLE_HOURS) > now;
}
