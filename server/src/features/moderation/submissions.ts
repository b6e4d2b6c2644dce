import type { Place } from '@kitesurf/domain/place';
import type { Spot } from '@kitesurf/domain/spot';
import { sql } from 'kysely';
import type { Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { PLACE_JSON } from '../places/queries';
import { SPOT_JSON } from '../spots/queries';

export const SUBMISSION_TABLES = {
  spot: 'spots',
  place: 'places',
  correction: 'spotCorrections',
} as const;

interface Editable<Type extends 'spot' | 'place'> {
  item: { spot: Spot; place: Place }[Type];
  createdBy: string | null;
}

/** A spot or place in any state, for moderators only. */
export async function getEditable<Type extends 'spot' | 'place'>(
  db: Db,
  type: Type,
  id: string,
): Promise<Editable<Type>> {
  const { rows } = await sql<Editable<Type>>`
    select ${type === 'spot' ? SPOT_JSON : PLACE_JSON} as item, created_by
    from ${sql.table(SUBMISSION_TABLES[type])} where id = ${id}
  `.execute(db);
  return requireFound(rows[0], type);
}
