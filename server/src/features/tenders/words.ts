// Keeps `tenderWords` in step with descriptions and items.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Database } from '../../platform/database/database';
import { searchTextOf } from '../../platform/database/searchText';
import type { Db, Row } from '../../platform/database/tables';

/** Indexing this many characters holds nobody up, and nor does folding a slice of items. */
const PIECE_LENGTH = 1000;
const SLICE_ITEMS = 25;
/** Some 30,000 different words, which no real list reaches. */
const MOST_PIECES = 250;

type Described = Pick<Row<'tenders'>, 'description' | 'itemCount'>;

/** A deleted draft has no words, and nor has a deleted buyer's tender. */
async function described(db: Db, tenderId: string): Promise<Described> {
  const tender = await db
    .selectFrom('tenders')
    .select(['description', 'itemCount'])
    .where('id', '=', tenderId)
    .where('searchText', '<>', '')
    .executeTakeFirst();
  return tender ?? { description: '', itemCount: 0 };
}

async function itemTexts(db: Db, tenderId: string, from: number): Promise<string[]> {
  const items = await db
    .selectFrom('items')
    .select(['section', 'code', 'description'])
    .where('tenderId', '=', tenderId)
    .where('position', '>=', from)
    .orderBy('position')
    .limit(SLICE_ITEMS)
    .execute();
  return items.flatMap(({ section, code, description }) => [section, code, description]);
}

/** Gathers each different word once, into pieces of about `PIECE_LENGTH`. */
class Words {
  readonly pieces: string[] = [];
  private readonly seen = new Set<string>();

  add(texts: string[]): this {
    for (const word of texts.join(' ').match(/\S+/g) ?? []) {
      if (this.seen.has(word)) continue;
      const last = this.pieces.at(-1);
      if (last && last.length + word.length < PIECE_LENGTH) this.pieces[this.pieces.length - 1] = `${last} ${word}`;
      else if (this.pieces.length < MOST_PIECES) this.pieces.push(word);
      else break;
      this.seen.add(word);
    }
    return this;
  }
}

/** One past the last stored position. */
async function storedEnd(db: Db, tenderId: string): Promise<number> {
  const { last } = await db
    .selectFrom('tenderWords')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('tenderId', '=', tenderId)
    .executeTakeFirstOrThrow();
  return last === null ? 0 : last + 1;
}

function storePiece(db: Db, tenderId: string, position: number, piece: string | undefined): Promise<unknown> {
  if (piece === undefined)
    return db.deleteFrom('tenderWords').where('tenderId', '=', tenderId).where('position', '=', position).execute();
  const searchText = searchTextOf([piece]);
  return db
    .insertInto('tenderWords')
    .values({ tenderId, position, searchText })
    .onConflict((clash) => clash.columns(['tenderId', 'position']).doUpdateSet({ searchText }))
    .execute();
}

/**
 * Follows any change to a tender's description or items, in its transaction. A short text is indexed at once, and
 * a long one is left to `indexStaleWords`.
 */
export async function reindexWords(db: Db, tenderId: string): Promise<void> {
  // This stops any work on an earlier change.
  await db.deleteFrom('staleWords').where('tenderId', '=', tenderId).execute();
  const { description, itemCount } = await described(db, tenderId);
  if (itemCount <= SLICE_ITEMS) {
    const { pieces } = new Words().add([description, ...(itemCount > 0 ? await itemTexts(db, tenderId, 0) : [])]);
    if (pieces.length <= 1 && (await storedEnd(db, tenderId)) <= 1) {
      await storePiece(db, tenderId, 0, pieces[0]);
      return;
    }
  }
  await db.insertInto('staleWords').values({ tenderId, changeId: randomUUID() }).execute();
}

async function allPieces(db: Db, tenderId: string): Promise<string[]> {
  const { description, itemCount } = await described(db, tenderId);
  const words = new Words().add([description]);
  for (let from = 0; from < itemCount; from += SLICE_ITEMS) {
    words.add(await itemTexts(db, tenderId, from));
    await nextTurn();
  }
  return words.pieces;
}

/** Each piece is a transaction of its own, made only while this is still the tender's latest change. */
async function indexChange(database: Database, { tenderId, changeId }: Row<'staleWords'>): Promise<void> {
  const { db } = database;
  const pieces = await allPieces(db, tenderId);
  const end = Math.max(pieces.length, await storedEnd(db, tenderId));
  for (let position = 0; position < end; position++) {
    const isLatest = await database.transact(async (trx) => {
      const change = trx
        .selectFrom('staleWords')
        .selectAll()
        .where((eb) => eb.and({ tenderId, changeId }));
      if (!(await database.locking(change).executeTakeFirst())) return false;
      await storePiece(trx, tenderId, position, pieces[position]);
      return true;
    });
    if (!isLatest) return;
    await nextTurn();
  }
  await db
    .deleteFrom('staleWords')
    .where((eb) => eb.and({ tenderId, changeId }))
    .execute();
}

export async function indexStaleWords(database: Database, mostTenders?: number): Promise<void> {
  const stale = database.db.selectFrom('staleWords').selectAll();
  for (const change of await (mostTenders ? stale.limit(mostTenders) : stale).execute())
    await indexChange(database, change);
}
