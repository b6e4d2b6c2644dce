import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { connectDatabase, getConnectionConfig } from '@kitesurf/server/db/database';
import { migrateDatabase } from '@kitesurf/server/db/migrate';
import { databaseSettingsSchema, readSettings } from '@kitesurf/server/settings';
import pg from 'pg';

const ENV_FILE = new URL('../../../.env', import.meta.url);
const UNKNOWN_DATABASE = '3D000';

const devSettingsSchema = databaseSettingsSchema.extend({
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.default(
    'postgres://localhost/kitesurf_dev',
  ),
});

/** From the environment, then `.env`, then the default. */
export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return readSettings(devSettingsSchema).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runStatement<Row extends object>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client(getConnectionConfig(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function runMaintenanceStatement(statement: string): Promise<void> {
  await runStatement(replaceDatabaseName(getDevDatabaseUrl(), 'postgres'), statement);
}

function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : "template0 encoding 'UTF8'";
  return runMaintenanceStatement(
    `create database ${quoteDatabaseName(databaseUrl)} template ${template}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** An empty database, or a copy of `templateUrl`, on the development server. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `kitesurf_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function createMigratedDatabase(): Promise<string> {
  const database = connectDatabase(await createTemporaryDatabase());
  try {
    await migrateDatabase(database).finally(() => database.pool.end());
    return database.databaseUrl;
  } catch (error) {
    await dropDatabase(database.databaseUrl);
    throw error;
  }
}
