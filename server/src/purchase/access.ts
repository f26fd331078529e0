import { biddingRefusal } from '@tender/models';

import { wayOn, type TenderRow } from './change';
import { timeOf, type Actor, type Context } from './context';
import { isDueToOpen, statusAt, tryToOpen } from './opening';
import { isReplaced, purchaseOf, type Purchase } from './parts';
import { requireVisible } from './visibility';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Db } from '../platform/database/tables';
import { conflict, found } from '../platform/refusal';

export async function tenderById(db: Db, id: string): Promise<TenderRow> {
  return found(await db.selectFrom('tenders').selectAll().where('id', '=', id).executeTakeFirst(), 'tender');
}

/** The tender as it stands now: opened, if its deadline has passed. It checks no one's right to see it. */
export async function currentTender(context: Context, tenderId: string): Promise<TenderRow> {
  const tender = await tenderById(context.db, tenderId);
  if (!isDueToOpen(tender, timeOf(context))) return tender;
  return (await tryToOpen(context, tender)) ?? { ...tender, status: 'evaluating' };
}

export async function visibleTender(context: Context, actor: Actor, tenderId: string): Promise<TenderRow> {
  const tender = await currentTender(context, tenderId);
  await requireVisible(context.db, actor, tender);
  return tender;
}

const partsAround = prepared(({ db }, slot: Slots<{ tenderId: string }>) =>
  db
    .selectFrom('tenders')
    .selectAll()
    .where('purchaseId', '=', db.selectFrom('tenders').select('purchaseId').where('id', '=', slot('tenderId')))
    .orderBy('num'),
);

/** A tender with its purchase as that stands now: a final round whose deadline has passed is opened too. */
export async function visiblePart(
  context: Context,
  actor: Actor,
  tenderId: string,
): Promise<{ tender: TenderRow; purchase: Purchase }> {
  const now = timeOf(context);
  const stored = await partsAround(context.database, { tenderId });
  const due = stored.find((part) => isDueToOpen(part, now));
  if (due && (await tryToOpen(context, due))) return visiblePart(context, actor, tenderId);
  const parts = stored.map((part) =>
    part === due && part.id === tenderId ? { ...due, status: statusAt(due, now) } : part,
  );
  const tender = found(
    parts.find(({ id }) => id === tenderId),
    'tender',
  );
  await requireVisible(context.db, actor, tender);
  return { tender, purchase: purchaseOf(parts) };
}

/** Within a change, published means that the write arrived before the deadline, and that no price has been shown. */
export function requireBiddingOpen(tender: TenderRow): void {
  const refusal = biddingRefusal(tender.status, isReplaced(tender));
  if (refusal) throw conflict(refusal.code, refusal.message);
}

/** The same for a step of the buyer's, whose refusal also says what she can do. */
export function requireRunning(tender: TenderRow): void {
  const refusal = biddingRefusal(tender.status, isReplaced(tender));
  if (!refusal) return;
  const saysSoAlready = tender.status === 'draft' || isReplaced(tender);
  throw conflict(refusal.code, saysSoAlready ? refusal.message : `${refusal.message} ${wayOn(tender)}`);
}
