import { randomUUID } from 'node:crypto';

import {
  fromTenThousandths,
  pairedItems,
  toTenThousandths,
  type Item,
  type ItemInput,
  type Quantity,
} from '@tender/models';

import type { Db } from '../../../platform/database/tables';

const listOf = (db: Db, tenderId: string) =>
  db.selectFrom('items').where('tenderId', '=', tenderId).orderBy('position');

/** The caller has shown that the reader may see the tender. */
export async function itemsOf(db: Db, tenderId: string): Promise<Item[]> {
  const rows = await listOf(db, tenderId)
    .select(['id', 'description', 'quantity', 'unit', 'code', 'section'])
    .execute();
  return rows.map(({ id, description, quantity, unit, code, section }) => ({
    id,
    description,
    quantity: fromTenThousandths(quantity),
    unit,
    code,
    section,
  }));
}

export async function quantitiesOf(db: Db, tenderId: string): Promise<Quantity[]> {
  const rows = await listOf(db, tenderId).select(['id', 'quantity']).execute();
  return rows.map(({ id, quantity }) => ({ id, quantity: fromTenThousandths(quantity) }));
}

/** An item that is the same goods as an `earlier` one keeps its id, so that a price already typed for it still fits. */
export function withIds(inputs: ItemInput[], earlier: Item[] = []): Item[] {
  return pairedItems(inputs, earlier).map(([{ description, quantity, unit = '', code = '', section = '' }, same]) => ({
    id: same?.id ?? randomUUID(),
    description,
    quantity,
    unit,
    code,
    section,
  }));
}

export async function storeItems(db: Db, tenderId: string, items: Item[]): Promise<void> {
  await db.deleteFrom('items').where('tenderId', '=', tenderId).execute();
  if (items.length === 0) return;
  const rows = items.map((item, position) => ({
    tenderId,
    position,
    ...item,
    quantity: toTenThousandths(item.quantity),
  }));
  await db.insertInto('items').values(rows).execute();
}
