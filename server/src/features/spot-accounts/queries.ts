import type { Page, PageQuery } from '@kitesurf/domain/page';
import type { SpotAccount } from '@kitesurf/domain/spot-account';
import type { Expression, RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isSpotAccountVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import { requireVisible } from '../../access/targets';
import type { Viewer } from '../../access/viewer';
import { collectFirstItems, fetchPage, type PageOrder } from '../../db/pagination';
import { eb, findItem, pickColumns, type Condition, type Db, type Operand } from '../../db/sql';

const NEWEST_FIRST: PageOrder = {
  key: eb.ref('spotAccounts.createdAt'),
  id: eb.ref('spotAccounts.id'),
  direction: 'desc',
};

function buildAccount(viewer: Viewer): RawBuilder<SpotAccount> {
  return jsonBuildObject({
    ...pickColumns('spotAccounts', ['id', 'text', 'updatedAt']),
    author: selectRiderSummary(eb.ref('spotAccounts.authorId'), viewer.now).$notNull(),
  });
}

function isAboutSpot(viewer: Viewer, spotId: Operand<string>): Condition {
  return eb.and([eb('spotAccounts.spotId', '=', spotId), isSpotAccountVisible(viewer)]);
}

export function collectSpotAccounts(
  viewer: Viewer,
  spotId: Operand<string>,
  limit: number,
): Expression<SpotAccount[]> {
  const accounts = eb.selectFrom('spotAccounts').select(buildAccount(viewer).as('item'));
  return collectFirstItems(accounts.where(isAboutSpot(viewer, spotId)), NEWEST_FIRST, limit);
}

export function selectOwnAccountText(
  viewer: Viewer,
  spotId: Operand<string>,
): Expression<string | null> {
  return findItem(
    eb
      .selectFrom('spotAccounts')
      .select('spotAccounts.text as item')
      .where('spotAccounts.authorId', '=', viewer.riderId)
      .where(isAboutSpot(viewer, spotId)),
  );
}

export async function listSpotAccounts(
  db: Db,
  viewer: Viewer,
  spotId: string,
  pageQuery: PageQuery,
): Promise<Page<SpotAccount>> {
  await requireVisible(db, viewer, 'spot', spotId);
  const accounts = db.selectFrom('spotAccounts').select(buildAccount(viewer).as('item'));
  return fetchPage(accounts.where(isAboutSpot(viewer, spotId)), NEWEST_FIRST, pageQuery);
}
