import { sql } from 'kysely';
import { eb, type Condition } from '../db/sql';
import {
  isMessageVisible,
  isRiderVisible,
  isSessionSpotVisible,
  isSessionUnlocked,
  isSessionVisible,
  isSpotVisible,
} from './entities';
import { canReadThread } from './threads';
import type { Viewer } from './viewer';
import { isUnblocked } from './visibility';

/**
 * A notification is visible while everything that it mentions is. The exception is a cancellation,
 * which must reach attendees even when a suspension or a hidden spot has hidden the session.
 */
export function isNotificationVisible(viewer: Viewer): Condition {
  return sql`(
    notifications.rider_id = ${viewer.riderId}
    and (notifications.actor_id is null or exists (
      select from riders where id = notifications.actor_id and ${isRiderVisible(viewer)} offset 0
    ))
    and case
      when notifications.session_id is not null then exists (
        select from sessions join spots on spots.id = sessions.spot_id
        where sessions.id = notifications.session_id and case
          when notifications.kind = 'sessionCancelled'
          then ${isSessionUnlocked(viewer)} and ${isUnblocked(viewer, eb.ref('sessions.hostId'))}
          else ${isSessionVisible(viewer)} and ${isSessionSpotVisible(viewer)}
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
