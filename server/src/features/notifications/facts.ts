import type { Notification } from '@kitesurf/domain/notification';
import type { Language } from '@kitesurf/domain/rider';
import { sql } from 'kysely';

/** What a notification's text is made from. A text field that its kind does not use is empty. */
export interface NotificationFacts extends Pick<
  Notification,
  'id' | 'kind' | 'isRead' | 'createdAt'
> {
  language: Language;
  details: unknown;
  actorId: string;
  actorName: string;
  spotId: string;
  spotName: string;
  timeZone: string;
  sessionId: string;
  sessionStartsAt: string;
  threadId: string;
  messageText: string;
  isDirectMessage: boolean;
}

/** The current facts of the `notifications` row in the enclosing query. */
export const NOTIFICATION_FACTS = sql<NotificationFacts>`(
  select json_build_object(
    'id', notifications.id,
    'kind', notifications.kind,
    'isRead', notifications.is_read,
    'createdAt', notifications.created_at,
    'details', notifications.details,
    'language', reader.language,
    'actorId', concat(actor.id),
    'actorName', concat(actor.name),
    'spotId', concat(spots.id),
    'spotName', concat(case when spots.status <> 'hidden' then spots.name end),
    'timeZone', concat(spots.time_zone),
    'sessionId', concat(sessions.id),
    'sessionStartsAt', coalesce(to_json(sessions.starts_at), '""'),
    'threadId', concat(threads.id),
    'messageText', concat(messages.text),
    'isDirectMessage', threads.first_rider_id is not null
  )
  from riders as reader
  left join riders as actor on actor.id = notifications.actor_id
  left join sessions on sessions.id = notifications.session_id
  left join spots on spots.id = coalesce(notifications.spot_id, sessions.spot_id)
  left join messages on messages.id = notifications.message_id
  left join threads on threads.id = messages.thread_id
  where reader.id = notifications.rider_id
)`;
