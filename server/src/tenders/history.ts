import { buyerOnlyEvents, toTimestamp, type HistoryEntry, type Page, type PageRequest } from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import type { Actor, Context } from '../core/context';
import { readCountedPage } from '../core/paging';
import type { Db, Row, Tables } from '../database/tables';
import { visibleTender } from '../tenderChange/access';

export function historyOf(
  db: Db,
  reader: Actor,
  tenderId: string,
): SelectQueryBuilder<Tables, 'history', Pick<Row<'history'>, 'event' | 'at'>> {
  const entries = db.selectFrom('history').select(['event', 'at']).where('tenderId', '=', tenderId).orderBy('num');
  return reader.role === 'buyer' ? entries : entries.where('event', 'not in', buyerOnlyEvents);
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
