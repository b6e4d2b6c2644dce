import { CHECK_IN_VISIBLE_HOURS } from '@kitesurf/domain/check-in';
import type { ContentType } from '@kitesurf/domain/flag';
import { sql } from 'kysely';
import { eb, subtractHours, type Condition } from '../db/sql';
import type { Viewer } from './viewer';
import { isAuthorVisible, isVisible } from './visibility';

// One condition per entity, on the row of that entity's table in the enclosing query.

export const CONTENT_TABLES = {
  rider: 'riders',
  highlight: 'highlights',
  session: 'sessions',
  message: 'messages',
  conditionReport: 'conditionReports',
  spotAccount: 'spotAccounts',
  listing: 'listings',
  place: 'places',
  spot: 'spots',
} as const satisfies Record<ContentType, string>;

function isPostVisible(viewer: Viewer, type: ContentType, authorColumn: string): Condition {
  const table = CONTENT_TABLES[type];
  return isVisible(viewer, {
    type,
    id: sql.ref(`${table}.id`),
    authorId: sql.ref(`${table}.${authorColumn}`),
    isHidden: sql.ref(`${table}.hidden`),
  });
}

function isSubmissionVisible(viewer: Viewer, type: 'spot' | 'place'): Condition {
  const table = sql.table(CONTENT_TABLES[type]);
  return isVisible(viewer, {
    type,
    id: sql`${table}.id`,
    authorId: null,
    isHidden: sql`${table}.status = 'hidden'
      or (${table}.status = 'pending' and ${table}.created_by is distinct from ${viewer.riderId})`,
  });
}

export function isSpotVisible(viewer: Viewer): Condition {
  return isSubmissionVisible(viewer, 'spot');
}

export function isPlaceVisible(viewer: Viewer): Condition {
  return isSubmissionVisible(viewer, 'place');
}

export function isRiderVisible(viewer: Viewer): Condition {
  const id = eb.ref('riders.id');
  return isVisible(viewer, { type: 'rider', id, authorId: id, isHidden: sql.lit(false) });
}

export function isHighlightVisible(viewer: Viewer): Condition {
  return isPostVisible(viewer, 'highlight', 'riderId');
}

export function isConditionReportVisible(viewer: Viewer): Condition {
  return isPostVisible(viewer, 'conditionReport', 'authorId');
}

export function isSpotAccountVisible(viewer: Viewer): Condition {
  return isPostVisible(viewer, 'spotAccount', 'authorId');
}

/** Does not check the thread: see `canReadThread`. */
export function isMessageVisible(viewer: Viewer): Condition {
  return isPostVisible(viewer, 'message', 'senderId');
}

export function isListingVisible(viewer: Viewer): Condition {
  return sql`(listings.status <> 'removed' and ${isPostVisible(viewer, 'listing', 'ownerId')})`;
}

export function isSessionUnlocked(viewer: Viewer): Condition {
  return sql`(not sessions.exclusive or ${viewer.hasPlus})`;
}

export function isSessionVisible(viewer: Viewer): Condition {
  return eb.and([isSessionUnlocked(viewer), isPostVisible(viewer, 'session', 'hostId')]);
}

/** Flagging a spot does not cost a rider the sessions that they already have there. */
export function isSessionSpotVisible(viewer: Viewer): Condition {
  return sql`(${isSpotVisible(viewer)} or (spots.status = 'approved' and exists (
    select from attendances where session_id = sessions.id and rider_id = ${viewer.riderId}
  )))`;
}

export function isAttendanceVisible(viewer: Viewer): Condition {
  return isAuthorVisible(viewer, eb.ref('attendances.riderId'));
}

export function isCheckInVisible(viewer: Viewer): Condition {
  return eb.and([
    eb('checkIns.checkedInAt', '>', subtractHours(viewer.now, CHECK_IN_VISIBLE_HOURS)),
    isAuthorVisible(viewer, eb.ref('checkIns.riderId')),
  ]);
}
