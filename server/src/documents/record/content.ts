import { historyLabel } from '@tender/models';

import { assessmentSections } from './assessmentSections';
import { bidSections, receiptSections } from './bidSections';
import { decisionSections } from './decision';
import { cells, documentOf, labelled, type Cell, type RecordDocument, type Section } from './document';
import type { RecordFacts } from './facts';
import { itemSections } from './itemSections';
import { noticeSections, partSections, questionSections, roundSections, struckSections } from './secondChances';

function termsSection({ tender }: RecordFacts): Section {
  const amount: [string, Cell][] =
    tender.itemCount > 0
      ? [
          ['Items', cells.whole(tender.itemCount)],
          ['Part bids', tender.partialBids ? 'Allowed' : 'Not allowed'],
        ]
      : [
          ['Quantity', cells.quantity(tender.quantity)],
          ['Unit', tender.unit],
        ];
  return labelled('Terms', [
    ['Reference', tender.purchaseReference],
    ['Title', tender.title],
    ['Buyer', tender.buyer.orgName],
    ['City', tender.buyer.city],
    ['Status', tender.status],
    ['Why it was cancelled', tender.cancelReason ?? ''],
    ['Description', tender.description],
    ['Category', tender.category],
    ['Visibility', tender.visibility],
    ...amount,
    ['Currency', tender.currency],
    [tender.privateBudget ? 'Budget, kept private' : 'Budget', cells.money(tender.budget)],
    ['Requirements', tender.requirements.map(({ text }) => text).join('\n')],
    ['Delivery place', tender.deliveryPlace],
    ['Deadline', cells.time(tender.deadline)],
    ['Files', tender.attachments.map(({ fileName }) => fileName).join('\n')],
  ]);
}

function inviteesSection({ invitees }: RecordFacts): Section {
  const rows = invitees.map(({ name, city, sentAt, status, hasBid, reason }) => [
    name,
    city ?? '',
    cells.time(sentAt ?? undefined),
    hasBid ? 'has bid' : status,
    (!hasBid && reason) || '',
  ]);
  return { title: 'Invitees', header: ['Supplier', 'City', 'Invited', 'Status', 'Reason'], slices: [rows] };
}

function historySection({ history }: RecordFacts): Section {
  async function* slices(): AsyncIterable<Cell[][]> {
    for await (const slice of history) yield slice.map((entry) => [cells.time(entry.at), historyLabel(entry)]);
  }
  return { title: 'History', header: ['Time', 'Event'], slices: slices() };
}

/** What the record says, in either format. */
export async function recordOf(facts: RecordFacts): Promise<RecordDocument> {
  return documentOf('Tender record', facts.tender, facts.request.timeZone, [
    ...decisionSections(facts),
    ...struckSections(facts),
    ...bidSections(facts),
    ...roundSections(facts),
    ...assessmentSections(facts),
    ...(await itemSections(facts)),
    ...receiptSections(facts),
    termsSection(facts),
    ...partSections(facts),
    ...noticeSections(facts),
    ...questionSections(facts),
    inviteesSection(facts),
    historySection(facts),
  ]);
}
