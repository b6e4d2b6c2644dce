import type { Me } from '@kitesurf/domain/rider';
import { sql } from 'kysely';
import type { BindParameter, SqlTypes } from '../db/prepared-query';
import type { Operand } from '../db/sql';

/** Who is asking, and when by the server's clock. */
export interface ViewerValues {
  riderId: string;
  hasPlus: boolean;
  now: Date;
}

/** The same as bound values, placeholders or columns, so one predicate serves all three. */
export type Viewer = { [Key in keyof ViewerValues]: Operand<ViewerValues[Key]> };

/** The authenticated rider of a request or socket. */
export interface Caller extends ViewerValues, Pick<Me, 'role' | 'status'> {
  loginId: string;
  tokenExpiresAt: Date;
}

export const VIEWER_TYPES: SqlTypes<ViewerValues> = {
  riderId: 'uuid',
  hasPlus: 'boolean',
  now: 'timestamptz',
};

export function bindViewer(bind: BindParameter<ViewerValues>): Viewer {
  return { riderId: bind('riderId'), hasPlus: bind('hasPlus'), now: bind('now') };
}

/** Each row of the riders table that the query joins as `alias`. */
export function referToViewer(alias: string, now: Operand<Date>): Viewer {
  return {
    riderId: sql.ref(`${alias}.id`),
    hasPlus: sql`coalesce(${sql.ref(`${alias}.plusExpiresAt`)} > ${now}, false)`,
    now,
  };
}
