import type { Page, PageQuery } from '@kitesurf/domain/page';
import type { LockedSession, SessionQuery, SessionSummary } from '@kitesurf/domain/session';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import {
  isAttendanceVisible,
  isSessionUnlocked,
  isSessionVisible,
  isSessionSpotVisible,
} from '../../access/entities';
import { requireVisible } from '../../access/targets';
import { IS_ATTENDING } from '../../access/threads';
import type { Caller, Viewer } from '../../access/viewer';
import { isNearOrigin, requireOrigin } from '../../db/geo';
import { collectFirstItems, fetchPage, type PageOrder } from '../../db/pagination';
import { eb, pickColumns, ROW_COUNT, type Condition, type Db, type Operand } from '../../db/sql';
import { countUnreadMessages } from '../chat/history';
import { hasEnded, isOpen, pickSessionColumns } from './columns';

export const SOONEST_FIRST: PageOrder = {
  key: eb.ref('sessions.startsAt'),
  id: eb.ref('sessions.id'),
  direction: 'asc',
};

function hasAttendance(viewer: Viewer, condition: Condition): Condition {
  return sql`exists (
    select from attendances
    where session_id = sessions.id and rider_id = ${viewer.riderId} and ${condition}
  )`;
}

function buildSummary(viewer: Viewer): RawBuilder<SessionSummary> {
  return jsonBuildObject({
    ...pickSessionColumns(viewer),
    spot: jsonBuildObject(pickColumns('spots', ['id', 'name', 'timeZone'])),
    goingCount: sql<number>`(
      select ${ROW_COUNT} from attendances
      where session_id = sessions.id and state = 'going' and ${isAttendanceVisible(viewer)}
    )`,
    unreadCount: sql<number>`coalesce((
      select ${countUnreadMessages(viewer, eb.ref('sessions.id'))} from attendances
      where session_id = sessions.id and rider_id = ${viewer.riderId} and ${IS_ATTENDING}
    ), 0)`,
  });
}

export function isUpcomingAtSpot(viewer: Viewer, spotId: Operand<string>): Condition {
  return eb.and([eb('sessions.spotId', '=', spotId), isOpen(viewer.now), isSessionVisible(viewer)]);
}

/** The enclosing query must select the spot. */
export function collectUpcomingSessions(
  viewer: Viewer,
  spotId: Operand<string>,
  limit: number,
): Expression<SessionSummary[]> {
  const sessions = eb.selectFrom('sessions').select(buildSummary(viewer).as('item'));
  return collectFirstItems(sessions.where(isUpcomingAtSpot(viewer, spotId)), SOONEST_FIRST, limit);
}

function fetchSummaries(
  db: Db,
  caller: Caller,
  filter: Condition,
  order: PageOrder,
  pageQuery: PageQuery,
): Promise<Page<SessionSummary>> {
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('spots', 'spots.id', 'sessions.spotId')
    .select(buildSummary(caller).as('item'))
    .where(eb.and([filter, isSessionVisible(caller), isSessionSpotVisible(caller)]));
  return fetchPage(sessions, order, pageQuery);
}

function isInScope(caller: Caller, query: SessionQuery): Condition {
  switch (query.scope) {
    case 'mine':
      return eb.and([hasAttendance(caller, IS_ATTENDING), eb.not(hasEnded(caller.now))]);
    case 'past':
      return eb.and([hasAttendance(caller, IS_ATTENDING), hasEnded(caller.now)]);
    case 'invites':
      return eb.and([hasAttendance(caller, sql`state = 'invited'`), isOpen(caller.now)]);
    case 'nearby':
      return eb.and([isNearOrigin('spots', requireOrigin(query)), isOpen(caller.now)]);
  }
}

export function listSessions(
  db: Db,
  caller: Caller,
  query: SessionQuery,
): Promise<Page<SessionSummary>> {
  const direction = query.scope === 'past' ? 'desc' : 'asc';
  return fetchSummaries(
    db,
    caller,
    isInScope(caller, query),
    { ...SOONEST_FIRST, direction },
    query,
  );
}

export async function listSpotSessions(
  db: Db,
  caller: Caller,
  spotId: string,
  pageQuery: PageQuery,
): Promise<Page<SessionSummary>> {
  await requireVisible(db, caller, 'spot', spotId);
  return fetchSummaries(
    db,
    caller,
    eb.and([eb('sessions.spotId', '=', spotId), isOpen(caller.now)]),
    SOONEST_FIRST,
    pageQuery,
  );
}

/** Ordered by id, because a cursor would reveal any other sort key. */
export function listLockedSessions(
  db: Db,
  caller: Caller,
  pageQuery: PageQuery,
): Promise<Page<LockedSession>> {
  const id = eb.ref('sessions.id');
  const sessions = db
    .selectFrom('sessions')
    .select(
      jsonBuildObject({
        id,
        isHost: sql<boolean>`host_id is not distinct from ${caller.riderId}`,
      }).as('item'),
    )
    .where(
      eb.and([
        eb.not(isSessionUnlocked(caller)),
        isOpen(caller.now),
        hasAttendance(caller, IS_ATTENDING),
      ]),
    );
  return fetchPage(sessions, { key: id, id, direction: 'asc' }, pageQuery);
}
