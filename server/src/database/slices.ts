import { setImmediate as nextTurn } from 'node:timers/promises';

/** Few enough rows that changing them holds nobody up. */
const SLICE_ROWS = 500;

/** Repeats a statement that changes at most `limit` rows and says how many, with other work let in between, until none is left. */
export async function inSlices(change: (limit: number) => Promise<number | bigint>): Promise<void> {
  while (Number(await change(SLICE_ROWS)) === SLICE_ROWS) await nextTurn();
}
