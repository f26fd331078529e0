import { bidSortLabels, counted, coverageText, isSetAside, moneySum, placeOf, type Award } from '@tender/models';

import { cells, labelled, type Cell, type Section } from './document';
import type { RecordFacts } from './facts';
import { offerName } from './offers';

function awardFacts({ tender, bids }: RecordFacts, award: Award): [string, Cell][] {
  return [
    ['Awarded to', award.supplierName],
    ['City', placeOf(award, award.supplierCity)],
    ['Number', award.number],
    ['Offer', offerName(bids, award.bidId)],
    [`Price (${tender.currency})`, cells.money(award.price)],
    ['Items', tender.itemCount > 0 ? coverageText(award.itemIds.length, tender.itemCount) : ''],
    ['Awarded at', cells.time(award.awardedAt)],
    ['Validity', award.acceptedExpired ? 'The bid had expired, and the buyer accepted it as such.' : ''],
    ['Expected delivery', cells.time(award.expectedDelivery)],
    ['Delivered at', cells.time(award.deliveredAt)],
    ['Reason', award.reason ?? ''],
  ];
}

function outcome(facts: RecordFacts): [string, Cell][] {
  const { award, awards, status, currency, itemCount } = facts.tender;
  if (!award) return [['Awarded to', status === 'cancelled' ? 'No award: the tender was cancelled' : 'No award']];
  if (awards.length === 1) return awardFacts(facts, award);
  return [
    [
      'Awarded to',
      `${counted(new Set(awards.map(({ supplierId, bidId }) => supplierId ?? bidId)).size, 'supplier')}, as listed under Awards`,
    ],
    [`Price (${currency})`, cells.money(moneySum(awards.map(({ price }) => price)))],
    ['Items', coverageText(awards.flatMap(({ itemIds }) => itemIds).length, itemCount)],
  ];
}

function awardsSection(facts: RecordFacts): Section {
  const rows = facts.tender.awards.map((award) => awardFacts(facts, award));
  const filled = rows.map((row) => row.filter((_fact, column) => rows.some((other) => other[column]![1] !== '')));
  return {
    title: 'Awards',
    header: filled[0]?.map(([label]) => label),
    slices: [filled.map((row) => row.map(([, cell]) => cell))],
  };
}

export function decisionSections(facts: RecordFacts): Section[] {
  const { tender, request, bids } = facts;
  const setAside = bids.filter(isSetAside).length;
  const decision = labelled('Decision', [
    ...outcome(facts),
    ['Set aside', setAside > 0 ? `${setAside} of ${counted(bids.length, 'bid')}, for the reasons under Set aside` : ''],
    ['Message to the others', tender.award?.messageToOthers ?? ''],
    ['Bids sorted by', bidSortLabels[request.sort]],
    ['Worth of a day of delivery', cells.money(request.sort === 'value' ? request.dayValue : null)],
  ]);
  return tender.awards.length > 1 ? [decision, awardsSection(facts)] : [decision];
}
