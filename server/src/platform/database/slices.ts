import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Db, Tables } from './tables';

/** Few enough rows that changing them holds nobody up. */
const SLICE_ROWS = 500;

/** The tables that can grow past what one statement should delete, with the columns that name a row. */
const keyColumns = {
  contacts: ['id'],
  knownMailboxes: ['senderId', 'mailbox'],
  notifications: ['userId', 'seq'],
  outbox: ['id'],
  retryKeys: ['userId', 'keyHash'],
  sendings: ['id'],
  sessions: ['tokenHash'],
  storedBytes: ['userId', 'tenderId', 'day'],
} as const;

/** Repeats a statement that changes at most `limit` rows and says how many, with other work let in between, until none is left. */
export async function inSlices(change: (limit: number) => Promise<number | bigint>): Promise<void> {
  while (Number(await change(SLICE_ROWS)) === SLICE_ROWS) await nextTurn();
}

export function deleteInSlices<Table extends keyof typeof keyColumns>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  operator: '=' | '<=',
  value: string | number,
): Promise<void> {
  const key = sql.join(keyColumns[table].map((name) => sql.ref(name)));
  const doomed = sql`select ${key} from ${sql.table(table)} where ${sql.ref(column)} ${sql.raw(operator)} ${value}`;
  return inSlices(async (limit) => {
    const slice = sql`delete from ${sql.table(table)} where (${key}) in (${doomed} limit ${limit})`;
    return (await slice.execute(db)).numAffectedRows ?? 0;
  });
}

/** A long read, in which each slice is read only when it is asked for. An empty slice ends it. */
export function streamOfSlices<Row>(readSlice: () => Promise<Row[]>): ReadableStream<Row[]> {
  return new ReadableStream({
    async pull(stream) {
      const slice = await readSlice();
      if (slice.length > 0) stream.enqueue(slice);
      else stream.close();
    },
  });
}
