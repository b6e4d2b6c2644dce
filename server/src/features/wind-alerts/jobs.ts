import type { WindSeries } from '@kitesurf/domain/forecast';
import { getDayInterval, getLocalTime } from '@kitesurf/domain/local-time';
import type { Spot } from '@kitesurf/domain/spot';
import { decideWindAlert, isAlertTime, type WindAlert } from '@kitesurf/domain/wind-alert';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { iterateBatches, type PageOrder } from '../../db/pagination';
import { eb, pickColumns, type Db } from '../../db/sql';
import type { Job } from '../../job';
import { queueNotifications, type NewNotification } from '../notifications/queue';
import { SPOT_JSON } from '../spots/queries';

const SPOT_ORDER: PageOrder = { key: eb.ref('spots.id'), id: eb.ref('spots.id'), direction: 'asc' };
const FOLLOWER_ORDER: PageOrder = {
  key: eb.ref('spotFollows.riderId'),
  id: eb.ref('spotFollows.riderId'),
  direction: 'asc',
};
const FOLLOWER_JSON = jsonBuildObject(
  pickColumns('riders', ['id', 'sport', 'level', 'freeHours', 'alertsOnlyForWindows']),
);

/** Stale once its hours have passed, or at midnight, when the next day's alert can replace it. */
function getStaleTime(alert: WindAlert, dayEndsAt: Date): Date {
  const lastHourEndMs = Math.max(...alert.intervals.map((interval) => Date.parse(interval.endsAt)));
  return new Date(Math.min(lastHourEndMs, dayEndsAt.getTime()));
}

async function alertFollowers(db: Db, spot: Spot, series: WindSeries, now: Date): Promise<void> {
  const today = getLocalTime(now, spot.timeZone).date;
  const dayEndsAt = getDayInterval(today, spot.timeZone).endsAt;
  const deduplicationKey = `wind:${spot.id}:${today}`;
  const unalertedFollowers = db
    .selectFrom('spotFollows')
    .innerJoin('riders', 'riders.id', 'spotFollows.riderId')
    .select(FOLLOWER_JSON.as('item'))
    .where(sql<boolean>`spot_id = ${spot.id} and not muted and riders.status = 'active' and not exists (
      select from notifications
      where notifications.rider_id = riders.id and deduplication_key = ${deduplicationKey}
      offset 0
    )`);

  // Most followers share their preferences, and so their alert.
  const alertsByPreferences = new Map<string, WindAlert | null>();
  for await (const followers of iterateBatches(unalertedFollowers, FOLLOWER_ORDER)) {
    const notifications = followers.flatMap(({ id, ...rider }): NewNotification[] => {
      const preferences = JSON.stringify(rider);
      if (!alertsByPreferences.has(preferences)) {
        alertsByPreferences.set(
          preferences,
          decideWindAlert({ series, spot, rider, now }, rider.alertsOnlyForWindows),
        );
      }
      const alert = alertsByPreferences.get(preferences);
      if (!alert) return [];
      return [
        {
          riderId: id,
          kind: 'windAlert',
          spotId: spot.id,
          details: alert,
          deduplicationKey,
          staleAt: getStaleTime(alert, dayEndsAt),
        },
      ];
    });
    await queueNotifications(db, now, notifications);
  }
}

export const sendWindAlertsJob: Job = {
  name: 'send-wind-alerts',
  schedule: '0 * * * *',
  async run({ db, clock, forecast }) {
    const followedSpots = db
      .selectFrom('spots')
      .select(SPOT_JSON.as('item'))
      .where('status', '!=', 'hidden')
      .where(
        sql<boolean>`exists (select from spot_follows where spot_id = spots.id and not muted)`,
      );
    for await (const spots of iterateBatches(followedSpots, SPOT_ORDER)) {
      for (const spot of spots) {
        const now = clock.now();
        const series = isAlertTime(now, spot.timeZone) ? await forecast.getWind(spot, now) : null;
        if (series) await alertFollowers(db, spot, series, now);
      }
    }
  },
};
