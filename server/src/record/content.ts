import { bidSortLabels, cleanText, historyLabels } from '@tender/models';

import { bidSections } from './bidSections';
import { cells, type Cell, type RecordDocument, type Section } from './document';
import type { RecordFacts } from './facts';

const labelled = (title: string, rows: [string, Cell][]): Section => ({
  title,
  slices: [rows.filter(([, value]) => value !== '')],
});

function decisionSection({ tender, request: { sort, dayValue } }: RecordFacts): Section {
  const { award } = tender;
  const noAward = tender.status === 'cancelled' ? 'No award: the tender was cancelled' : 'No award';
  return labelled('Decision', [
    ['Awarded to', award?.supplierName ?? noAward],
    ['City', award?.supplierCity ?? ''],
    [`Price (${tender.currency})`, cells.money(award?.price ?? null)],
    ['Awarded at', cells.time(award?.awardedAt)],
    ['Validity', award?.acceptedExpired ? 'The bid had expired, and the buyer accepted it as such.' : ''],
    ['Expected delivery', cells.time(tender.expectedDelivery)],
    ['Reason', award?.reason ?? ''],
    ['Message to the others', award?.messageToOthers ?? ''],
    ['Bids sorted by', bidSortLabels[sort]],
    ['Worth of a day of delivery', cells.money(sort === 'value' ? dayValue : null)],
  ]);
}

function termsSection({ tender }: RecordFacts): Section {
  return labelled('Terms', [
    ['Reference', tender.reference],
    ['Title', tender.title],
    ['Buyer', tender.buyer.orgName],
    ['City', tender.buyer.city],
    ['Status', tender.status],
    ['Description', tender.description],
    ['Category', tender.category],
    ['Visibility', tender.visibility],
    ['Quantity', cells.number(tender.quantity, [0, 3])],
    ['Unit', tender.unit],
    ['Currency', tender.currency],
    ['Budget', cells.money(tender.budget)],
    ['Delivery place', tender.deliveryPlace],
    ['Deadline', cells.time(tender.deadline)],
    ['Files', tender.attachments.map(({ fileName }) => fileName).join('\n')],
  ]);
}

function inviteesSection({ invitations }: RecordFacts): Section {
  const rows = invitations.map(({ supplier, sentAt, status, hasBid, reason }) => [
    supplier.orgName,
    supplier.city,
    cells.time(sentAt),
    hasBid ? 'has bid' : status,
    (!hasBid && reason) || '',
  ]);
  return { title: 'Invitees', header: ['Supplier', 'City', 'Invited', 'Status', 'Reason'], slices: [rows] };
}

function historySection({ history }: RecordFacts): Section {
  async function* slices(): AsyncIterable<Cell[][]> {
    for await (const slice of history) yield slice.map(({ at, event }) => [{ time: at }, historyLabels[event]]);
  }
  return { title: 'History', header: ['Time', 'Event'], slices: slices() };
}

/** Text that an earlier release stored was not cleaned on its way in. */
async function* cleaned(slices: Section['slices']): AsyncIterable<Cell[][]> {
  for await (const rows of slices)
    yield rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cleanText(cell) : cell)));
}

/** What the record says, in either format. */
export function recordOf(facts: RecordFacts): RecordDocument {
  const { tender, request } = facts;
  const times = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: request.timeZone,
  });
  const sections = [
    decisionSection(facts),
    ...bidSections(facts),
    termsSection(facts),
    inviteesSection(facts),
    historySection(facts),
  ];
  return {
    reference: tender.reference,
    title: cleanText(tender.title),
    writeTime: (time) => times.format(time),
    sections: sections.map((section) => ({ ...section, slices: cleaned(section.slices) })),
  };
}
