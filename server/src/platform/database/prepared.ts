import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';

import type { Database } from './database';
import type { Db } from './tables';

/** Marks where in a prepared query each run's value of that name goes. */
export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Slot {
  constructor(readonly name: PropertyKey) {}
}

/**
 * A query whose SQL is written once, and not at every run. Writing it takes longer than running a small one, which
 * counts for the few that every request or every write makes. No rows are kept.
 */
export function prepared<Values, Row>(
  build: (database: Database, slot: Slots<Values>) => Compilable<Row>,
): (database: Database, values: Values, transaction?: Db) => Promise<Row[]> {
  const written = new WeakMap<Database, CompiledQuery<Row>>();
  return async (database, values, db = database.db) => {
    let query = written.get(database);
    if (!query) written.set(database, (query = build(database, (name) => sql`${new Slot(name)}`).compile()));
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? values[each.name as keyof Values] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
