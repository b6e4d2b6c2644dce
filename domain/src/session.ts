import * as z from 'zod';
import { originQuerySchema } from './city';
import { createTextSchema, idSchema } from './fields';
import { pageQuerySchema } from './page';
import { riderSummarySchema, sportSchema } from './rider';
import { spotSchema } from './spot';
import { windSeriesSchema } from './forecast';
import { addDays, addMinutes, MINUTE_MS, timestampSchema } from './time';

export const MAX_SESSION_LEAD_DAYS = 60;
export const MAX_INVITEES_PER_REQUEST = 50;
export const SESSION_OPEN_HOURS = 6;

const attendanceStateSchema = z.enum(['invited', 'going', 'maybe', 'declined']);
export type AttendanceState = z.infer<typeof attendanceStateSchema>;

/** The states that make a rider a member of the session's chat. */
export const ATTENDING_STATES: readonly AttendanceState[] = ['going', 'maybe'];

const sessionStatusSchema = z.enum(['scheduled', 'cancelled', 'done']);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

export const sessionFieldsSchema = z.object({
  startsAt: timestampSchema,
  sport: sportSchema,
  note: createTextSchema(0, 500),
});
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const invitesSchema = z.object({
  inviteeIds: z.array(idSchema).max(MAX_INVITEES_PER_REQUEST),
});

export const newSessionSchema = sessionFieldsSchema.extend({
  id: idSchema,
  spotId: idSchema,
  exclusive: z.boolean(),
  ...invitesSchema.shape,
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const attendanceUpdateSchema = z.object({
  state: attendanceStateSchema.exclude(['invited']),
});

const sessionBaseSchema = sessionFieldsSchema.extend({
  id: idSchema,
  exclusive: z.boolean(),
  status: sessionStatusSchema,
  host: riderSummarySchema.nullable(),
  ownState: attendanceStateSchema.nullable(),
});

export const sessionSummarySchema = sessionBaseSchema
  .extend({
    spot: spotSchema.pick({ id: true, name: true, timeZone: true }),
    goingCount: z.int(),
    unreadCount: z.int(),
  })
  .meta({ id: 'SessionSummary' });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const attendeeSchema = z
  .object({ rider: riderSummarySchema, state: attendanceStateSchema, isCheckedIn: z.boolean() })
  .meta({ id: 'Attendee' });

export const sessionSchema = sessionBaseSchema
  .extend({
    spot: spotSchema,
    attendees: z.array(attendeeSchema),
    wind: windSeriesSchema.nullable(),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

/** An exclusive session that a rider joined before their Plus ended. */
export const lockedSessionSchema = z
  .object({ id: idSchema, isHost: z.boolean() })
  .meta({ id: 'LockedSession' });
export type LockedSession = z.infer<typeof lockedSessionSchema>;

export const sessionQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...originQuerySchema.shape,
  scope: z.enum(['mine', 'invites', 'nearby', 'past']).default('mine'),
});
export type SessionQuery = z.infer<typeof sessionQuerySchema>;

export type StartVerdict = { ok: true } | { ok: false; reason: 'start_in_past' | 'start_too_far' };

export function checkSessionStart(startsAt: Date, now: Date): StartVerdict {
  if (startsAt <= now) return { ok: false, reason: 'start_in_past' };
  if (startsAt > addDays(now, MAX_SESSION_LEAD_DAYS)) return { ok: false, reason: 'start_too_far' };
  return { ok: true };
}

/** `preferredStart`, or the first half hour that leaves time to fill in the form. */
export function suggestSessionStart(preferredStart: Date, now: Date): Date {
  const halfHourMs = 30 * MINUTE_MS;
  const earliestMs = Math.ceil(addMinutes(now, 10).getTime() / halfHourMs) * halfHourMs;
  return new Date(Math.max(preferredStart.getTime(), earliestMs));
}
