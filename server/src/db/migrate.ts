import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { loadReferenceData } from './reference-data';

const MIGRATION_DIRECTORY = new URL('./migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = { '010-reference-data': { up: loadReferenceData } };
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[fileName] = {
      async up(db) {
        await sql.raw(await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Brings the schema and reference data up to date. Safe to run from several instances at once. */
export async function migrateDatabase({ db, pool }: Database): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
