import { readFile } from 'node:fs/promises';
import { importCsv } from '@kitesurf/server/admin/import/import-rows';
import { placeFormat } from '@kitesurf/server/admin/import/place-format';
import { spotFormat } from '@kitesurf/server/admin/import/spot-format';
import type { Db } from '@kitesurf/server/db/sql';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);

export async function importDemoCatalogue(db: Db, now: Date): Promise<void> {
  await importCsv(db, spotFormat, await readFile(new URL('spots.csv', DATA_DIRECTORY)), { now });
  await importCsv(db, placeFormat, await readFile(new URL('places.csv', DATA_DIRECTORY)), { now });
}
