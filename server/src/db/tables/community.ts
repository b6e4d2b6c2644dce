import type { NewListing } from '@kitesurf/domain/listing';
import type { NotificationKind } from '@kitesurf/domain/notification';
import type { Sport } from '@kitesurf/domain/rider';
import type { AttendanceState, SessionStatus } from '@kitesurf/domain/session';
import type { TripFields } from '@kitesurf/domain/trip';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CommunityTables {
  sessions: {
    id: string;
    spotId: string;
    hostId: string | null;
    startsAt: Date;
    sport: Sport;
    note: string;
    exclusive: boolean;
    status: Generated<SessionStatus>;
    windWasInRange: Generated<boolean>;
    hidden: Generated<boolean>;
    updatedAt: Date;
  };
  attendances: {
    sessionId: string;
    riderId: string;
    state: AttendanceState;
    checkedInAt: Date | null;
  };
  listings: NewListing & {
    ownerId: string;
    status: Generated<'active' | 'sold' | 'removed'>;
    hidden: Generated<boolean>;
    createdAt: Date;
    updatedAt: Date;
    searchText: GeneratedAlways<string>;
  };
  trips: TripFields & { id: string; ownerId: string };
  tripItems: {
    tripId: string;
    spotId: string | null;
    placeId: string | null;
    itemId: GeneratedAlways<string>;
  };
  threads: {
    id: Generated<string>;
    sessionId: string | null;
    firstRiderId: string | null;
    secondRiderId: string | null;
    listingId: string | null;
    lastSequence: Generated<number>;
    activeAt: Date;
  };
  messages: {
    id: string;
    threadId: string;
    sequence: number;
    senderId: string | null;
    text: string;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  readMarkers: { threadId: string; riderId: string; sequence: number };
  notifications: {
    id: Generated<string>;
    riderId: string;
    kind: NotificationKind;
    actorId: string | null;
    spotId: string | null;
    sessionId: string | null;
    messageId: string | null;
    details: object | null;
    deduplicationKey: string | null;
    isRead: Generated<boolean>;
    createdAt: Date;
    staleAt: Date;
  };
  pushTokens: { loginId: string; token: string };
  notificationDeliveries: {
    notificationId: string;
    loginId: string;
    channel: 'sync' | 'push' | null;
    ticketId: string | null;
    pushedAt: Date | null;
  };
}
