import { randomUUID } from 'node:crypto';
import { createTextSchema } from '@kitesurf/domain/fields';
import { pointSchema, type Point } from '@kitesurf/domain/geo';
import { sql, type Expression } from 'kysely';
import type * as z from 'zod';
import { isWithinRadius } from '../../db/geo';
import { acquireLock, type Db } from '../../db/sql';
import { OperatorError } from '../../platform/operator-error';
import { readName, readNumber } from './cells';
import { readCsv, type CsvRow } from './read-csv';

const ROWS_PER_STATEMENT = 500;

export interface ImportFormat<Fields> {
  table: 'spots' | 'places';
  schema: z.ZodType<Fields>;
  storedJson: Expression<Fields & { id: string }>;
  /** A row updates the stored one that has its name and lies within this distance. */
  matchRadiusKm: number;
  /** A column that must also be equal for two rows to be the same. */
  qualifierColumn?: string;
  requiredColumns: string[];
  /** Keyed by the field's path in `schema`. */
  columnsByField: Record<string, string>;
  readFields(cells: CsvRow['cells'], stored: Fields | undefined): unknown;
  deriveColumns(point: Point): object;
}

interface ImportOptions {
  now: Date;
  isDryRun?: boolean;
  onProgress?: (savedCount: number, totalCount: number) => void;
}

interface RowMatch<Fields> {
  rowNumber: number;
  stored: (Fields & { id: string }) | null;
  /** An earlier row of the file with the same name at the same location. */
  repeatedRowNumber: number | null;
}

const identitySchema = pointSchema.extend({ name: createTextSchema(1, 200) });

async function matchRows<Fields>(
  db: Db,
  format: ImportFormat<Fields>,
  csvRows: CsvRow[],
): Promise<Map<number, RowMatch<Fields>>> {
  const { qualifierColumn } = format;
  const identities = csvRows.flatMap(({ rowNumber, cells }) => {
    const { data } = identitySchema.safeParse({
      name: readName(cells.name),
      lat: readNumber(cells.lat),
      lng: readNumber(cells.lng),
    });
    return data
      ? [
          {
            ...data,
            number: rowNumber,
            qualifier: qualifierColumn
              ? cells[qualifierColumn]?.toLowerCase().replace(/\W/g, '')
              : '',
          },
        ]
      : [];
  });
  const { rows } = await sql<RowMatch<Fields>>`
    with incoming as materialized (
      select number, qualifier, fold_text(name) as folded_name, compute_position(lat, lng) as point
      from json_to_recordset(${JSON.stringify(identities)})
        as (number int, qualifier text, name text, lat float8, lng float8)
    ), repeats as (
      select later.number, min(earlier.number) as repeated_row_number
      from incoming as later join incoming as earlier using (folded_name, qualifier)
      where earlier.number < later.number
        and measure_distance_km(earlier.point, later.point) <= ${format.matchRadiusKm}
      group by later.number
    )
    select number as row_number, repeated_row_number, (
      select ${format.storedJson} from ${sql.table(format.table)}
      where ${isWithinRadius(sql`position`, sql`incoming.point`, format.matchRadiusKm)}
        and fold_text(name) = folded_name and status <> 'pending'
        and ${qualifierColumn ? sql.ref(qualifierColumn) : sql.lit('')} = qualifier
      order by measure_distance_km(position, incoming.point) limit 1
    ) as stored
    from incoming left join repeats using (number)
  `.execute(db);
  return new Map(rows.map((row) => [row.rowNumber, row]));
}

function describeIssue(
  { columnsByField }: ImportFormat<unknown>,
  row: CsvRow,
  issue: z.core.$ZodIssue,
): string {
  const field = issue.path.filter((key) => typeof key === 'string').join('.');
  const column = columnsByField[field] ?? field;
  const cell = row.cells[column];
  const problem =
    issue.code === 'invalid_type' && issue.expected === 'number' ? 'Not a number' : issue.message;
  return `Row ${row.rowNumber}, column ${column}: ${cell ? `${problem} (${JSON.stringify(cell)})` : 'A value is required'}`;
}

/** Throws an error that lists every problem in the file. */
function validateRows<Fields>(
  format: ImportFormat<Fields>,
  csvRows: CsvRow[],
  matches: Map<number, RowMatch<Fields>>,
): (Fields & { id: string })[] {
  const problems = new Set<string>();
  const rowNumbersById = new Map<string, number>();
  const records = csvRows.flatMap((row) => {
    const match = matches.get(row.rowNumber);
    const id = match?.stored?.id ?? randomUUID();
    const repeatedRowNumber = match?.repeatedRowNumber ?? rowNumbersById.get(id);
    if (repeatedRowNumber) {
      problems.add(`Row ${row.rowNumber}, column name: Repeats row ${repeatedRowNumber}`);
    }
    rowNumbersById.set(id, row.rowNumber);
    const result = format.schema.safeParse(
      format.readFields(row.cells, match?.stored ?? undefined),
    );
    for (const issue of result.error?.issues ?? []) problems.add(describeIssue(format, row, issue));
    return result.success ? [{ ...result.data, id }] : [];
  });
  if (problems.size > 0) throw new OperatorError([...problems, 'Nothing was imported.'].join('\n'));
  return records;
}

/** An update leaves the status alone, so an import never republishes what a moderator hid. */
async function upsertRecords(db: Db, table: string, records: object[], now: Date): Promise<void> {
  const columns = Object.keys(records[0] ?? {}).map((name) => sql.ref(name));
  const tuples = records.map(
    (record) => sql`(${sql.join(Object.values(record))}, 'approved', ${now})`,
  );
  await sql`
    insert into ${sql.table(table)} (${sql.join(columns)}, status, created_at)
    values ${sql.join(tuples)}
    on conflict (id) do update set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
  `.execute(db);
}

/** All or nothing. */
export async function importCsv<Fields extends Point>(
  db: Db,
  format: ImportFormat<Fields>,
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<{ addedCount: number; updatedCount: number }> {
  const csvRows = readCsv(bytes, {
    known: [...new Set(Object.values(format.columnsByField))],
    required: format.requiredColumns,
  });
  return db.transaction().execute(async (transaction) => {
    await acquireLock(transaction, `import:${format.table}`);
    const matches = await matchRows(transaction, format, csvRows);
    const records = validateRows(format, csvRows, matches);
    for (let start = 0; start < records.length && !options.isDryRun; start += ROWS_PER_STATEMENT) {
      const batch = records
        .slice(start, start + ROWS_PER_STATEMENT)
        .map((record) => ({ ...record, ...format.deriveColumns(record) }));
      await upsertRecords(transaction, format.table, batch, options.now);
      options.onProgress?.(start + batch.length, records.length);
    }
    const updatedCount = [...matches.values()].filter((match) => match.stored).length;
    return { addedCount: records.length - updatedCount, updatedCount };
  });
}
