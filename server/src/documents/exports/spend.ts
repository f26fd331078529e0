// This runs in a worker thread.
import {
  ENTERED_BY_YOU,
  fromHundredths,
  referenceText,
  savingRules,
  sumAsNumber,
  type CurrencyTotals,
  type OverviewExportRequest,
  type Saving,
  type Sum,
} from '@tender/models';

import { overviewOf, type Spend } from '../../features/decision/spend/totals';
import { cells, labelled, sheetsOf, type Cell, type Section } from '../record/document';
import { recordAsXlsx } from '../record/xlsx';

const table = (title: string, header: string[], rows: Cell[][]): Section => ({ title, header, slices: [rows] });
const moneyCell = (hundredths: number): Cell => cells.money(fromHundredths(hundredths));

/** A quote has no city, and its mark stands there. */
const placeOf = (supplierId: string | null, city: string): string => (supplierId === null ? ENTERED_BY_YOU : city);

/** A sum that a spreadsheet would round stays text. */
function sumCell(sum: Sum): Cell {
  const amount = sumAsNumber(sum);
  return amount === null ? sum : cells.money(amount);
}

const tallyCells = ({ tenderCount, total }: { tenderCount: number; total: Sum }): Cell[] => [
  cells.whole(tenderCount),
  sumCell(total),
];
const savingCells = (saving: Saving): Cell[] => [
  saving ? sumCell(saving.saved) : '',
  cells.whole(saving?.tenderCount ?? 0),
];

function totalSections(currencies: CurrencyTotals[]): Section[] {
  return [
    table(
      'Totals',
      [
        'Currency',
        'Tenders',
        'Awarded',
        'Saving against budget',
        'Tenders held against a budget',
        'Saving against median bid',
        'Tenders held against a median',
      ],
      currencies.map((each) => [
        each.currency,
        ...tallyCells(each),
        ...savingCells(each.budget),
        ...savingCells(each.median),
      ]),
    ),
    table(
      'By supplier',
      ['Supplier', 'City', 'Currency', 'Tenders', 'Awarded'],
      currencies.flatMap(({ currency, suppliers }) =>
        suppliers.map((each) => [each.orgName, placeOf(each.id, each.city), currency, ...tallyCells(each)]),
      ),
    ),
    table(
      'By category',
      ['Category', 'Currency', 'Tenders', 'Awarded'],
      currencies.flatMap(({ currency, categories }) =>
        categories.map((each) => [each.category, currency, ...tallyCells(each)]),
      ),
    ),
  ];
}

function purchaseSections(purchases: Spend[]): Section[] {
  const heldAgainst = (measure: number | null, total: number): Cell[] =>
    measure === null ? ['', ''] : [moneyCell(measure), moneyCell(measure - total)];
  return [
    table(
      'Tenders',
      [
        'Reference',
        'Title',
        'Category',
        'Awarded at',
        'Currency',
        'Awarded',
        'Budget',
        'Saving against budget',
        'Median bid',
        'Saving against median bid',
      ],
      purchases.map(({ reference, title, category, awardedAt, currency, total, budget, median }) => [
        referenceText(reference),
        title,
        category,
        { time: awardedAt },
        currency,
        moneyCell(total),
        ...heldAgainst(budget, total),
        ...heldAgainst(median, total),
      ]),
    ),
    table(
      'Awards',
      ['Reference', 'Title', 'Supplier', 'City', 'Currency', 'Awarded'],
      purchases.flatMap(({ reference, title, currency, awards }) =>
        awards.map(({ supplierId, orgName, city, amount }) => [
          referenceText(reference),
          title,
          orgName,
          placeOf(supplierId, city),
          currency,
          moneyCell(amount),
        ]),
      ),
    ),
  ];
}

export async function writeOverview({
  slices,
  request,
}: {
  slices: AsyncIterable<Spend[]>;
  request: OverviewExportRequest;
}): Promise<Uint8Array> {
  const purchases: Spend[] = [];
  for await (const slice of slices) purchases.push(...slice);
  const { currencies } = await overviewOf([purchases]);
  const about = labelled('About', [
    ['Awarded from', cells.time(request.from)],
    ['Awarded before', cells.time(request.before)],
    ['Budget', savingRules.budget],
    ['Median bid', savingRules.median],
  ]);
  const sections = [...totalSections(currencies), ...purchaseSections(purchases), about];
  return recordAsXlsx(sheetsOf(request.timeZone, sections));
}
