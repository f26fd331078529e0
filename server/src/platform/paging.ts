import type { Page, PageRequest } from '@tender/models';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

import { jsonIn } from './expected';
import { invalid } from './refusal';

const keySchemas = { number: z.int(), text: z.string().regex(/^[^\0]*$/) };

/** A list's order. Its columns are selected under their own names, and together tell any two rows apart. */
export interface ListOrder {
  direction: 'asc' | 'desc';
  columns: Record<`${string}.${string}`, keyof typeof keySchemas>;
}

const writeCursor = (keys: unknown[]): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

function readCursor(cursor: string, kinds: (keyof typeof keySchemas)[]): (string | number)[] {
  const keys = jsonIn(Buffer.from(cursor, 'base64url').toString());
  return kinds.map((kind, index) => {
    const key = keySchemas[kind].safeParse(Array.isArray(keys) ? keys[index] : undefined);
    if (!key.success) throw invalid({ cursor: 'Pass the nextCursor of an earlier page of this list.' });
    return key.data;
  });
}

/** The rows after a cursor. A page is found by its keys rather than by an offset, so the last costs what the first does. */
function afterCursor({ direction, columns }: ListOrder, cursor: string): Expression<SqlBool> {
  const keys = sql.join(readCursor(cursor, Object.values(columns)));
  return sql`(${sql.join(Object.keys(columns).map(sql.ref))}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${keys})`;
}

/** The extra row tells that there is another page. As a parameter, it would have SQLite plan the query anew at every run. */
const oneMoreThan = (limit: number): Expression<number> => sql.lit(limit + 1);

export async function readPage<DB, Table extends keyof DB, Row extends object, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: ListOrder,
  { cursor, limit }: PageRequest,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const columns = Object.keys(order.columns);
  let rest = cursor ? query.where(afterCursor(order, cursor)) : query;
  for (const column of columns) rest = rest.orderBy(sql.ref(column), order.direction);
  const rows = await rest.limit(oneMoreThan(limit)).execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: last ? writeCursor(columns.map((column) => last[column.split('.')[1] as keyof Row])) : null,
  };
}

/** One page of a short, already ordered list. Its cursor is a count, where a row number would betray hidden rows. */
export async function readCountedPage<DB, Table extends keyof DB, Row extends object, Item>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageRequest,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const offset = cursor ? Math.max(0, Number(readCursor(cursor, ['number'])[0])) : 0;
  const rows = await query.limit(oneMoreThan(limit)).offset(offset).execute();
  return {
    items: rows.slice(0, limit).map(view),
    nextCursor: rows.length > limit ? writeCursor([offset + limit]) : null,
  };
}
