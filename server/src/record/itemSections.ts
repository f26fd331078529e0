import {
  coverageText,
  moneyDifference,
  nameAndCity,
  sectionsOf,
  subtotalsOf,
  type ComparedBid,
  type GridLine,
  type Item,
  type PriceGrid,
} from '@tender/models';

import { cells, type Cell, type Section } from './document';
import type { RecordFacts } from './facts';
import { gridOf } from '../comparison/grid';

/** What fits across a page beside the item's own columns. */
const BIDS_ON_A_PAGE = 4;
const farOffWords = { low: 'Far below the others', high: 'Far above the others' };

type Line = Item & GridLine & { number: number };

export const itemHeader = ['No.', 'Code', 'Description', 'Quantity', 'Unit'];

export function itemCells({ code, description, quantity, unit }: Item, number: number): Cell[] {
  return [cells.whole(number), code, description, cells.quantity(quantity), unit];
}

/** A heading or a sum's name stands in the description's column. */
export const captionCells = (text: string): Cell[] => ['', '', text, '', ''];

function gridSection({ tender }: RecordFacts, title: string, lines: Line[], bids: ComparedBid[]): Section {
  const winners = new Map(
    tender.awards.flatMap(({ itemIds, supplierName: orgName, supplierCity: city }) =>
      itemIds.map((id) => [id, nameAndCity({ orgName, city })]),
    ),
  );
  const ifAwarded = (cell: Cell): Cell[] => (tender.award ? [cell] : []);

  function lineRow(line: Line): Cell[] {
    const prices = new Map(line.prices.map((price) => [price.bidId, price]));
    const offers = bids.flatMap(({ id }) => {
      const price = prices.get(id);
      return [cells.unitPrice(price?.unitPrice ?? null), cells.money(price?.total ?? null, price?.isLowest)];
    });
    return [...itemCells(line, line.number), ...ifAwarded(winners.get(line.id) ?? 'Not bought'), ...offers];
  }

  function sumRow(name: string, some: Line[]): Cell[] {
    const subtotals = subtotalsOf(some);
    const sums = bids.flatMap(({ id }) => {
      const { total = null, pricedItems = 0 } = subtotals.get(id) ?? {};
      return [pricedItems < some.length ? coverageText(pricedItems, some.length) : '', cells.money(total)];
    });
    return [...captionCells(name), ...ifAwarded(''), ...sums];
  }

  const rows = sectionsOf(lines).flatMap(({ heading, items }) =>
    heading
      ? [captionCells(heading), ...items.map(lineRow), sumRow(`Subtotal: ${heading}`, items)]
      : items.map(lineRow),
  );
  const bidHeader = bids.flatMap(({ supplier }) =>
    ['unit price', 'total'].map((figure) => `${nameAndCity(supplier)}: ${figure}`),
  );
  return {
    title,
    caption: `In ${tender.currency}. The lowest total of each line is in bold.`,
    header: [...itemHeader, ...(tender.award ? ['Awarded to'] : []), ...bidHeader],
    slices: [[...rows, sumRow('Total', lines)]],
  };
}

/** A sheet has room for every bid. On paper they come a few at a time. */
function gridSections(facts: RecordFacts, lines: Line[]): Section[] {
  const { bids, request } = facts;
  if (request.format === 'xlsx' || bids.length <= BIDS_ON_A_PAGE) return [gridSection(facts, 'Items', lines, bids)];
  return Array.from({ length: Math.ceil(bids.length / BIDS_ON_A_PAGE) }, (_, page) => {
    const some = bids.slice(page * BIDS_ON_A_PAGE, (page + 1) * BIDS_ON_A_PAGE);
    return gridSection(facts, `Items, part ${page + 1}`, lines, some);
  });
}

function basketsSection({ tender }: RecordFacts, { baskets }: PriceGrid, nameOf: (bidId: string) => string): Section {
  const rows = baskets.map(({ bidIds, total }, index) => [
    cells.whole(bidIds.length),
    bidIds.map(nameOf).join('\n'),
    cells.money(total),
    cells.money(index === 0 ? null : moneyDifference(baskets[0]!.total, total)),
  ]);
  return {
    title: 'Baskets',
    caption: 'The cheapest ways to buy every item that anyone priced.',
    header: ['Suppliers', 'From', `Total (${tender.currency})`, 'Saving over the first'],
    slices: [rows],
  };
}

export function itemSections(facts: RecordFacts): Section[] {
  if (facts.items.length === 0) return [];
  const grid = gridOf(facts.grid);
  const lines = facts.items.map((item, index) => ({ ...item, ...grid.items[index]!, number: index + 1 }));
  const names = new Map(facts.bids.map(({ id, supplier }) => [id, nameAndCity(supplier)]));
  const nameOf = (bidId: string): string => names.get(bidId) ?? '';
  const remarks = lines.flatMap(({ number, prices }) =>
    prices
      .filter(({ note, farOff }) => note ?? farOff)
      .map(({ bidId, unitPrice, note = '', farOff }) => [
        cells.whole(number),
        nameOf(bidId),
        cells.unitPrice(unitPrice),
        farOff ? farOffWords[farOff] : '',
        note,
      ]),
  );
  return [
    basketsSection(facts, grid, nameOf),
    ...gridSections(facts, lines),
    { title: 'Line notes', header: ['No.', 'Supplier', 'Unit price', 'Flag', 'Note'], slices: [remarks] },
  ];
}
