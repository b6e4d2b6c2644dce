import { sql } from 'kysely';
import { eb, type Condition } from '../db/sql';
import { isMessageVisible, isSessionUnlocked, isSessionVisible, isSpotVisible } from './entities';
import { canReadThread } from './threads';
import type { Viewer } from './viewer';
import { isAuthorVisible } from './visibility';

/**
 * A notification is visible while everything that it mentions is. The exception is a cancellation
 * without an actor, which must reach attendees although the host's suspension hides the session.
 */
export function isNotificationVisible(viewer: Viewer): Condition {
  return sql`(
    notifications.rider_id = ${viewer.riderId}
    and ${isAuthorVisible(viewer, eb.ref('notifications.actorId'))}
    and case
      when notifications.session_id is not null then exists (
        select from sessions join spots on spots.id = sessions.spot_id
        where sessions.id = notifications.session_id and ${isSpotVisible(viewer)} and case
          when notifications.kind = 'sessionCancelled' and notifications.actor_id is null
          then ${isSessionUnlocked(viewer)}
          else ${isSessionVisible(viewer)}
        end
        offset 0
      )
      when notifications.message_id is not null then exists (
        select from messages
        where messages.id = notifications.message_id and ${isMessageVisible(viewer)}
          and ${canReadThread(viewer, eb.ref('messages.threadId'))}
        offset 0
      )
      when notifications.kind = 'windAlert' then exists (
        select from spot_follows join spots on spots.id = spot_follows.spot_id
        where spots.id = notifications.spot_id and spot_follows.rider_id = ${viewer.riderId}
          and not spot_follows.muted and ${isSpotVisible(viewer)}
        offset 0
      )
      else true
    end
  )`;
}
