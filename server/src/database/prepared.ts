import { isExpression, type Compilable, type CompiledQuery } from 'kysely';

import type { Db } from './tables';

/** Stands for an input while a query is built. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the busiest queries, which take longer to build than to run: builds one once, and afterwards only fills in its
 * values. So `build` may pass its inputs on, and ask whether one is undefined, but not look at them otherwise.
 * An input that is itself a piece of SQL makes it build afresh.
 */
export function prepared<Input extends object, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<Row[]> {
  const built = new WeakMap<object, Map<string, CompiledQuery<Row>>>();

  function compile(db: Db, input: Input): CompiledQuery<Row> {
    const values = input as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    if (names.some((name) => isExpression(values[name]))) return build(db, input).compile();

    const [{ adapter }, shape] = [db.getExecutor(), names.join()];
    const shapes = built.get(adapter) ?? new Map<string, CompiledQuery<Row>>();
    let template = shapes.get(shape);
    if (!template) {
      template = build(db, Object.fromEntries(names.map((name) => [name, new Slot(name)])) as Input).compile();
      built.set(adapter, shapes.set(shape, template));
    }
    return {
      ...template,
      parameters: template.parameters.map((value) => (value instanceof Slot ? values[value.name] : value)),
    };
  }

  return async (db, input) => (await db.executeQuery(compile(db, input))).rows;
}
