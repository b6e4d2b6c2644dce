import type { Page, PageQuery } from '@kitesurf/domain/page';
import type { FollowedSpot } from '@kitesurf/domain/spot';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotVisible } from '../../access/entities';
import { requireVisible } from '../../access/targets';
import type { Caller } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { eb, type Db } from '../../db/sql';
import { selectCityName } from '../cities/queries';
import { SPOT_COLUMNS } from './queries';

export async function followSpot(
  db: Db,
  caller: Caller,
  spotId: string,
  muted: boolean,
): Promise<void> {
  await requireVisible(db, caller, 'spot', spotId);
  await db
    .insertInto('spotFollows')
    .values({ spotId, riderId: caller.riderId, muted })
    .onConflict((conflict) => conflict.columns(['spotId', 'riderId']).doUpdateSet({ muted }))
    .execute();
}

export async function unfollowSpot(db: Db, caller: Caller, spotId: string): Promise<void> {
  await db
    .deleteFrom('spotFollows')
    .where('spotId', '=', spotId)
    .where('riderId', '=', caller.riderId)
    .execute();
}

export function listFollowedSpots(
  db: Db,
  caller: Caller,
  pageQuery: PageQuery,
): Promise<Page<FollowedSpot>> {
  const item = jsonBuildObject({
    ...SPOT_COLUMNS,
    cityName: selectCityName(eb.ref('spots.cityId')).$notNull(),
    muted: eb.ref('spotFollows.muted'),
  });
  return fetchPage(
    db
      .selectFrom('spotFollows')
      .innerJoin('spots', 'spots.id', 'spotFollows.spotId')
      .select(item.as('item'))
      .where('riderId', '=', caller.riderId)
      .where(isSpotVisible(caller)),
    { key: eb.ref('spots.searchText'), id: eb.ref('spots.id'), direction: 'asc' },
    pageQuery,
  );
}
