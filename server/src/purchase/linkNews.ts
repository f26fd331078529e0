// An invitee without an account has no inbox. A tender keeps its news once, and each link notes how much it is owed.
import { MINUTE, type AudienceKind } from '@tender/models';
import { expressionBuilder } from 'kysely';

import type { Db, Tables } from '../platform/database/tables';

/** News gathers for so long, to share one mail. Mail that met a cap is tried again after as long. */
export const MAIL_RUN_PAUSE = MINUTE;

const link = expressionBuilder<Tables, 'inviteLinks'>();

/** The links that belong to their tender's audience. */
export const isListening = link.and({ claimedBy: null, revokedAt: null, declinedAt: null });

/** The links whose address takes mail, for all that is known. */
export const takesMail = link('email', 'is not', null).and(
  link('mail', 'is', null).or('mail', 'not in', ['refused', 'stopped']),
);

/** One that has yet to hear of the tender at all will read it as it is then. */
const knowsOfTender = link.or([
  link('owedMail', 'is', null),
  link('owedMail', '=', 'reminded'),
  link('sharedAt', 'is not', null),
  link('viewedAt', 'is not', null),
]);

/** Has the tender's owed mail seen to by then, or sooner if that is planned already. */
export async function planMailRun(db: Db, tenderId: string, dueAt: number): Promise<void> {
  await db
    .insertInto('mailRuns')
    .values({ tenderId, dueAt })
    .onConflict((clash) => clash.column('tenderId').doUpdateSet({ dueAt }).where('mailRuns.dueAt', '>', dueAt))
    .execute();
}

export async function lastNewsOf(db: Db, tenderId: string): Promise<number> {
  const last = db.selectFrom('linkNews').select('seq').where('tenderId', '=', tenderId).orderBy('seq', 'desc').limit(1);
  return (await last.executeTakeFirst())?.seq ?? 0;
}

/** It takes the same few statements for any number of links. The tender is locked. */
export async function oweNews(
  db: Db,
  news: { tenderId: string; kind: AudienceKind; textId?: string },
  now: number,
): Promise<void> {
  const { tenderId } = news;
  const hears = link.and([link('tenderId', '=', tenderId), isListening, takesMail, knowsOfTender]);
  if (!(await db.selectFrom('inviteLinks').select('id').where(hears).limit(1).executeTakeFirst())) return;
  const last = await lastNewsOf(db, tenderId);
  await db
    .insertInto('linkNews')
    .values({ ...news, seq: last + 1 })
    .execute();
  await db.updateTable('inviteLinks').set({ newsAfter: last }).where(hears).where('newsAfter', 'is', null).execute();
  await planMailRun(db, tenderId, now + MAIL_RUN_PAUSE);
}
