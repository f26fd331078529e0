import type { Page, PageRequest } from '@tender/models';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import { invalid } from './refusal';

const keySchemas = { number: z.int(), text: z.string().regex(/^[^\0]*$/) };

/** A list's order. Its columns are selected under their own names, and together tell any two rows apart. */
export interface ListOrder {
  direction: 'asc' | 'desc';
  columns: Record<`${string}.${string}`, keyof typeof keySchemas>;
}

const writeCursor = (keys: unknown[]): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

function readCursor(cursor: string, kinds: (keyof typeof keySchemas)[]): (string | number)[] {
  try {
    const keys = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return kinds.map((kind, index) => keySchemas[kind].parse(keys[index]));
  } catch {
    throw invalid({ cursor: 'Pass the nextCursor of an earlier page of this list.' });
  }
}

/** One page, found by its keys rather than by an offset, so the last page costs what the first does. */
export async function readPage<DB, Table extends keyof DB, Row extends object, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { direction, columns }: ListOrder,
  { cursor, limit }: PageRequest,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const names = Object.keys(columns);
  let page = names.reduce((ordered, name) => ordered.orderBy(sql.ref(name), direction), query);
  if (cursor) {
    const keys = sql.join(readCursor(cursor, Object.values(columns)));
    page = page.where(
      sql<SqlBool>`(${sql.join(names.map(sql.ref))}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${keys})`,
    );
  }
  const rows = await page.limit(limit + 1).execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last ? writeCursor(names.map((name) => last[name.split('.')[1] as keyof Row])) : null,
  };
}

/** One page of a short, already ordered list. Its cursor is a count, where a row number would betray hidden rows. */
export async function readCountedPage<DB, Table extends keyof DB, Row extends object, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageRequest,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const offset = cursor ? Math.max(0, Number(readCursor(cursor, ['number'])[0])) : 0;
  const rows = await query
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: rows.length > limit ? writeCursor([offset + limit]) : null,
  };
}
