import {
  expressionBuilder,
  sql,
  type Expression,
  type Kysely,
  type RawBuilder,
  type Selectable,
  type SqlBool,
} from 'kysely';
import type { CommunityTables } from './tables/community';
import type { RiderTables } from './tables/riders';
import type { SafetyTables } from './tables/safety';
import type { SpotTables } from './tables/spots';

export interface Tables extends RiderTables, SpotTables, CommunityTables, SafetyTables {}

/** The pool or a transaction. */
export type Db = Kysely<Tables>;
export type Condition = Expression<SqlBool>;
/** A bound value, or SQL that yields one. */
export type Operand<Value> = Value | Expression<Value>;

/** Builds fragments apart from a query. The query that uses one must join the tables it names. */
export const eb = expressionBuilder<Tables, keyof Tables>();

export const ROW_COUNT = sql<number>`count(*)::int`;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** References to columns of `table`, keyed by name, for `jsonBuildObject`. */
export function pickColumns<Table extends keyof Tables, Name extends keyof Row<Table> & string>(
  table: Table,
  names: readonly Name[],
): { [Key in Name]: Expression<Row<Table>[Key]> } {
  const entries = names.map((name) => [name, sql.ref(`${table}.${name}`)]);
  return Object.fromEntries(entries) as { [Key in Name]: Expression<Row<Table>[Key]> };
}

/** The `item` column of `rows` as an array, in the order of `rows`. */
export function collectItems<Item>(rows: Expression<{ item: Item }>): RawBuilder<Item[]> {
  return sql`array${rows}`;
}

/** The `item` column of a subquery that returns at most one row. */
export function findItem<Item>(rows: Expression<{ item: Item }>): RawBuilder<Item | null> {
  return sql`${rows}`;
}

export function subtractHours(instant: Operand<Date>, hourCount: number): RawBuilder<Date> {
  return sql`(${instant}::timestamptz - ${sql.lit(`${hourCount} hours`)}::interval)`;
}

/** One array parameter, so the statement's text does not depend on the number of values. */
export function isAnyOf<Value>(
  column: Expression<Value | null>,
  values: Operand<readonly Value[]>,
): Condition {
  return sql`${column} = any(${values})`;
}

/** Serializes transactions that pass the same `key`, across instances. */
export async function acquireLock(transaction: Db, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
