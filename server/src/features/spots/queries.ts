import { spotSchema, type Spot } from '@kitesurf/domain/spot';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotVisible } from '../../access/entities';
import type { Viewer } from '../../access/viewer';
import { pickColumns, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';

export const SPOT_COLUMNS = pickColumns('spots', spotSchema.keyof().options);
export const SPOT_JSON = jsonBuildObject(SPOT_COLUMNS);

export async function getSpot(db: Db, viewer: Viewer, spotId: string): Promise<Spot> {
  const row = await db
    .selectFrom('spots')
    .select(SPOT_JSON.as('item'))
    .where('id', '=', spotId)
    .where(isSpotVisible(viewer))
    .executeTakeFirst();
  return requireFound(row, 'spot').item;
}
