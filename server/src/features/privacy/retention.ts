import { CHECK_IN_VISIBLE_HOURS } from '@kitesurf/domain/check-in';
import { FLAG_COPY_RETENTION_DAYS } from '@kitesurf/domain/flag';
import { FORECAST_DAY_COUNT } from '@kitesurf/domain/forecast';
import { addDays, addHours } from '@kitesurf/domain/time';
import { sql } from 'kysely';
import { DISPLAYING_CONTENT } from '../../access/media';
import type { Job } from '../../job';
import { REFRESH_TOKEN_LIFETIME_DAYS } from '../auth/logins';

const NOTIFICATION_RETENTION_DAYS = 30;
// A saved draft can refer to an upload, so an unused one is kept for a while.
const UNUSED_MEDIA_RETENTION_DAYS = 7;

const IS_MEDIA_UNUSED = sql<boolean>`
  not exists (${DISPLAYING_CONTENT} offset 0)
  and not exists (select from verification_requests where selfie_id = media.id)
  and media.id not in (select unnest(media_ids) from flag_copies)`;

export const cleanUpJob: Job = {
  name: 'clean-up',
  schedule: '30 6 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const loginCutoff = addDays(now, -REFRESH_TOKEN_LIFETIME_DAYS);
    const expiredFlagIds = db
      .selectFrom('flags')
      .select('id')
      .where('closedAt', '<=', addDays(now, -FLAG_COPY_RETENTION_DAYS));
    const deletions = [
      db.deleteFrom('logins').where('refreshedAt', '<=', loginCutoff),
      db.deleteFrom('refreshTokens').where('createdAt', '<=', loginCutoff),
      db.deleteFrom('passwordResets').where('expiresAt', '<=', now),
      db.deleteFrom('throttles').where('expire', '<=', now.getTime()),
      db.deleteFrom('checkIns').where('checkedInAt', '<=', addHours(now, -CHECK_IN_VISIBLE_HOURS)),
      db
        .deleteFrom('notifications')
        .where('createdAt', '<=', addDays(now, -NOTIFICATION_RETENTION_DAYS)),
      db
        .deleteFrom('notificationDeliveries')
        .using('notifications')
        .whereRef('id', '=', 'notificationId')
        .where('staleAt', '<=', addDays(now, -1)),
      db.deleteFrom('forecastCache').where('refreshAt', '<=', addDays(now, -FORECAST_DAY_COUNT)),
      db.deleteFrom('flagCopies').where('flagId', 'in', expiredFlagIds),
      db
        .deleteFrom('media')
        .where('createdAt', '<=', addDays(now, -UNUSED_MEDIA_RETENTION_DAYS))
        .where(IS_MEDIA_UNUSED),
    ];
    for (const deletion of deletions) await deletion.execute();
  },
};
