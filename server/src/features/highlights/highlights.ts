import { MAX_HIGHLIGHT_COUNT, type Highlight } from '@kitesurf/domain/media';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isHighlightVisible } from '../../access/entities';
import type { Caller } from '../../access/viewer';
import { createOnce } from '../../db/idempotency';
import { collectFirstItems } from '../../db/pagination';
import { acquireLock, eb, pickColumns, ROW_COUNT, type Db } from '../../db/sql';
import { ApiError, requireFound } from '../../platform/api-error';
import { claimMedia } from '../media/claim-media';

export function collectHighlights(caller: Caller, riderId: string): Expression<Highlight[]> {
  const highlights = eb
    .selectFrom('highlights')
    .innerJoin('media', 'media.id', 'highlights.id')
    .select(jsonBuildObject(pickColumns('media', ['id', 'kind'])).as('item'))
    .where('highlights.riderId', '=', riderId)
    .where(isHighlightVisible(caller));
  return collectFirstItems(
    highlights,
    { key: eb.ref('highlights.position'), id: eb.ref('highlights.id'), direction: 'asc' },
    MAX_HIGHLIGHT_COUNT,
  );
}

export function addHighlight(db: Db, caller: Caller, id: string): Promise<void> {
  const { riderId, now } = caller;
  return createOnce(
    db,
    { table: 'highlights', ownerColumn: 'riderId', id, riderId },
    async (transaction) => {
      await acquireLock(transaction, `highlights:${riderId}`);
      // What a moderator hid does not count, since its owner can neither see nor remove it.
      const { count, position } = await transaction
        .selectFrom('highlights')
        .select([ROW_COUNT.as('count'), sql<number>`coalesce(max(position) + 1, 0)`.as('position')])
        .where('riderId', '=', riderId)
        .where('hidden', '=', false)
        .executeTakeFirstOrThrow();
      if (count >= MAX_HIGHLIGHT_COUNT) {
        throw new ApiError('highlight_limit', `The limit is ${MAX_HIGHLIGHT_COUNT} highlights`, {
          limit: MAX_HIGHLIGHT_COUNT,
        });
      }
      await claimMedia(transaction, {
        riderId,
        mediaIds: [id],
        contentType: 'highlight',
        contentId: id,
      });
      await transaction
        .insertInto('highlights')
        .values({ id, riderId, position, createdAt: now })
        .execute();
    },
  );
}

/** Highlights missing from `ids`, such as one just added on another device, move to the end. */
export async function reorderHighlights(db: Db, { riderId }: Caller, ids: string[]): Promise<void> {
  await db
    .updateTable('highlights')
    .set({
      position: sql`coalesce(array_position(${ids}::uuid[], id) - 1, position + ${ids.length})`,
    })
    .where('riderId', '=', riderId)
    .execute();
}

export async function removeHighlight(db: Db, caller: Caller, id: string): Promise<void> {
  const removed = await db
    .deleteFrom('highlights')
    .where('id', '=', id)
    .where('riderId', '=', caller.riderId)
    .where(isHighlightVisible(caller))
    .returning('id')
    .executeTakeFirst();
  requireFound(removed, 'highlight');
}
