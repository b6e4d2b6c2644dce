import type { ContentType } from '@kitesurf/domain/flag';
import { sql } from 'kysely';
import { eb, type Condition, type Db } from '../db/sql';
import { requireFound } from '../platform/api-error';
import {
  CONTENT_TABLES,
  isConditionReportVisible,
  isHighlightVisible,
  isListingVisible,
  isMessageVisible,
  isPlaceVisible,
  isRiderVisible,
  isSessionVisible,
  isSpotAccountVisible,
  isSpotVisible,
} from './entities';
import { canReadThread } from './threads';
import type { Viewer } from './viewer';

const VISIBILITY_CONDITIONS: Record<ContentType, (viewer: Viewer) => Condition> = {
  rider: isRiderVisible,
  highlight: isHighlightVisible,
  session: isSessionVisible,
  message: (viewer) =>
    eb.and([isMessageVisible(viewer), canReadThread(viewer, eb.ref('messages.threadId'))]),
  conditionReport: isConditionReportVisible,
  spotAccount: isSpotAccountVisible,
  listing: isListingVisible,
  place: isPlaceVisible,
  spot: isSpotVisible,
};

/** Guards the target of a write or the parent of a list. Throws `not_found` if it is invisible. */
export async function requireVisible(
  db: Db,
  viewer: Viewer,
  type: ContentType,
  id: string,
): Promise<void> {
  const table = sql.table(CONTENT_TABLES[type]);
  const { rows } = await sql`
    select 1 from ${table} where ${table}.id = ${id} and ${VISIBILITY_CONDITIONS[type](viewer)}
  `.execute(db);
  requireFound(rows[0], type);
}
