import { buyerOnlyEvents, toTimestamp, type HistoryEntry, type Page, type PageRequest } from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import { streamOfSlices } from '../../platform/database/slices';
import type { Db, Row, Tables } from '../../platform/database/tables';
import { readCountedPage } from '../../platform/paging';
import { visiblePart } from '../../purchase/access';
import type { Actor, Context } from '../../purchase/context';
import { isReplaced, partsSeenBy, type Purchase } from '../../purchase/parts';

const SLICE_ROWS = 1000;

interface History {
  rows: SelectQueryBuilder<Tables, 'history', Row<'history'>>;
  view: (row: Row<'history'>) => HistoryEntry;
}

/** One history for all the parts that the reader can see. */
async function historyOf(db: Db, reader: Actor, purchase: Purchase): Promise<History> {
  const { contest } = purchase;
  const seen = await partsSeenBy(db, reader, purchase);
  const parts = seen.filter(({ row }) => row.publishedAt !== null || row.id === contest.id);
  const kinds = new Map(parts.map(({ row, kind }) => [row.id, kind]));
  let rows = db
    .selectFrom('history')
    .selectAll()
    .where('tenderId', 'in', [...kinds.keys()])
    .orderBy('num');
  // That a part was replaced is told by the publishing of its correction.
  for (const { row } of parts.filter((part) => isReplaced(part.row)))
    rows = rows.where((eb) => eb.not(eb.and({ tenderId: row.id, event: 'cancelled' })));

  if (reader.role === 'supplier') {
    // Nothing tells a supplier one award from another, so one that fell through is left out.
    const reopenings = db.selectFrom('history').where('tenderId', '=', contest.id).where('event', '=', 'reopened');
    const lastReopening = reopenings.select(({ fn, lit }) => fn.coalesce(fn.max('num'), lit(0)).as('num'));
    rows = rows
      .where('event', 'not in', buyerOnlyEvents)
      .where((eb) => eb.or([eb('event', '<>', 'awarded'), eb('num', '>', lastReopening)]));
  }
  return {
    rows,
    view: ({ tenderId, event, at }) => ({ event, at: toTimestamp(at), part: kinds.get(tenderId) ?? undefined }),
  };
}

/** The whole history, which can be very long. */
export async function historySlices(
  db: Db,
  reader: Actor,
  purchase: Purchase,
): Promise<ReadableStream<HistoryEntry[]>> {
  const { rows, view } = await historyOf(db, reader, purchase);
  let after = 0;
  return streamOfSlices(async () => {
    const slice = await rows.where('num', '>', after).limit(SLICE_ROWS).execute();
    after = slice.at(-1)?.num ?? after;
    return slice.map(view);
  });
}

export async function readHistory(
  context: Context,
  actor: Actor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<HistoryEntry>> {
  const { purchase } = await visiblePart(context, actor, tenderId);
  const { rows, view } = await historyOf(context.db, actor, purchase);
  return readCountedPage(rows, request, view);
}
