import { referenceText, type Terms } from '@tender/models';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database/database';
import { needlesOf, searchTextOf } from '../database/searchText';
import type { Tables } from '../database/tables';

/** Up to this many buyers are named in a query, which lets the database go straight to their tenders. */
const FEW_BUYERS = 200;

const eb = expressionBuilder<Tables, 'tenders'>();

export function tenderSearchText(
  { title, category, deliveryPlace }: Pick<Terms, 'title' | 'category' | 'deliveryPlace'>,
  reference: number,
): string {
  return searchTextOf([referenceText(reference), title, category ?? '', deliveryPlace]);
}

async function inTerms(database: Database, needles: string[]): Promise<Expression<SqlBool>[]> {
  return needles.length > 0 ? [await database.containing('tenders', needles)] : [];
}

/** Null where no buyer's name holds the needle. */
async function inBuyersName(database: Database, needle: string): Promise<Expression<SqlBool> | null> {
  const named = database.db
    .selectFrom('buyers')
    .select('buyers.buyerId')
    .where(await database.containing('buyers', [needle]));
  const ids = (await named.limit(FEW_BUYERS).execute()).map(({ buyerId }) => buyerId);
  return ids.length > 0 ? eb('tenders.buyerId', 'in', ids.length < FEW_BUYERS ? ids : named) : null;
}

/** A buyer's search of her own tenders. */
export async function foundByTerms(database: Database, query = ''): Promise<Expression<SqlBool>> {
  return eb.and(await inTerms(database, needlesOf(query)));
}

/** A supplier's search, where each word may be in the terms or in the buyer's name. */
export async function foundByTermsOrBuyer(database: Database, query = ''): Promise<Expression<SqlBool>> {
  const inNoName: string[] = [];
  const inEither: Expression<SqlBool>[] = [];
  for (const needle of needlesOf(query)) {
    const inName = await inBuyersName(database, needle);
    if (inName) inEither.push(eb.or([inName, await database.containing('tenders', [needle])]));
    else inNoName.push(needle);
  }
  return eb.and([...(await inTerms(database, inNoName)), ...inEither]);
}
