import { sql } from 'kysely';
import { ApiError } from '../platform/api-error';
import { acquireLock, type Db, type Tables } from './sql';

interface Creation<Table extends keyof Tables> {
  table: Table;
  ownerColumn: keyof Tables[Table] & string;
  /** Chosen by the client, and the same on every retry. */
  id: string;
  riderId: string;
}

/** Runs `create` in a transaction, unless the rider has already created the row with this id. */
export async function createOnce<Table extends keyof Tables>(
  db: Db,
  { table, ownerColumn, id, riderId }: Creation<Table>,
  create: (transaction: Db) => Promise<void>,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `create:${id}`);
    const { rows } = await sql<{ ownerId: string | null }>`
      select ${sql.ref(ownerColumn)} as owner_id from ${sql.table(table)} where id = ${id}
    `.execute(transaction);
    const [existing] = rows;
    if (!existing) await create(transaction);
    else if (existing.ownerId !== riderId) {
      throw new ApiError('conflict', `id ${id} is already in use`);
    }
  });
}
