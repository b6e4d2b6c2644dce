import { sql, type Compilable, type RawBuilder } from 'kysely';
import type { Db } from './sql';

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
