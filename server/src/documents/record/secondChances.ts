import { nameAndCity, partCoverage, roundSaving, winnerName } from '@tender/models';

import { cells, type Section } from './document';
import type { RecordFacts } from './facts';

export function struckSections({ tender }: RecordFacts): Section[] {
  const rows = tender.struckAwards.map((award) => [
    winnerName(award),
    award.number,
    cells.money(award.price),
    cells.time(award.awardedAt),
    cells.time(award.struckAt),
    award.enteredByBuyer ? '' : award.backedOut ? 'Yes' : 'No',
    award.reason,
  ]);
  const header = [
    'Supplier',
    'Number',
    `Price (${tender.currency})`,
    'Awarded at',
    'Fell through at',
    'Backed out',
    'Reason',
  ];
  return rows.length > 0 ? [{ title: 'Awards that fell through', header, slices: [rows] }] : [];
}

export function roundSections({ tender, bids }: RecordFacts): Section[] {
  if (!tender.inFinalRound) return [];
  const isSealed = tender.leadId !== tender.id;
  const rows = tender.finalists.map((first) => {
    const last = bids.find(({ firstBidId }) => firstBidId === first.bidId);
    const final = last
      ? [cells.money(last.price), partCoverage(last) ?? '']
      : [isSealed ? 'Sealed' : 'No final offer', ''];
    return [nameAndCity(first), cells.money(first.price), partCoverage(first) ?? '', ...final];
  });
  const saving = ['Saved on the lowest offer', '', '', cells.money(isSealed ? null : roundSaving(bids), true), ''];
  const header = [
    'Supplier',
    `First offer (${tender.currency})`,
    'Items',
    `Final offer (${tender.currency})`,
    'Items in it',
  ];
  return [{ title: 'Final round', header, slices: [[...rows, saving]] }];
}

export function noticeSections({ notices }: RecordFacts): Section[] {
  const rows = notices.toReversed().map(({ createdAt, text }) => [cells.time(createdAt), text]);
  return rows.length > 0 ? [{ title: 'Notices', header: ['Time', 'Notice'], slices: [rows] }] : [];
}

export function questionSections({ questions }: RecordFacts): Section[] {
  const rows = questions.map(({ createdAt, text, answer }) => [cells.time(createdAt), text, answer ?? '']);
  return rows.length > 0 ? [{ title: 'Questions', header: ['Time', 'Question', 'Answer'], slices: [rows] }] : [];
}

const partNames = { correction: 'Correction', final_round: 'Final round' };

export function partSections({ tender }: RecordFacts): Section[] {
  const rows = tender.parts
    .filter(({ status }) => status !== 'draft')
    .map(({ kind, deadline, message }) => [
      kind ? partNames[kind] : 'Original',
      cells.time(deadline ?? undefined),
      message ?? '',
    ]);
  const header = ['Part', 'Deadline', 'Message to suppliers'];
  return rows.length > 1 ? [{ title: 'Corrections and rounds', header, slices: [rows] }] : [];
}
