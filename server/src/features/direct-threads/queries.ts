import { directThreadSchema, type DirectThread } from '@kitesurf/domain/chat';
import type { Page, PageQuery } from '@kitesurf/domain/page';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { isListingVisible, isMessageVisible } from '../../access/entities';
import { selectRiderSummary } from '../../access/rider-summary';
import { getPeerId, isDirectThreadVisible } from '../../access/threads';
import { referToViewer, type Caller } from '../../access/viewer';
import { fetchPage } from '../../db/pagination';
import { eb, findItem, pickColumns, type Db } from '../../db/sql';
import { requireFound } from '../../platform/api-error';
import { countUnreadMessages } from '../chat/history';

const LISTING_JSON = jsonBuildObject(
  pickColumns('listings', directThreadSchema.shape.listing.unwrap().keyof().options),
);

function buildThread(caller: Caller): RawBuilder<DirectThread> {
  const peerId = getPeerId(caller);
  const lastMessage = eb
    .selectFrom('messages')
    .select(jsonBuildObject(pickColumns('messages', ['text', 'createdAt'])).as('item'))
    .whereRef('messages.threadId', '=', 'threads.id')
    .where(isMessageVisible(caller))
    .orderBy('messages.sequence', 'desc')
    .limit(sql.lit(1));
  return jsonBuildObject({
    id: eb.ref('threads.id'),
    peer: selectRiderSummary(peerId, caller.now).$notNull(),
    peerHasPlus: sql<boolean>`(select ${referToViewer('riders', caller.now).hasPlus} from riders where id = ${peerId})`,
    listing: findItem(
      eb
        .selectFrom('listings')
        .select(LISTING_JSON.as('item'))
        .whereRef('listings.id', '=', 'threads.listingId')
        .where(isListingVisible(caller)),
    ),
    lastMessage: findItem(lastMessage),
    unreadCount: countUnreadMessages(caller, eb.ref('threads.id')),
  });
}

export function listDirectThreads(
  db: Db,
  caller: Caller,
  pageQuery: PageQuery,
): Promise<Page<DirectThread>> {
  return fetchPage(
    db
      .selectFrom('threads')
      .select(buildThread(caller).as('item'))
      .where(isDirectThreadVisible(caller))
      .where('lastSequence', '>', 0),
    { key: eb.ref('threads.activeAt'), id: eb.ref('threads.id'), direction: 'desc' },
    pageQuery,
  );
}

export async function getDirectThread(
  db: Db,
  caller: Caller,
  threadId: string,
): Promise<DirectThread> {
  const row = await db
    .selectFrom('threads')
    .select(buildThread(caller).as('item'))
    .where('id', '=', threadId)
    .where(isDirectThreadVisible(caller))
    .executeTakeFirst();
  return requireFound(row, 'thread').item;
}
