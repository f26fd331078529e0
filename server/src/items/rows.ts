import { randomUUID } from 'node:crypto';

import {
  fromTenThousandths,
  goodsKeyOf,
  toTenThousandths,
  type Item,
  type ItemInput,
  type Quantity,
} from '@tender/models';

import type { Db } from '../database/tables';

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
  const freeIds = new Map<string, string[]>();
  for (const item of earlier) {
    const key = goodsKeyOf(item);
    freeIds.set(key, [...(freeIds.get(key) ?? []), item.id]);
  }
  return inputs.map((input) => {
    const { description, quantity, unit = '', code = '', section = '' } = input;
    return { id: freeIds.get(goodsKeyOf(input))?.shift() ?? randomUUID(), description, quantity, unit, code, section };
  });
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
