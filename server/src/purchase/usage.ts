// What each account has stored lately. The quota that judges it is in quota.ts.
import { DAY } from '@tender/models';

import { deleteInSlices } from '../platform/database/slices';
import type { Db } from '../platform/database/tables';

/** A published tender or an opened bid can never be removed, so it must not count for ever. */
export const COUNTED_DAYS = 30;

const dayOf = (time: number): number => Math.floor(time / DAY);

export interface Usage {
  /** Files, and all else. */
  total: number;
  /** These two leave files out. */
  today: number;
  underTender: number;
}

export async function addUsage(db: Db, userId: string, bytesByTender: Map<string, number>, now: number): Promise<void> {
  await db
    .insertInto('storedBytes')
    .values([...bytesByTender].map(([tenderId, bytes]) => ({ userId, tenderId, day: dayOf(now), bytes })))
    .onConflict((clash) =>
      clash
        .columns(['userId', 'tenderId', 'day'])
        .doUpdateSet((eb) => ({ bytes: eb('storedBytes.bytes', '+', eb.ref('excluded.bytes')) })),
    )
    .execute();
}

/** Files are summed from their own rows, so removing one frees its share at once. */
export async function usageOf(db: Db, userId: string, now: number, tenderId = ''): Promise<Usage> {
  const files = db
    .selectFrom('attachments')
    .select(({ fn }) => fn.sum('sizeBytes').as('bytes'))
    .where('uploaderId', '=', userId)
    .where('uploadedAt', '>', now - COUNTED_DAYS * DAY);
  const sums = await db
    .selectFrom('storedBytes')
    .select(({ fn }) => [
      files.as('files'),
      fn.sum('bytes').as('rows'),
      fn.sum('bytes').filterWhere('day', '=', dayOf(now)).as('today'),
      fn.sum('bytes').filterWhere('tenderId', '=', tenderId).as('underTender'),
    ])
    .where('userId', '=', userId)
    .where('day', '>', dayOf(now) - COUNTED_DAYS)
    .executeTakeFirstOrThrow();
  return {
    total: Number(sums.files) + Number(sums.rows),
    today: Number(sums.today),
    underTender: Number(sums.underTender),
  };
}

/** For a draft that is removed with all that it held. */
export async function freeUsage(db: Db, userId: string, tenderId: string): Promise<void> {
  await db.deleteFrom('storedBytes').where('userId', '=', userId).where('tenderId', '=', tenderId).execute();
}

export const forgetOldUsage = (db: Db, now: number): Promise<void> =>
  deleteInSlices(db, 'storedBytes', 'day', '<=', dayOf(now) - COUNTED_DAYS);
