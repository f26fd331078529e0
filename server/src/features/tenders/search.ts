import { referenceText, type Terms } from '@tender/models';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import { FEW_MATCHES, type Database } from '../../platform/database/database';
import { holding, needlesOf, searchTextOf } from '../../platform/database/searchText';
import type { Tables } from '../../platform/database/tables';

/** Up to this many buyers are named in a query, which lets the database go straight to their tenders. */
const FEW_BUYERS = 200;

const eb = expressionBuilder<Tables, 'tenders'>();

export function tenderSearchText(
  { title, category, deliveryPlace }: Pick<Terms, 'title' | 'category' | 'deliveryPlace'>,
  { reference, formerReference }: { reference: number; formerReference?: number | null },
): string {
  return searchTextOf([referenceText(formerReference ?? reference), title, category ?? '', deliveryPlace]);
}

/** The tenders that hold a needle in one place: their numbers if they are few, or else a test for each tender. */
type Matches = number[] | Expression<SqlBool>;
type Place = (database: Database, needle: string) => Promise<Matches>;

const inHeading: Place = async (database, needle) =>
  (await database.fewContaining('tenders', needle)) ?? holding('tenders', needle);

const inWords: Place = async (database, needle) => {
  const pieces = await database.fewContaining('tenderWords', needle);
  if (!pieces) {
    const own = eb.selectFrom('tenderWords').select('position').whereRef('tenderWords.tenderId', '=', 'tenders.id');
    return eb.exists(own.where(holding('tenderWords', needle)));
  }
  if (pieces.length === 0) return [];
  const tenders = await database.db
    .selectFrom('tenderWords')
    .innerJoin('tenders', 'tenders.id', 'tenderWords.tenderId')
    .select('tenders.num')
    .where(database.numbered('tenderWords', pieces))
    .execute();
  return tenders.map(({ num }) => num);
};

const inWinnersOf =
  (buyerId: string): Place =>
  async ({ db }, needle) => {
    const won = db.selectFrom('winners').where('winners.buyerId', '=', buyerId).where(holding('winners', needle));
    const tenders = await won
      .innerJoin('tenders', 'tenders.id', 'winners.tenderId')
      .select('num')
      .limit(FEW_MATCHES)
      .execute();
    return tenders.length < FEW_MATCHES
      ? tenders.map(({ num }) => num)
      : eb.exists(
          eb
            .selectFrom('winners')
            .select('total')
            .whereRef('winners.tenderId', '=', 'tenders.id')
            .where(holding('winners', needle)),
        );
  };

/** A list shows one part of each purchase, which is also found by the references and titles of the others. */
const inOtherPartsOf =
  (buyerId: string): Place =>
  async ({ db }, needle) => {
    const leads = await db
      .selectFrom('tenders')
      .innerJoin('tenders as lead', (join) =>
        join.onRef('lead.purchaseId', '=', 'tenders.purchaseId').on('lead.isLead', '=', 1),
      )
      .select('lead.num')
      .where('tenders.buyerId', '=', buyerId)
      .where('tenders.isLead', '=', sql.lit(0))
      .where(holding('tenders', needle))
      .limit(FEW_MATCHES)
      .execute();
    return leads.map(({ num }) => num);
  };

const inBuyersName: Place = async (database, needle) => {
  const named = database.db
    .selectFrom('buyers')
    .select('buyers.buyerId')
    .where(await database.containing('buyers', [needle]));
  const ids = (await named.limit(FEW_BUYERS).execute()).map(({ buyerId }) => buyerId);
  return ids.length > 0 ? eb('tenders.buyerId', 'in', ids.length < FEW_BUYERS ? ids : named) : [];
};

/** Every word of the query must be in one of the places. */
async function foundIn(database: Database, places: Place[], query?: string): Promise<Expression<SqlBool>> {
  const conditions: Expression<SqlBool>[] = [];
  for (const needle of query ? needlesOf(query) : []) {
    const numbers: number[] = [];
    const tests: Expression<SqlBool>[] = [];
    for (const place of places) {
      const matches = await place(database, needle);
      if (Array.isArray(matches)) numbers.push(...matches);
      else tests.push(matches);
    }
    conditions.push(eb.or([database.numbered('tenders', numbers), ...tests]));
  }
  return eb.and(conditions);
}

export function foundByBuyer(database: Database, buyerId: string, query?: string): Promise<Expression<SqlBool>> {
  return foundIn(database, [inHeading, inWords, inWinnersOf(buyerId), inOtherPartsOf(buyerId)], query);
}

/** Never by the winner, whom a supplier is not told. */
export function foundBySupplier(database: Database, query?: string): Promise<Expression<SqlBool>> {
  return foundIn(database, [inHeading, inBuyersName, inWords], query);
}
