import { Migrator, sql, type Migration } from 'kysely';

import { StartupError } from '../startupError';
import { firstTables } from './migrations/0001-firstTables';
import { awardRows } from './migrations/0002-awards';
import { versionedWrites } from './migrations/0003-versions';
import { snapshots } from './migrations/0004-snapshots';
import { textKeys } from './migrations/0005-textKeys';
import { operations } from './migrations/0006-operations';
import { itemLists } from './migrations/0007-items';
import { fairComparison } from './migrations/0008-fairComparison';
import { secondChances } from './migrations/0009-secondChances';
import { addressBook } from './migrations/0010-contacts';
import { mail } from './migrations/0011-mail';
import { winnersAndWords } from './migrations/0012-winners';
import { limits } from './migrations/0013-limits';
import { purchases } from './migrations/0014-purchases';
import { audience } from './migrations/0015-audience';
import { joining } from './migrations/0016-joining';
import { quotes } from './migrations/0017-quotes';
import type { SchemaDialect } from './migrations/schemaDialect';
import type { Db } from './tables';

/** A released migration never changes; the next one is added below it. */
const migrations: Record<string, (dialect: SchemaDialect) => string[]> = {
  '0001-firstTables': firstTables,
  '0002-awards': awardRows,
  '0003-versions': versionedWrites,
  '0004-snapshots': snapshots,
  '0005-textKeys': textKeys,
  '0006-operations': operations,
  '0007-items': itemLists,
  '0008-fairComparison': fairComparison,
  '0009-secondChances': secondChances,
  '0010-contacts': addressBook,
  '0011-mail': mail,
  '0012-winners': winnersAndWords,
  '0013-limits': limits,
  '0014-purchases': purchases,
  '0015-audience': audience,
  '0016-joining': joining,
  '0017-quotes': quotes,
};

/** Applies what is missing in one transaction. Kysely's lock makes servers that start together take turns. */
export async function migrate(db: Db, dialect: SchemaDialect): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(trx) {
        for (const statement of statements(dialect)) await sql.raw(statement).execute(trx);
      },
    },
  ]);
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  await db.destroy();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartupError('The database was written by a newer release of Tender Management. Upgrade this server.');
  }
  throw new StartupError('The database (DATABASE_URL, or the file in DATA_DIR) cannot be opened', error);
}
