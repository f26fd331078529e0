import {
  bidMarks,
  bidSortLabels,
  historyLabels,
  marksOf,
  ratingTenths,
  unitPrice,
  unitPriceDecimals,
  validUntil,
  valueCost,
  type BidOrder,
  type ComparedBid,
  type PublishedTenderDetail,
  type RecordRequest,
} from '@tender/models';

import type { Cell, Decimals, RecordDocument, Section } from './document';
import { comparedBids, openedTender } from '../comparison/queries';
import type { BuyerActor, Context } from '../core/context';
import { invalid } from '../core/refusal';
import { allInvitations } from '../invitations/queries';
import { published } from '../tenderChange/published';
import { ownTenderDetail } from '../tenders/detail';
import { historyOf } from '../tenders/history';

const [WHOLE, MONEY, QUANTITY, RATING] = [
  [0, 0],
  [2, 2],
  [0, 3],
  [1, 1],
] as const;

const number = (value: number | null, decimals: Decimals): Cell => (value === null ? '' : { number: value, decimals });
const perUnit = (value: number): Cell => number(value, [2, unitPriceDecimals(value)]);
const time = (timestamp: string | null | undefined): Cell => (timestamp ? { time: Date.parse(timestamp) } : '');
const filled = (rows: Cell[][]): Cell[][] => rows.filter(([, value]) => value !== '');

function termsSection(tender: PublishedTenderDetail): Section {
  const rows: Cell[][] = [
    ['Reference', tender.reference],
    ['Title', tender.title],
    ['Buyer', `${tender.buyer.orgName}, ${tender.buyer.city}`],
    ['Status', tender.status],
    ['Description', tender.description],
    ['Category', tender.category],
    ['Visibility', tender.visibility],
    ['Quantity', number(tender.quantity, QUANTITY)],
    ['Unit', tender.unit],
    ['Currency', tender.currency],
    ['Budget', number(tender.budget, MONEY)],
    ['Delivery place', tender.deliveryPlace],
    ['Deadline', time(tender.deadline)],
    ['Files', tender.attachments.map(({ fileName }) => fileName).join('\n')],
  ];
  return { title: 'Terms', rows: filled(rows) };
}

function decisionSection(
  { award, currency, expectedDelivery }: PublishedTenderDetail,
  { sort, dayValue }: BidOrder,
): Section {
  const rows: Cell[][] = [
    ['Awarded to', award?.supplierName ?? 'No award'],
    [`Price (${currency})`, number(award?.price ?? null, MONEY)],
    ['Awarded at', time(award?.awardedAt)],
    ['Expected delivery', time(expectedDelivery)],
    ['Reason', award?.reason ?? ''],
    ['Message to the others', award?.messageToOthers ?? ''],
    ['Bids sorted by', bidSortLabels[sort]],
    ['Worth of a day of delivery', number(sort === 'value' ? dayValue : null, MONEY)],
  ];
  return { title: 'Decision', rows: filled(rows) };
}

function bidSections(tender: PublishedTenderDetail, bids: ComparedBid[], order: BidOrder): Section[] {
  const table = (title: string, columns: Record<string, (bid: ComparedBid) => Cell>): Section => ({
    title,
    header: ['Supplier', ...Object.keys(columns)],
    rows: bids.map((bid) => [bid.supplier.orgName, ...Object.values(columns).map((cellOf) => cellOf(bid))]),
  });
  return [
    table('Bids', {
      [`Price (${tender.currency})`]: (bid) => number(bid.price, MONEY),
      'Unit price': (bid) => perUnit(unitPrice(bid.price, tender.quantity)),
      'Above lowest': (bid) => number(bid.gapToLowest, MONEY),
      'Delivery days': (bid) => number(bid.deliveryDays, WHOLE),
      ...(order.sort === 'value' && { 'With delivery time': (bid) => number(valueCost(bid, order.dayValue), MONEY) }),
      'Valid until': (bid) => ({ time: validUntil(Date.parse(tender.deadline), bid.validityDays) }),
      Documents: (bid) => number(bid.documentCount, WHOLE),
      [tender.award ? 'Rating at award' : 'Rating']: ({ supplier }) =>
        supplier.ratingCount > 0 ? number(ratingTenths(supplier) / 10, RATING) : 'No reviews',
      Reviews: (bid) => number(bid.supplier.ratingCount, WHOLE),
      Marks: (bid) =>
        marksOf(bid)
          .map((mark) => bidMarks[mark])
          .join(', '),
      Result: (bid) => bid.status,
    }),
    table('Receipts', {
      Received: (bid) => time(bid.receipt.receivedAt),
      Fingerprint: (bid) => bid.receipt.fingerprint,
      Note: (bid) => bid.note,
    }),
  ];
}

function timeWriter(timeZone: string): (time: number) => string {
  try {
    const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'long', timeZone });
    return (moment) => format.format(moment);
  } catch {
    throw invalid({ timeZone: 'Name a time zone such as Europe/Berlin.' });
  }
}

/** What the record says, in either format. */
export async function recordOf(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: RecordRequest,
): Promise<RecordDocument> {
  const { db } = context;
  const row = await openedTender(context, buyer, tenderId);
  const tender = published(await ownTenderDetail(db, row));
  const bids = await comparedBids(db, row, request);
  const invitations = await allInvitations(db, row);
  const history = await historyOf(db, buyer, tenderId).execute();
  return {
    title: `${tender.reference} ${tender.title}`,
    writeTime: timeWriter(request.timeZone),
    sections: [
      decisionSection(tender, request),
      ...bidSections(tender, bids, request),
      termsSection(tender),
      {
        title: 'Invitees',
        header: ['Supplier', 'City', 'Invited', 'Status', 'Reason'],
        rows: invitations.map(({ supplier: { orgName, city }, sentAt, status, reason }) => [
          orgName,
          city,
          time(sentAt),
          status,
          reason ?? '',
        ]),
      },
      {
        title: 'History',
        header: ['Time', 'Event'],
        rows: history.map(({ at, event }) => [{ time: at }, historyLabels[event]]),
      },
    ],
  };
}
