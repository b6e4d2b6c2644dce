import type { DecisionNotice } from '@kitesurf/domain/moderation';
import type { NotificationKind } from '@kitesurf/domain/notification';
import { addDays, MINUTE_MS } from '@kitesurf/domain/time';
import type { WindAlert } from '@kitesurf/domain/wind-alert';
import { sql } from 'kysely';
import type { Db } from '../../db/sql';
import { sendPushesJob } from './push-jobs';
import type { WindChange } from './render';

const DEFAULT_FRESH_DAYS = 7;
const MODERATOR_NOTICE_INTERVAL_MS = 15 * MINUTE_MS;

export interface NewNotification {
  riderId: string;
  kind: NotificationKind;
  actorId?: string;
  spotId?: string;
  sessionId?: string;
  messageId?: string;
  details?: WindAlert | WindChange | DecisionNotice;
  /** A rider gets one notification per key, however many instances queue it. */
  deduplicationKey?: string;
  /** From then on it stays in the inbox but is not delivered. */
  staleAt?: Date;
}

/** Adds notifications to their riders' inboxes, and queues each for every device with a token. */
export async function queueNotifications(
  db: Db,
  now: Date,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await sql`
    with inserted as (
      insert into notifications (
        rider_id, kind, actor_id, spot_id, session_id, message_id, details,
        deduplication_key, stale_at, created_at
      )
      select "riderId", kind, "actorId", "spotId", "sessionId", "messageId", details,
        "deduplicationKey", coalesce("staleAt", ${addDays(now, DEFAULT_FRESH_DAYS)}), ${now}
      from json_to_recordset(${JSON.stringify(notifications)}) as incoming (
        "riderId" uuid, kind text, "actorId" uuid, "spotId" uuid, "sessionId" uuid,
        "messageId" uuid, details jsonb, "deduplicationKey" text, "staleAt" timestamptz
      )
      order by "riderId", "deduplicationKey"
      on conflict (rider_id, deduplication_key) do nothing
      returning id, rider_id
    ), queued as (
      insert into notification_deliveries (notification_id, login_id, channel)
      select inserted.id, logins.id, case when token not like 'Expo%PushToken[%]' then 'sync' end
      from inserted
      join logins on logins.rider_id = inserted.rider_id
      join push_tokens on push_tokens.login_id = logins.id
      returning channel
    )
    select
      (select count(pg_notify('rider_notified', rider_id::text)) from inserted),
      case when exists (select from queued where channel is null)
        then ${sendPushesJob.buildEnqueueCall({}, 0)}
      end
  `.execute(db);
}

/** At most one notice per interval, so a burst of work is not a burst of alerts. */
export async function notifyModerators(db: Db, now: Date): Promise<void> {
  const moderators = await db
    .selectFrom('riders')
    .select('id')
    .where('role', '=', sql.lit('moderator'))
    .execute();
  const deduplicationKey = `moderation:${Math.floor(now.getTime() / MODERATOR_NOTICE_INTERVAL_MS)}`;
  await queueNotifications(
    db,
    now,
    moderators.map(({ id }) => ({ riderId: id, kind: 'moderationWork', deduplicationKey })),
  );
}
