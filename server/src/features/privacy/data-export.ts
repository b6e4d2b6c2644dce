import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/sql';
import { getMediaUrl } from '../media/upload';

/** The column that makes a row the rider's own. A test checks this against the foreign keys. */
const EXPORTED_TABLES = {
  riders: 'id',
  logins: 'riderId',
  media: 'ownerId',
  highlights: 'riderId',
  verificationRequests: 'riderId',
  blocks: 'blockerId',
  spots: 'createdBy',
  spotFollows: 'riderId',
  spotCorrections: 'createdBy',
  spotAccounts: 'authorId',
  conditionReports: 'authorId',
  checkIns: 'riderId',
  sessions: 'hostId',
  attendances: 'riderId',
  messages: 'senderId',
  readMarkers: 'riderId',
  notifications: 'riderId',
  places: 'createdBy',
  listings: 'ownerId',
  trips: 'ownerId',
  flags: 'reporterId',
  moderationActions: 'subjectId',
} satisfies { [Table in keyof Tables]?: keyof Tables[Table] };

// Secrets, derived columns and the identity of moderators.
const OMITTED_COLUMNS = new Set([
  'passwordHash',
  'lastUsedTokenHash',
  'searchText',
  'moderatorId',
  'undoneBy',
]);

type ExportedRow = Record<string, unknown>;

export async function exportRiderData(
  context: Context,
  riderId: string,
): Promise<Record<string, ExportedRow[]>> {
  const { db } = context;
  const data: Record<string, ExportedRow[]> = {};
  for (const [table, column] of Object.entries(EXPORTED_TABLES)) {
    const { rows } = await sql<ExportedRow>`
      select * from ${sql.table(table)} where ${sql.ref(column)} = ${riderId}
    `.execute(db);
    data[table] = rows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([name]) => !OMITTED_COLUMNS.has(name))),
    );
  }
  return {
    ...data,
    media: (data.media ?? []).map((media) => ({
      ...media,
      url: getMediaUrl(context, String(media.id)),
    })),
    connections: await db
      .selectFrom('connections')
      .selectAll()
      .where((row) => row.or({ requesterId: riderId, addresseeId: riderId }))
      .execute(),
    threads: await db
      .selectFrom('threads')
      .selectAll()
      .where((row) => row.or({ firstRiderId: riderId, secondRiderId: riderId }))
      .execute(),
    tripItems: await db
      .selectFrom('tripItems')
      .innerJoin('trips', 'trips.id', 'tripId')
      .selectAll('tripItems')
      .where('ownerId', '=', riderId)
      .execute(),
  };
}
