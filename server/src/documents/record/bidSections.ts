import {
  bidMarks,
  coverageText,
  FAILS_MUST_HAVE,
  isSetAside,
  marksOf,
  outcomeLabels,
  placeOf,
  ratingTenths,
  SET_ASIDE,
  unitPrice,
  unitPriceDecimals,
  validityLabels,
  validityState,
  valueCost,
  type ComparedBid,
} from '@tender/models';

import { cells, type Cell, type Section } from './document';
import type { RecordFacts } from './facts';
import { everyOffer, offerName } from './offers';

type Columns = Record<string, (bid: ComparedBid) => Cell>;

/** As on the screen, validity is flagged only while the choice is open. */
function marksOn(facts: RecordFacts, bid: ComparedBid): string[] {
  if (isSetAside(bid)) return [SET_ASIDE];
  const marks = [...marksOf(bid).map((mark) => bidMarks[mark]), ...(bid.meetsRequirements ? [] : [FAILS_MUST_HAVE])];
  const validity = validityState(Date.parse(bid.validUntil), facts.now);
  const isFlagged = facts.tender.status === 'evaluating' && validity !== 'valid';
  return isFlagged ? [...marks, validityLabels[validity]] : marks;
}

function offerColumns(facts: RecordFacts): Columns {
  const { tender, request } = facts;
  function perUnit(bid: ComparedBid): Cell {
    const each = unitPrice(bid.price, tender.quantity);
    return cells.number(each, [2, unitPriceDecimals(each)]);
  }
  return {
    [`Price (${tender.currency})`]: (bid) => cells.money(bid.price),
    ...(tender.itemCount > 0
      ? { 'Items priced': (bid) => coverageText(bid.pricedItems ?? 0, tender.itemCount) }
      : { 'Unit price': perUnit }),
    'Above lowest': (bid) => cells.money(bid.gapToLowest),
    'Delivery days': (bid) => cells.whole(bid.deliveryDays),
    ...(request.sort === 'value' && {
      'Best value': (bid) => cells.money(bid.counts ? valueCost(bid, request.dayValue) : null),
    }),
    Marks: (bid) => marksOn(facts, bid).join(', '),
    Result: (bid) => outcomeLabels[bid.outcome],
  };
}

function standingColumns(facts: RecordFacts): Columns {
  return {
    'Validity days': (bid) => cells.whole(bid.validityDays),
    'Valid until': (bid) => cells.time(bid.validUntil),
    Documents: (bid) => cells.whole(bid.documentCount),
    [facts.tender.award ? 'Rating at award' : 'Rating']: ({ supplier }) =>
      supplier.ratingCount > 0 ? cells.number(ratingTenths(supplier) / 10, [1, 1]) : 'No reviews',
    Reviews: ({ supplier }) => cells.whole(supplier.ratingCount),
    'On time (%)': ({ supplier: { onTimeShare } }) =>
      cells.whole(onTimeShare === null ? null : Math.round(onTimeShare * 100)),
  };
}

function receiptColumns({ bids }: RecordFacts): Columns {
  return {
    ...(bids.some(({ firstOffer }) => firstOffer) && { Offer: ({ id }) => offerName(bids, id) }),
    Received: ({ receipt }) => cells.time(receipt?.receivedAt),
    Fingerprint: ({ receipt }) => receipt?.fingerprint ?? '',
    Note: (bid) => bid.note,
    ...(everyOffer(bids).some(({ receipt }) => receipt?.passwordResetAt) && {
      'Made after a password reset on': ({ receipt }) => cells.time(receipt?.passwordResetAt),
    }),
  };
}

function table(bids: ComparedBid[], title: string, columns: Columns): Section {
  const rowOf = (bid: ComparedBid): Cell[] => [
    bid.supplier.orgName,
    placeOf(bid, bid.supplier.city),
    ...Object.values(columns).map((cellOf) => cellOf(bid)),
  ];
  return { title, header: ['Supplier', 'City', ...Object.keys(columns)], slices: [bids.map(rowOf)] };
}

/** A sheet has room for all of a bid's columns. On paper they take two tables. */
export function bidSections(facts: RecordFacts): Section[] {
  const [offer, standing] = [offerColumns(facts), standingColumns(facts)];
  return facts.request.format === 'xlsx'
    ? [table(facts.bids, 'Bids', { ...offer, ...standing })]
    : [table(facts.bids, 'Bids', offer), table(facts.bids, 'Validity and ratings', standing)];
}

export function receiptSections(facts: RecordFacts): Section[] {
  const offers = everyOffer(facts.bids);
  const [sent, quotes] = [offers.filter(({ receipt }) => receipt), offers.filter(({ receipt }) => !receipt)];
  const quoteColumns: Columns = {
    Entered: ({ submittedAt }) => cells.time(submittedAt),
    'Last changed': ({ updatedAt }) => cells.time(updatedAt),
    'Bids opened': () => cells.time(facts.tender.openedAt ?? undefined),
    Note: ({ note }) => note,
  };
  const caption = 'These offers reached the buyer outside the app, so they were not sealed and have no receipt.';
  return [
    table(sent, 'Receipts', receiptColumns(facts)),
    ...(quotes.length > 0 ? [{ ...table(quotes, 'Quotes', quoteColumns), caption }] : []),
  ];
}
