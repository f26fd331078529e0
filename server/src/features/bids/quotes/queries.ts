import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  fromHundredths,
  isQuoteFixed,
  keepsSinglePrice,
  toTimestamp,
  totalOfLines,
  type Decision,
  type Page,
  type Quantity,
  type Quote,
} from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { found } from '../../../platform/refusal';
import { visiblePart } from '../../../purchase/access';
import type { TenderRow } from '../../../purchase/change';
import type { BuyerActor, Context } from '../../../purchase/context';
import type { Purchase } from '../../../purchase/parts';
import { openedBids } from '../../../purchase/seal';
import { attachmentsOf } from '../../attachments/queries';
import { readDecision } from '../../decision/awards/queries';
import { quantitiesOf } from '../../tenders/items/rows';
import { carriedAnswers, linePricesOf } from '../offers';
import type { BidRow } from '../views';

export type QuoteRow = BidRow & Row<'quotes'>;

/** Quotes are the buyer's own notes, so she reads them before the opening too. Their table holds no bid. */
const quotesOf = (db: Db, buyerId: string) =>
  db
    .selectFrom('quotes')
    .innerJoin('bids', 'bids.id', 'quotes.id')
    .innerJoin('tenders', 'tenders.id', 'bids.tenderId')
    .selectAll(['bids', 'quotes'])
    .where('tenders.buyerId', '=', buyerId);

export function findQuote(db: Db, buyerId: string, id: string): Promise<QuoteRow | undefined> {
  return quotesOf(db, buyerId).where('quotes.id', '=', id).executeTakeFirst();
}

type Carried = Pick<Quote, 'price' | 'prices' | 'answers'>;

/** What of a quote holds under the terms as they are now. Until they change, that is all of it. */
export async function carriedOver(db: Db, quote: QuoteRow, tender: TenderRow, items: Quantity[]): Promise<Carried> {
  const answers = carriedAnswers(quote, quote, tender);
  const answered = answers.length > 0 ? answers : undefined;
  if (tender.itemCount === 0) {
    const holds = keepsSinglePrice(tender, { ...quote, itemCount: quote.itemCount ?? 0 });
    return { price: holds ? fromHundredths(quote.price) : null, answers: answered };
  }
  // An item keeps its id for as long as it is the same goods.
  const listed = new Set(quote.currency === tender.currency ? items.map(({ id }) => id) : []);
  const prices = (await linePricesOf(db, quote))?.filter(({ itemId }) => listed.has(itemId)) ?? [];
  return { price: prices.length > 0 ? totalOfLines(items, prices) : null, prices, answers: answered };
}

/** By contact: the opened bid of the account that it stands for. */
async function bidsOfContacts(db: Db, contest: TenderRow, quotes: QuoteRow[]): Promise<Map<string | null, string>> {
  const contactIds = quotes.flatMap(({ contactId }) => contactId ?? []);
  if (contactIds.length === 0) return new Map();
  const rows = await openedBids(db, contest.buyerId, { byId: true })
    .innerJoin('contacts', 'contacts.supplierId', 'bids.supplierId')
    .select(['contacts.id as contactId', 'bids.id'])
    .where('tenders.id', '=', contest.id)
    .where('contacts.id', 'in', contactIds)
    .execute();
  return new Map(rows.map(({ contactId, id }) => [contactId, id]));
}

async function quoteViews(db: Db, { contest }: Purchase, decision: Decision, rows: QuoteRow[]): Promise<Quote[]> {
  const items = rows.length > 0 ? await quantitiesOf(db, contest.id) : [];
  const bids = await bidsOfContacts(db, contest, rows);
  const views: Quote[] = [];
  for (const quote of rows) {
    const carried = await carriedOver(db, quote, contest, items);
    views.push({
      id: quote.id,
      tenderId: quote.tenderId,
      contactId: quote.contactId,
      supplierName: quote.supplierName,
      ...carried,
      pricedItems: carried.prices?.length,
      itemCount: contest.itemCount || undefined,
      deliveryDays: quote.deliveryDays,
      validityDays: quote.validityDays,
      note: quote.note,
      attachments: await attachmentsOf(db, quote.id),
      version: quote.version,
      termsVersion: contest.termsVersion,
      enteredAt: toTimestamp(quote.submittedAt),
      updatedAt: toTimestamp(quote.updatedAt),
      needsConfirming: quote.termsVersion !== contest.termsVersion,
      isFixed: isQuoteFixed(decision, quote),
      alsoBidId: bids.get(quote.contactId),
    });
    if (carried.prices) await nextTurn();
  }
  return views;
}

export async function listQuotes(context: Context, buyer: BuyerActor, tenderId: string): Promise<Page<Quote>> {
  const { db } = context;
  const { purchase } = await visiblePart(context, buyer, tenderId);
  const quotes = quotesOf(db, buyer.id)
    .where('bids.tenderId', '=', purchase.contest.id)
    .where('supplierId', 'is', null);
  const rows = await quotes.orderBy('submittedAt').orderBy('quotes.id').execute();
  return { items: await quoteViews(db, purchase, await readDecision(db, purchase), rows), nextCursor: null };
}

export async function readQuote(context: Context, buyer: BuyerActor, id: string): Promise<Quote> {
  const { db } = context;
  const quote = found(await findQuote(db, buyer.id, id), 'quote');
  const { purchase } = await visiblePart(context, buyer, quote.tenderId);
  return (await quoteViews(db, purchase, await readDecision(db, purchase), [quote]))[0]!;
}
