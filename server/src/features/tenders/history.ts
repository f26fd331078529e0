import { buyerOnlyEvents, toTimestamp, type HistoryEntry, type Page, type PageRequest } from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import { streamOfSlices } from '../../platform/database/slices';
import type { Db, Row, Tables } from '../../platform/database/tables';
import { readCountedPage } from '../../platform/paging';
import { visibleTender } from '../../purchase/access';
import type { Actor, Context } from '../../purchase/context';

const SLICE_ROWS = 1000;

export type HistoryRow = Pick<Row<'history'>, 'num' | 'event' | 'at'>;

function historyOf(db: Db, reader: Actor, tenderId: string): SelectQueryBuilder<Tables, 'history', HistoryRow> {
  const entries = db
    .selectFrom('history')
    .select(['num', 'event', 'at'])
    .where('tenderId', '=', tenderId)
    .orderBy('num');
  if (reader.role === 'buyer') return entries;
  // Nothing tells a supplier one award from another, so one that fell through is left out.
  const reopenings = db.selectFrom('history').where('tenderId', '=', tenderId).where('event', '=', 'reopened');
  const lastReopening = reopenings.select(({ fn, lit }) => fn.coalesce(fn.max('num'), lit(0)).as('num'));
  return entries
    .where('event', 'not in', buyerOnlyEvents)
    .where((eb) => eb.or([eb('event', '<>', 'awarded'), eb('num', '>', lastReopening)]));
}

/** The whole history, which can be very long. Each slice is read only when it is asked for. */
export function historySlices(db: Db, reader: Actor, tenderId: string): ReadableStream<HistoryRow[]> {
  let after = 0;
  return streamOfSlices(async () => {
    const slice = await historyOf(db, reader, tenderId).where('num', '>', after).limit(SLICE_ROWS).execute();
    after = slice.at(-1)?.num ?? after;
    return slice;
  });
}

export async function readHistory(
  context: Context,
  actor: Actor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<HistoryEntry>> {
  await visibleTender(context, actor, tenderId);
  return readCountedPage(historyOf(context.db, actor, tenderId), request, ({ event, at }) => ({
    event,
    at: toTimestamp(at),
  }));
}
