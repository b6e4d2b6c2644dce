import { isInRange } from '@kitesurf/domain/cautions';
import { getForecastHour } from '@kitesurf/domain/forecast';
import type { SessionFields } from '@kitesurf/domain/session';
import type { Spot } from '@kitesurf/domain/spot';
import { addHours } from '@kitesurf/domain/time';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { IS_ATTENDING } from '../../access/threads';
import type { Context } from '../../context';
import { iterateBatches } from '../../db/pagination';
import { pickColumns } from '../../db/sql';
import type { Job } from '../../job';
import { queueNotifications, type NewNotification } from '../notifications/queue';
import { SPOT_JSON } from '../spots/queries';
import { hasEnded } from './columns';
import { SOONEST_FIRST } from './lists';

const REMINDER_LEAD_HOURS = 2;
const WIND_WATCH_HOURS = 24;

interface ImminentSession extends Omit<SessionFields, 'note'> {
  id: string;
  windWasInRange: boolean;
  spot: Spot;
  attendeeIds: string[];
}

/** Each attendee gets one notice of a kind for a given start time. */
function notifyAttendees(
  { db, clock }: Context,
  session: ImminentSession,
  notice: Pick<NewNotification, 'kind' | 'details'>,
): Promise<void> {
  const staleAt = new Date(session.startsAt);
  const deduplicationKey = `${notice.kind}:${session.id}:${staleAt.getTime()}`;
  return queueNotifications(
    db,
    clock.now(),
    session.attendeeIds.map((riderId) => ({
      ...notice,
      riderId,
      sessionId: session.id,
      deduplicationKey,
      staleAt,
    })),
  );
}

async function checkSessionWind(context: Context, session: ImminentSession): Promise<void> {
  const series = await context.forecast.getWind(session.spot, context.clock.now());
  if (!series) return;
  const { speedKn } = getForecastHour(series, new Date(session.startsAt));
  if (speedKn === null) return;
  const isWindInRange = isInRange(speedKn, session.spot.idealWind[session.sport]);
  if (isWindInRange && !session.windWasInRange) {
    await context.db
      .updateTable('sessions')
      .set({ windWasInRange: true })
      .where('id', '=', session.id)
      .execute();
  } else if (!isWindInRange && session.windWasInRange) {
    await notifyAttendees(context, session, {
      kind: 'sessionWindChanged',
      details: { speedKn, source: series.source },
    });
  }
}

export const watchSessionsJob: Job = {
  name: 'watch-sessions',
  schedule: '*/5 * * * *',
  async run(context) {
    const now = context.clock.now();
    const item = jsonBuildObject({
      ...pickColumns('sessions', ['id', 'startsAt', 'sport', 'windWasInRange']),
      spot: SPOT_JSON,
      attendeeIds: sql<
        string[]
      >`array(select rider_id from attendances where session_id = sessions.id and ${IS_ATTENDING})`,
    });
    const imminentSessions = context.db
      .selectFrom('sessions')
      .innerJoin('spots', 'spots.id', 'sessions.spotId')
      .select(item.as('item'))
      .where('sessions.status', '=', sql.lit('scheduled'))
      .where('startsAt', '>', now)
      .where('startsAt', '<=', addHours(now, WIND_WATCH_HOURS));
    for await (const sessions of iterateBatches(imminentSessions, SOONEST_FIRST)) {
      for (const session of sessions) {
        if (new Date(session.startsAt) <= addHours(now, REMINDER_LEAD_HOURS)) {
          await notifyAttendees(context, session, { kind: 'sessionReminder' });
        }
        await checkSessionWind(context, session);
      }
    }
  },
};

export const finishSessionsJob: Job = {
  name: 'finish-sessions',
  schedule: '*/5 * * * *',
  async run({ db, clock }) {
    await db
      .updateTable('sessions')
      .set({ status: 'done' })
      .where('status', '=', sql.lit('scheduled'))
      .where(hasEnded(clock.now()))
      .execute();
  },
};
