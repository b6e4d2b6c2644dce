import type {
  ContentItem,
  FlagGroup,
  LogEntry,
  PendingVerification,
  Submission,
  Workload,
} from '@kitesurf/domain/moderation';
import type { Page, PageQuery } from '@kitesurf/domain/page';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { selectRiderSummary } from '../../access/rider-summary';
import { fetchPage } from '../../db/pagination';
import { eb, pickColumns, ROW_COUNT, type Db } from '../../db/sql';
import { PLACE_JSON } from '../places/queries';
import { SPOT_JSON } from '../spots/queries';

const PENDING_SUBMISSIONS = sql<{
  type: Submission['targetType'];
  id: string;
  text: string | null;
  createdBy: string | null;
  createdAt: Date;
}>`(
  select 'spot' as type, id, id as spot_id, null as text, created_by, created_at
  from spots where status = 'pending'
  union all
  select 'place', id, null, null, created_by, created_at from places where status = 'pending'
  union all
  select 'correction', id, spot_id, text, created_by, created_at
  from spot_corrections where status = 'pending'
)`.as('pending');

const IS_PENDING_VERIFICATION = sql<boolean>`verification_requests.status = 'pending'
  and exists (select from riders where riders.id = rider_id and riders.status = 'active')`;

function collectMedia(mediaIds: Expression<string[]>): Expression<ContentItem['media']> {
  return sql`array(select json_build_object('id', id, 'kind', kind) from media where id = any(${mediaIds}))`;
}

export function getWorkload(db: Db): Promise<Workload> {
  return db
    .selectFrom(PENDING_SUBMISSIONS)
    .select([
      ROW_COUNT.as('submissionCount'),
      sql<number>`(select count(distinct target_id)::int from flags where status = 'open')`.as(
        'flagCount',
      ),
      sql<number>`(select ${ROW_COUNT} from verification_requests where ${IS_PENDING_VERIFICATION})`.as(
        'verificationCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export function listFlagGroups(db: Db, now: Date, pageQuery: PageQuery): Promise<Page<FlagGroup>> {
  const isOpenSibling = sql`sibling.target_id = flags.target_id
    and sibling.target_type = flags.target_type and sibling.status = 'open'`;
  const group = jsonBuildObject({
    ...pickColumns('flags', ['targetId', 'createdAt']),
    targetType: sql.ref<FlagGroup['targetType']>('flags.targetType'),
    author: selectRiderSummary(eb.ref('flagCopies.authorId'), now),
    text: sql<string>`coalesce(flag_copies.text, '')`,
    media: collectMedia(eb.ref('flagCopies.mediaIds')),
    flags: sql<FlagGroup['flags']>`array(
      select json_build_object(
        'id', sibling.id, 'reason', sibling.reason, 'text', sibling.text,
        'flaggedText', nullif(sibling_copy.text, flag_copies.text)
      )
      from flags as sibling left join flag_copies as sibling_copy on sibling_copy.flag_id = sibling.id
      where ${isOpenSibling} order by sibling.created_at limit 20
    )`,
  });
  const oldestFlags = db
    .selectFrom('flags')
    .leftJoin('flagCopies', 'flagCopies.flagId', 'flags.id')
    .select(group.as('item')).where(sql<boolean>`flags.status = 'open' and not exists (
      select from flags as sibling
      where ${isOpenSibling} and (sibling.created_at, sibling.id) < (flags.created_at, flags.id)
    )`);
  return fetchPage(
    oldestFlags,
    { key: eb.ref('flags.createdAt'), id: eb.ref('flags.id'), direction: 'asc' },
    pageQuery,
  );
}

export function listSubmissions(
  db: Db,
  now: Date,
  pageQuery: PageQuery,
): Promise<Page<Submission>> {
  const submissions = db.selectFrom(PENDING_SUBMISSIONS).select((pending) =>
    jsonBuildObject({
      targetType: pending.ref('pending.type'),
      targetId: pending.ref('pending.id'),
      author: selectRiderSummary(pending.ref('pending.createdBy'), now),
      spot: sql<Submission['spot']>`(select ${SPOT_JSON} from spots where id = pending.spot_id)`,
      place: sql<
        Submission['place']
      >`(select ${PLACE_JSON} from places where id = pending.id and pending.type = 'place')`,
      correctionText: pending.ref('pending.text'),
      createdAt: pending.ref('pending.createdAt'),
    }).as('item'),
  );
  return fetchPage(
    submissions,
    { key: sql.ref('pending.createdAt'), id: sql.ref('pending.id'), direction: 'asc' },
    pageQuery,
  );
}

export function listPendingVerifications(
  db: Db,
  now: Date,
  pageQuery: PageQuery,
): Promise<Page<PendingVerification>> {
  const columns = pickColumns('verificationRequests', ['id', 'selfieId', 'createdAt']);
  const rider = selectRiderSummary(eb.ref('verificationRequests.riderId'), now).$notNull();
  const requests = db
    .selectFrom('verificationRequests')
    .select(jsonBuildObject({ ...columns, rider }).as('item'))
    .where(IS_PENDING_VERIFICATION);
  return fetchPage(
    requests,
    { key: columns.createdAt, id: columns.id, direction: 'asc' },
    pageQuery,
  );
}

/** Spots and places are reviewed before they show, and messages only when they are flagged. */
export function listFeed(db: Db, now: Date, pageQuery: PageQuery): Promise<Page<ContentItem>> {
  const { type, id, authorId, text, mediaIds, updatedAt } = pickColumns('contentItems', [
    'type',
    'id',
    'authorId',
    'text',
    'mediaIds',
    'updatedAt',
  ]);
  const item = jsonBuildObject({
    targetType: type,
    targetId: id,
    author: selectRiderSummary(authorId, now),
    text,
    media: collectMedia(mediaIds),
    createdAt: updatedAt,
  });
  const items = db
    .selectFrom('contentItems')
    .select(item.as('item'))
    .where(sql<boolean>`type not in ('spot', 'place', 'message') and not hidden`);
  return fetchPage(items, { key: updatedAt, id, direction: 'desc' }, pageQuery);
}

export function listLog(db: Db, now: Date, pageQuery: PageQuery): Promise<Page<LogEntry>> {
  const entry = jsonBuildObject({
    ...pickColumns('moderationActions', [
      'id',
      'action',
      'targetType',
      'targetId',
      'reason',
      'createdAt',
    ]),
    isUndone: sql<boolean>`undone_at is not null`,
    moderator: selectRiderSummary(eb.ref('moderationActions.moderatorId'), now),
    subject: selectRiderSummary(eb.ref('moderationActions.subjectId'), now),
    excerpt: sql<string | null>`(
      select left(split_part(text, chr(10), 1), 120) from content_items
      where content_items.id = target_id and type = target_type and type not in ('message', 'rider')
    )`,
  });
  const sequence = eb.ref('moderationActions.sequence');
  return fetchPage(
    db.selectFrom('moderationActions').select(entry.as('item')),
    { key: sequence, id: sequence, direction: 'desc' },
    pageQuery,
  );
}
