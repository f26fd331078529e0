import { nameAndCity, partCoverage, roundSaving } from '@tender/models';

import { cells, type Section } from './document';
import type { RecordFacts } from './facts';

export function struckSections({ tender }: RecordFacts): Section[] {
  const rows = tender.struckAwards.map((award) => [
    nameAndCity({ orgName: award.supplierName, city: award.supplierCity }),
    cells.money(award.price),
    cells.time(award.awardedAt),
    cells.time(award.struckAt),
    award.backedOut ? 'Yes' : 'No',
    award.reason,
  ]);
  const header = ['Supplier', `Price (${tender.currency})`, 'Awarded at', 'Fell through at', 'Backed out', 'Reason'];
  return rows.length > 0 ? [{ title: 'Awards that fell through', header, slices: [rows] }] : [];
}

export function roundSections({ tender, bids }: RecordFacts): Section[] {
  if (tender.finalists.length === 0) return [];
  const rows = tender.finalists.map((first) => {
    const last = bids.find(({ supplierId }) => supplierId === first.supplierId);
    const final = last ? [cells.money(last.price), partCoverage(last) ?? ''] : ['No final offer', ''];
    return [nameAndCity(first), cells.money(first.price), partCoverage(first) ?? '', ...final];
  });
  const saving = ['Saved on the lowest offer', '', '', cells.money(roundSaving(tender.finalists, bids), true), ''];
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
