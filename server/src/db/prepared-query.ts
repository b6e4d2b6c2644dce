import { sql, type ColumnDataType, type Compilable, type RawBuilder } from 'kysely';
import { createBatcher } from '../platform/batcher';
import type { Db } from './sql';

const READ_BATCH_LIMITS = { maxSize: 8, maxConcurrency: 4 };

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

export type BindParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

/** Compiles a hot query once. Building and compiling a large query costs more than running it. */
export function prepareQuery<Values, Row>(
  db: Db,
  buildQuery: (bind: BindParameter<Values>) => Compilable<Row> | RawBuilder<Row>,
): (values: Values) => Promise<Row[]> {
  const compiled = buildQuery((name) => sql`${new Placeholder(name)}`).compile(db);
  return async (values) => {
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}

export type SqlTypes<Values> = Record<keyof Values & string, ColumnDataType>;

/**
 * Evaluates a text expression for several concurrent calls in one statement, which spares each its
 * own round trip and executor start. They also share a failure, so no valid value may cause one.
 */
export function prepareBatchedRead<Values>(
  db: Db,
  types: SqlTypes<Values>,
  buildText: (bind: BindParameter<Values>) => RawBuilder<string | null>,
): (values: Values) => Promise<string | null> {
  const columns = Object.entries<string>(types).map(([name, type]) => sql.raw(`"${name}" ${type}`));
  const selectTexts = prepareQuery(
    db,
    (bind: BindParameter<{ callsJson: string }>) => sql<{ text: string | null }>`
      select ${buildText((name) => sql.raw(`calls."${String(name)}"`))} as text
      from rows from (json_to_recordset(${bind('callsJson')}) as (${sql.join(columns)}))
        with ordinality as calls
      order by ordinality`,
  );
  return createBatcher(READ_BATCH_LIMITS, async (calls: Values[]) => {
    const rows = await selectTexts({ callsJson: JSON.stringify(calls, Object.keys(types)) });
    return (_, index) => rows[index]?.text ?? null;
  });
}
