import type { SelectQueryBuilder } from 'kysely';

import { indexKeyOf, relist } from '../features/accounts/listing';
import { contactKeys } from '../features/contacts/actions';
import { readDecision } from '../features/decision/awards/queries';
import { relistWinners } from '../features/decision/awards/winners';
import { tenderSearchText } from '../features/tenders/search';
import { reindexWords } from '../features/tenders/words';
import type { Database } from '../platform/database/database';
import type { Db, Tables } from '../platform/database/tables';
import { readPage, type ListOrder } from '../platform/paging';
import { purchaseOf } from '../purchase/parts';

/** Raise it with any change to what `foldText`, `searchTextOf` or `emailKeyOf` gives, or to what they are given. */
const TEXT_RULES = 2;
const ROWS_PER_TRANSACTION = 1000;

/** Rows stay locked from reading to writing, as another server may already be taking edits. */
async function forEachRow<Table extends keyof Tables, Row extends object>(
  database: Database,
  columns: ListOrder['columns'],
  rows: (db: Db) => SelectQueryBuilder<Tables, Table, Row>,
  refresh: (db: Db, row: Row) => Promise<unknown>,
): Promise<void> {
  let cursor: string | undefined;
  do {
    const request = { cursor, limit: ROWS_PER_TRANSACTION };
    cursor = await database.transact(async (db) => {
      const page = await readPage(database.locking(rows(db)), { direction: 'asc', columns }, request, (row) => row);
      for (const row of page.items) await refresh(db, row);
      return page.nextCursor ?? undefined;
    });
  } while (cursor);
}

/**
 * Works out again what is stored for searching, sorting and signing in, if it follows other rules than today's.
 * The texts themselves never change. The version is noted last, so a start that is cut short is made up for by the next.
 */
export async function refreshTextKeys(database: Database): Promise<void> {
  const { version } = await database.db.selectFrom('textRules').select('version').executeTakeFirstOrThrow();
  if (version === TEXT_RULES) return;

  await forEachRow(database, { 'users.id': 'text' }, (db) => db.selectFrom('users').selectAll(), relist);
  await forEachRow(
    database,
    { 'parties.purchaseId': 'text', 'parties.userId': 'text' },
    (db) => db.selectFrom('parties').select(['purchaseId', 'userId', 'orgName']),
    (db, { orgName, ...party }) =>
      db
        .updateTable('parties')
        .set({ sortName: indexKeyOf(orgName) })
        .where((eb) => eb.and(party))
        .execute(),
  );
  await forEachRow(
    database,
    { 'tenders.num': 'number' },
    (db) =>
      db
        .selectFrom('tenders')
        .select(['num', 'id', 'reference', 'formerReference', 'title', 'category', 'deliveryPlace', 'searchText'])
        // A deleted buyer's tenders stay out of search.
        .where('searchText', '<>', ''),
    async (db, tender) => {
      const searchText = tenderSearchText(tender, tender);
      if (searchText !== tender.searchText)
        await db.updateTable('tenders').set({ searchText }).where('num', '=', tender.num).execute();
      await reindexWords(db, tender.id);
    },
  );
  await forEachRow(
    database,
    { 'tenders.num': 'number' },
    (db) => db.selectFrom('tenders').selectAll().where('awardedBidId', 'is not', null).where('isLead', '=', 1),
    async (db, contest) => relistWinners(db, contest, (await readDecision(db, purchaseOf([contest]))).standing),
  );
  await forEachRow(
    database,
    { 'contacts.id': 'text' },
    (db) => db.selectFrom('contacts').select(['id', 'name', 'email', 'note']),
    (db, contact) => db.updateTable('contacts').set(contactKeys(contact)).where('id', '=', contact.id).execute(),
  );
  await database.db.updateTable('textRules').set({ version: TEXT_RULES }).execute();
}
