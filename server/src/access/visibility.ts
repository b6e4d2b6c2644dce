import { OPEN_FLAGS_TO_HIDE, type ContentType } from '@kitesurf/domain/flag';
import { sql, type Expression } from 'kysely';
import { eb, type Condition, type Operand } from '../db/sql';
import type { Viewer } from './viewer';

type RiderId = Operand<string | null>;

/** Flags from other riders never hide these. */
export const FLAG_EXEMPT_TYPES: readonly ContentType[] = ['rider', 'spot'];
/** These stay, without a name, after their author deletes the account. */
const ANONYMIZED_TYPES: readonly ContentType[] = ['session', 'message'];

/** Reads the viewer's blocks once, not per row. IS NOT TRUE keeps rows whose author is null. */
export function isUnblocked(viewer: Viewer, authorId: RiderId): Condition {
  return sql`(${authorId} = any(array(
    select blocked_id from blocks where blocker_id = ${viewer.riderId}
    union all select blocker_id from blocks where blocked_id = ${viewer.riderId}
  )) is not true)`;
}

export function isAuthorVisible(
  viewer: Viewer,
  authorId: RiderId,
  allowsDeleted = false,
): Condition {
  const isExcluded = allowsDeleted
    ? sql`author.status = 'suspended'`
    : sql`author.status <> 'active'`;
  return sql`(
    ${isUnblocked(viewer, authorId)}
    and not exists (select from riders as author where author.id = ${authorId} and ${isExcluded})
  )`;
}

/** A flag by `reporterId` suffices, whatever its status. */
export function isFlagged(
  type: Expression<unknown>,
  id: Expression<string>,
  reporterId: RiderId,
  countsOpenFlags: boolean,
): Condition {
  const flags = sql`select from flags where flags.target_id = ${id} and flags.target_type = ${type}`;
  if (!countsOpenFlags) return sql`exists (${flags} and flags.reporter_id = ${reporterId})`;
  return sql`exists (
    ${flags}
    having bool_or(flags.reporter_id = ${reporterId})
      or count(*) filter (where flags.status = 'open') >= ${sql.lit(OPEN_FLAGS_TO_HIDE)}
  )`;
}

interface Content {
  type: ContentType;
  id: Expression<string>;
  /** Null for content that belongs to everyone. */
  authorId: Expression<string | null> | null;
  isHidden: Condition;
}

/** The one visibility rule: not hidden, not flagged, and its author neither blocked nor suspended. */
export function isVisible(viewer: Viewer, { type, id, authorId, isHidden }: Content): Condition {
  return eb.and([
    sql<boolean>`not (${isHidden})`,
    eb.not(isFlagged(sql.lit(type), id, viewer.riderId, !FLAG_EXEMPT_TYPES.includes(type))),
    ...(authorId ? [isAuthorVisible(viewer, authorId, ANONYMIZED_TYPES.includes(type))] : []),
  ]);
}
