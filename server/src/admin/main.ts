import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Point } from '@kitesurf/domain/geo';
import { addDays } from '@kitesurf/domain/time';
import { Command, InvalidArgumentError } from 'commander';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import type { Db } from '../db/sql';
import { exitWithError, OperatorError } from '../platform/operator-error';
import { databaseSettingsSchema, readSettings } from '../settings';
import { importCsv, type ImportFormat } from './import/import-rows';
import { placeFormat } from './import/place-format';
import { spotFormat } from './import/spot-format';
import { updateRiderByEmail } from './riders';

async function runWithDatabase<Result>(run: (db: Db) => Promise<Result>): Promise<Result> {
  const database = connectDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
  try {
    await migrateDatabase(database);
    return await run(database.db);
  } finally {
    await database.pool.end();
  }
}

function parseDayCount(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) {
    throw new InvalidArgumentError('Use a whole number from 1 to 9999.');
  }
  return Number(text);
}

async function readInputFile(fileName: string): Promise<Buffer> {
  // npm runs scripts from the project's root, and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  return readFile(filePath).catch(() => {
    throw new OperatorError(`Cannot read the file ${filePath}.`);
  });
}

function addImportCommand<Fields extends Point>(
  parent: Command,
  format: ImportFormat<Fields>,
): void {
  const columns = [...new Set(Object.values(format.columnsByField))];
  parent
    .command(`${format.table} <file>`)
    .description(`add or update ${format.table} from a CSV file, all or nothing`)
    .option('--dry-run', 'check the file and change nothing')
    .addHelpText(
      'after',
      `\nColumns: ${columns.join(', ')}\nRequired: ${format.requiredColumns.join(', ')}`,
    )
    .action(async (fileName: string, { dryRun }: { dryRun?: boolean }) => {
      const bytes = await readInputFile(fileName);
      const onProgress = (savedCount: number, totalCount: number): void =>
        console.error(`${savedCount} of ${totalCount} rows`);
      const { addedCount, updatedCount } = await runWithDatabase((db) =>
        importCsv(db, format, bytes, { now: new Date(), isDryRun: dryRun, onProgress }),
      );
      console.log(
        dryRun
          ? `Dry run: would add ${addedCount} and update ${updatedCount} ${format.table}.`
          : `Added ${addedCount} and updated ${updatedCount} ${format.table}.`,
      );
    });
}

const program = new Command('npm run admin --')
  .description('Operator commands. They need only DATABASE_URL.')
  .showHelpAfterError();

const moderator = program.command('moderator').description('appoint or remove a moderator');
moderator
  .command('appoint <email>')
  .description('make a rider a moderator')
  .action(async (email: string) => {
    await runWithDatabase((db) => updateRiderByEmail(db, email, { role: 'moderator' }));
    console.log(`${email} is a moderator.`);
  });
moderator
  .command('remove <email>')
  .description('make a moderator an ordinary rider')
  .action(async (email: string) => {
    await runWithDatabase((db) => updateRiderByEmail(db, email, { role: 'rider' }));
    console.log(`${email} is not a moderator.`);
  });

const plus = program.command('plus').description('grant or end Plus');
plus
  .command('grant <email>')
  .description('give a rider Plus')
  .option('--days <count>', 'days from now until it expires', parseDayCount, 30)
  .action(async (email: string, { days }: { days: number }) => {
    const plusExpiresAt = addDays(new Date(), days);
    await runWithDatabase((db) => updateRiderByEmail(db, email, { plusExpiresAt }));
    console.log(`${email} has Plus until ${plusExpiresAt.toISOString()}.`);
  });
plus
  .command('end <email>')
  .description("end a rider's Plus now")
  .action(async (email: string) => {
    await runWithDatabase((db) => updateRiderByEmail(db, email, { plusExpiresAt: new Date() }));
    console.log(`${email} does not have Plus.`);
  });

const importCommand = program.command('import').description('import spots or places from CSV');
addImportCommand(importCommand, spotFormat);
addImportCommand(importCommand, placeFormat);

await program.parseAsync().catch(exitWithError);
