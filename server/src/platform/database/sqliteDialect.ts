import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

const CACHED_STATEMENTS = 500;

/** Takes the write lock at once, so that a transaction's reads cannot go stale. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Without this, a failed migration would stay half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The driver takes twice as long to make a row's object as it takes to make one here from the row's values. */
function namingValues(statement: Sqlite.Statement): SqliteStatement {
  // The columns of a `*` can change while the statement is kept.
  if (!statement.reader || statement.source.includes('*')) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function rowOf(values: unknown): unknown {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]!] = (values as unknown[])[index];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(rowOf),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
}

function cachingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) {
        if (statements.size >= CACHED_STATEMENTS) statements.clear();
        statements.set(text, (statement = namingValues(file.prepare(text))));
      }
      return statement;
    },
  };
}

export function sqliteDialect(file: Sqlite.Database): Dialect {
  const database = cachingStatements(file);
  const standard = new SqliteDialect({ database });
  return {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalDdlAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: (db) => standard.createIntrospector(db),
  };
}
