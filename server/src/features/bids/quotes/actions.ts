import { randomUUID } from 'node:crypto';

import {
  isQuoteFixed,
  MAX_QUOTES,
  takesQuotes,
  type Offer,
  type Quote,
  type QuoteEdits,
  type QuoteInput,
} from '@tender/models';

import { carriedOver, findQuote, readQuote, type QuoteRow } from './queries';
import type { Row } from '../../../platform/database/tables';
import { conflict, found, invalid } from '../../../platform/refusal';
import { wayOn, type TenderChange, type TenderRow } from '../../../purchase/change';
import { changePurchase } from '../../../purchase/changeTender';
import type { BuyerActor, Context } from '../../../purchase/context';
import { enrolBidders } from '../../../purchase/opening';
import { published } from '../../../purchase/published';
import { requireVisible } from '../../../purchase/visibility';
import { removeLooseFiles } from '../../attachments/looseFiles';
import { deleteAttachments } from '../../attachments/rows';
import { ownContact } from '../../contacts/queries';
import { readDecision } from '../../decision/awards/queries';
import { settle } from '../../decision/awards/settle';
import { quantitiesOf } from '../../tenders/items/rows';
import { answersTo, offerValues, pricingOf, requireSameTerms, storeLinePrices } from '../offers';

function termsQuoted(tender: TenderRow): Pick<Row<'quotes'>, 'currency' | 'quantity' | 'unit' | 'requirements'> {
  const { currency, quantity, unit, requirements } = published(tender);
  return { currency, quantity, unit, requirements };
}

async function storePrices({ db }: TenderChange, id: string, { prices }: Offer): Promise<void> {
  await (prices ? storeLinePrices(db, id, prices) : db.deleteFrom('linePrices').where('bidId', '=', id).execute());
}

/** Whether its contact has bid plays no part, or the answer would tell. */
export async function enterQuote(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  { contactId, supplierName, ...input }: QuoteInput,
): Promise<Quote> {
  const { id } = await changePurchase(context, tenderId, async (change) => {
    const { db, asked, contest } = change;
    const { tender, now } = contest;
    await requireVisible(db, buyer, asked.tender);
    change.requireRound();
    const decision = await readDecision(db, change.purchase);
    if (!takesQuotes(decision))
      throw conflict('wrong_status', `A quote can be entered from publishing until the award. ${wayOn(tender)}`);
    if (tender.quoteCount >= MAX_QUOTES)
      throw conflict('too_many_quotes', `A tender can have at most ${MAX_QUOTES} quotes. Remove one first.`);
    requireSameTerms(asked.tender, input.termsVersion);
    const contact = contactId === undefined ? undefined : await ownContact(db, buyer, contactId);
    const name = supplierName ?? contact?.name;
    if (name === undefined) throw invalid({ supplierName: 'Say whose quote this is.' });

    const offer = { note: '', ...input, ...(await pricingOf(contest, input)), ...answersTo(tender, input.answers) };
    const ids = { id: randomUUID(), tenderId: tender.id };
    const unsent = { status: 'submitted', version: 1, documentCount: 0, fingerprint: '', submittedAt: now } as const;
    await db
      .insertInto('bids')
      .values({ ...ids, bidderId: ids.id, ...unsent, ...offerValues(contest, offer) })
      .execute();
    const awardsBefore = decision.standing.length + decision.struck.length;
    await db
      .insertInto('quotes')
      .values({ id: ids.id, contactId, supplierName: name, awardsBefore, ...termsQuoted(tender) })
      .execute();
    await storePrices(contest, ids.id, offer);
    if (tender.openedAt !== null) await enrolBidders(contest);
    await contest.update({ quoteCount: tender.quoteCount + 1 });
    await contest.record('quote_entered');
    await settle(change);
    return ids;
  });
  return readQuote(context, buyer, id);
}

/** A change to one of the buyer's own quotes, or to its files. */
export async function changeQuote<Result>(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: (contest: TenderChange, quote: QuoteRow) => Promise<Result>,
): Promise<Result> {
  const { tenderId } = found(await findQuote(context.db, buyer.id, id), 'quote');
  return changePurchase(context, tenderId, async ({ db, purchase, contest }) => {
    const quote = found(await findQuote(db, buyer.id, id), 'quote');
    if (isQuoteFixed(await readDecision(db, purchase), quote))
      throw conflict(
        'quote_fixed',
        `This quote is part of the record, and can no longer change. ${wayOn(contest.tender)}`,
      );
    contest.requireVersion(quote.version, 'bid');
    return work(contest, quote);
  });
}

/** It also confirms a quote that was carried over, even with no edits. */
export async function editQuote(
  context: Context,
  buyer: BuyerActor,
  id: string,
  { supplierName, ...edits }: QuoteEdits,
): Promise<Quote> {
  await changeQuote(context, buyer, id, async (contest, quote) => {
    const { db, tender } = contest;
    requireSameTerms(tender, edits.termsVersion);
    const { price, prices, answers } = await carriedOver(db, quote, tender, await quantitiesOf(db, tender.id));
    const isRepriced = edits.price !== undefined || edits.prices !== undefined;
    const offer = {
      deliveryDays: quote.deliveryDays,
      validityDays: quote.validityDays,
      note: quote.note,
      ...edits,
      ...(await pricingOf(contest, isRepriced ? edits : prices ? { prices } : { price: price ?? undefined })),
      ...answersTo(tender, edits.answers ?? answers),
    };
    const values = { ...offerValues(contest, offer), version: quote.version + 1 };
    await db.updateTable('bids').set(values).where('id', '=', id).execute();
    await db
      .updateTable('quotes')
      .set({ supplierName, ...termsQuoted(tender) })
      .where('id', '=', id)
      .execute();
    await storePrices(contest, id, offer);
    await contest.record('quote_changed');
    return { id };
  });
  return readQuote(context, buyer, id);
}

export async function removeQuote(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  await context.room.freeing(() =>
    changeQuote(context, buyer, id, async (contest) => {
      const { db, tender } = contest;
      await deleteAttachments(db, { ownerId: id });
      for (const table of ['bidders', 'bids'] as const) await db.deleteFrom(table).where('id', '=', id).execute();
      await contest.update({ quoteCount: tender.quoteCount - 1 });
      await contest.record('quote_removed');
    }),
  );
  // The quote is gone either way; the sweep retries a file that would not go.
  await removeLooseFiles(context).catch(context.reportError);
}
