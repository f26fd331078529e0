import {
  coverageText,
  excerpt,
  moneyDifference,
  sectionsOf,
  subtotalsOf,
  winnerName,
  type Basket,
  type Item,
  type PriceTable,
} from '@tender/models';

import { cells, slicesOf, type Cell, type Section } from './document';
import type { RecordFacts } from './facts';
import { gridColumns } from './offers';
import { priceTableOf } from '../../features/decision/comparison/grid';

/** What fits across a page, or within a sheet's columns, beside the item's own. */
const BIDS_IN_A_TABLE = { html: 4, xlsx: 5000 };
const farOffWords = { low: 'Far below the others', high: 'Far above the others' };

type Line = Item & { place: number };

/** The columns that say which item a row is about. */
interface Stub {
  header: string[];
  ofLine: (line: Line) => Cell[];
  ofCaption: (text: string) => Cell[];
}

export const itemHeader = ['No.', 'Code', 'Description', 'Quantity', 'Unit'];

export function itemCells({ code, description, quantity, unit }: Item, number: number): Cell[] {
  return [cells.whole(number), code, description, cells.quantity(quantity), unit];
}

/** A heading or a sum's name stands in the description's column. */
export const captionCells = (text: string): Cell[] => ['', '', text, '', ''];

function fullStub({ tender }: RecordFacts): Stub {
  const winners = new Map(tender.awards.flatMap((award) => award.itemIds.map((id) => [id, winnerName(award)])));
  const ifAwarded = <Shown>(cell: Shown): Shown[] => (tender.award ? [cell] : []);
  return {
    header: [...itemHeader, ...ifAwarded('Awarded to')],
    ofLine: (line) => [...itemCells(line, line.place + 1), ...ifAwarded(winners.get(line.id) ?? 'Not bought')],
    ofCaption: (text) => [...captionCells(text), ...ifAwarded('')],
  };
}

/** The first table describes each item whole, so the later ones only name it. */
const shortStub: Stub = {
  header: ['No.', 'Item'],
  ofLine: ({ place, description }) => [cells.whole(place + 1), excerpt(description)],
  ofCaption: (text) => ['', text],
};

/** One row at a time, so that a wide table is never in memory whole. */
function* gridRows(table: PriceTable, lines: Line[], bidIds: string[], stub: Stub): Iterable<Cell[]> {
  function lineRow(line: Line): Cell[] {
    const prices = new Map(table.lineAt(line.place, bidIds).prices.map((price) => [price.bidId, price]));
    const offers = bidIds.flatMap((id) => {
      const price = prices.get(id);
      return [cells.unitPrice(price?.unitPrice ?? null), cells.money(price?.total ?? null, price?.isLowest)];
    });
    return [...stub.ofLine(line), ...offers];
  }

  function sumRow(name: string, some: Line[]): Cell[] {
    const places = some.map(({ place }) => place);
    const subtotals = subtotalsOf(table.lines(places, bidIds));
    const sums = bidIds.flatMap((id) => {
      const { total = null, pricedItems = 0 } = subtotals.get(id) ?? {};
      return [pricedItems < some.length ? coverageText(pricedItems, some.length) : '', cells.money(total)];
    });
    return [...stub.ofCaption(name), ...sums];
  }

  for (const { heading, items } of sectionsOf(lines)) {
    if (heading) yield stub.ofCaption(heading);
    for (const line of items) yield lineRow(line);
    if (heading) yield sumRow(`Subtotal: ${heading}`, items);
  }
  yield sumRow('Total', lines);
}

function gridSections(facts: RecordFacts, table: PriceTable): Section[] {
  const { tender, items, request } = facts;
  const bids = gridColumns(facts.bids);
  const lines = items.map((item, place) => ({ ...item, place }));
  const width = BIDS_IN_A_TABLE[request.format];
  const headerOf = ({ heading }: { heading: string }): string[] => [`${heading}: unit price`, `${heading}: total`];
  return Array.from({ length: Math.max(1, Math.ceil(bids.length / width)) }, (_, part) => {
    const some = bids.slice(part * width, (part + 1) * width);
    const bidIds = some.map(({ id }) => id);
    const stub = part === 0 ? fullStub(facts) : shortStub;
    return {
      title: bids.length > width ? `Items, part ${part + 1}` : 'Items',
      caption: `In ${tender.currency}. The lowest total of each line is in bold.`,
      header: [...stub.header, ...some.flatMap(headerOf)],
      slices: slicesOf(gridRows(table, lines, bidIds, stub)),
    };
  });
}

function basketsSection({ tender }: RecordFacts, baskets: Basket[], nameOf: (bidId: string) => string): Section {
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

function* remarkRows(table: PriceTable, items: Item[], nameOf: (bidId: string) => string): Iterable<Cell[]> {
  for (const place of items.keys()) {
    for (const { bidId, unitPrice, note = '', farOff } of table.lineAt(place).prices) {
      if (note || farOff)
        yield [
          cells.whole(place + 1),
          nameOf(bidId),
          cells.unitPrice(unitPrice),
          farOff ? farOffWords[farOff] : '',
          note,
        ];
    }
  }
}

export async function itemSections(facts: RecordFacts): Promise<Section[]> {
  if (facts.items.length === 0) return [];
  const table = await priceTableOf(facts);
  const names = new Map(gridColumns(facts.bids).map(({ id, heading }) => [id, heading]));
  const nameOf = (bidId: string): string => names.get(bidId) ?? '';
  return [
    basketsSection(facts, table.baskets(), nameOf),
    ...gridSections(facts, table),
    {
      title: 'Line notes',
      header: ['No.', 'Supplier', 'Unit price', 'Flag', 'Note'],
      slices: slicesOf(remarkRows(table, facts.items, nameOf)),
    },
  ];
}
