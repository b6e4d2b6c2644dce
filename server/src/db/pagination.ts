import type { Page, PageQuery } from '@kitesurf/domain/page';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { collectItems } from './sql';

const JOB_BATCH_SIZE = 1000;

export interface PageOrder {
  key: Expression<unknown>;
  /** Unique within the list, to break ties on `key`. */
  id: Expression<unknown>;
  direction: 'asc' | 'desc';
}

/** Keyset pagination. PostgreSQL rejects a malformed cursor, which the API reports as invalid input. */
export async function fetchPage<Schema, Table extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Table, { item: Item }>,
  { key, id, direction }: PageOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  let remaining = query;
  if (cursor) {
    const [lastId, ...keyWords] = Buffer.from(cursor, 'base64url').toString().split(' ');
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    remaining = query.where(
      sql<boolean>`(${key}, ${id}) ${operator} (${keyWords.join(' ')}, ${lastId})`,
    );
  }
  const rows = await remaining
    .select(sql`concat(${id}, ' ', ${key})`.as('pageCursor'))
    .orderBy(key, direction)
    .orderBy(id, direction)
    // A literal, so that a cached plan is costed for this many rows.
    .limit(sql.lit(limit + 1))
    .$castTo<{ item: Item; pageCursor: string }>()
    .execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: lastRow ? Buffer.from(lastRow.pageCursor).toString('base64url') : null,
  };
}

/** The first items of the same list as an array, for embedding in a larger response. */
export function collectFirstItems<Schema, Table extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Table, { item: Item }>,
  { key, id, direction }: PageOrder,
  limit: number,
): Expression<Item[]> {
  return collectItems(query.orderBy(key, direction).orderBy(id, direction).limit(sql.lit(limit)));
}

/** Every item of `query` in batches, for jobs whose memory must not grow with the table. */
export async function* iterateBatches<Schema, Table extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Table, { item: Item }>,
  order: PageOrder,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, order, { cursor, limit: JOB_BATCH_SIZE });
    if (page.items.length > 0) yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
