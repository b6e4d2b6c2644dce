import { meSchema, type Me } from '@kitesurf/domain/rider';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { pickRiderSummaryColumns } from '../../access/rider-summary';
import { referToViewer, type Caller } from '../../access/viewer';
import { eb, pickColumns, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { selectCity } from '../cities/queries';

const STORED_COLUMNS = pickColumns('riders', meSchema.keyof().exclude(['city', 'plus']).options);

export async function getMe(db: Db, { riderId, now }: Caller): Promise<Me> {
  const me = jsonBuildObject({
    ...STORED_COLUMNS,
    ...pickRiderSummaryColumns(now),
    plus: sql<boolean>`${referToViewer('riders', now).hasPlus}`,
    city: selectCity(eb.ref('riders.cityId')),
  });
  const row = await db
    .selectFrom('riders')
    .select(me.as('item'))
    .where('id', '=', riderId)
    .executeTakeFirst();
  return requireFound(row, 'rider').item;
}
