import { foldText, isolated, sectionsOf, subtotalsOf, type GridLine, type Item } from '@tender/models';

/** An item with its place in the list, from 1, and every price that it was given. */
export interface ItemRow extends GridLine {
  kind: 'item';
  id: string;
  number: number;
  item: Item;
}

type Sums = ReturnType<typeof subtotalsOf>;

/** A section's heading, or the foot of the list, with each bid's sum. */
export interface SumRow {
  kind: 'section' | 'total';
  id: string;
  title: string;
  itemCount: number;
  /** Added up once the row is drawn, which most never are. */
  sums: () => Sums;
}

export type GridRow = ItemRow | SumRow;

export function itemRowsOf(items: readonly Item[], lines: readonly GridLine[]): ItemRow[] {
  const prices = new Map(lines.map((line) => [line.itemId, line.prices]));
  return items.map((item, index) => {
    const { id } = item;
    return { kind: 'item', id, itemId: id, number: index + 1, item, prices: prices.get(id) ?? [] };
  });
}

function sumRow(kind: SumRow['kind'], title: string, rows: readonly ItemRow[]): SumRow {
  let sums: Sums | undefined;
  return {
    kind,
    id: `${kind} ${rows[0]?.id}`,
    title,
    itemCount: rows.length,
    sums: () => (sums ??= subtotalsOf(rows)),
  };
}

/** The whole list, each section under its subtotals, and the totals last. */
export function withSums(rows: readonly ItemRow[]): GridRow[] {
  const sections = sectionsOf(rows.map((row) => ({ section: row.item.section, row })));
  const body = sections.flatMap(({ heading, items }): GridRow[] => {
    const own = items.map(({ row }) => row);
    return heading || sections.length > 1 ? [sumRow('section', heading || 'Other items', own), ...own] : own;
  });
  return [...body, sumRow('total', 'Total', rows)];
}

const searchTexts = new WeakMap<Item, string>();

function searchTextOf(item: Item): string {
  const text = searchTexts.get(item) ?? foldText(`${item.code} ${item.description} ${item.section}`);
  searchTexts.set(item, text);
  return text;
}

export function rowsMatching(rows: ItemRow[], typed: string): ItemRow[] {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ item }) => words.every((word) => searchTextOf(item).includes(word)));
}

/** "Items 1–3, 7, 9". */
export function itemNumbersText(rows: readonly Pick<ItemRow, 'number'>[]): string {
  const runs: [number, number][] = [];
  for (const { number } of rows) {
    const last = runs.at(-1);
    if (last?.[1] === number - 1) last[1] = number;
    else runs.push([number, number]);
  }
  const text = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
  return `${rows.length === 1 ? 'Item' : 'Items'} ${text}`;
}

const MOST_NAMED = 3;

/** A few items by their descriptions, and more by their numbers alone. */
export function itemNamesText(rows: readonly ItemRow[]): string {
  if (rows.length > MOST_NAMED) return itemNumbersText(rows);
  return rows.map(({ number, item }) => `${number}. ${isolated(item.description)}`).join('; ');
}

/** Which bid each item is bought from, by the item's id. */
export type Winners = Readonly<Partial<Record<string, string>>>;
