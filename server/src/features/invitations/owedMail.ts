// Mail that a tender owes its invitees: what was held back, reminders to all, and the news for its links.
import { isHeldBack, type InvitingKind, type MailFate } from '@tender/models';
import { sql } from 'kysely';

import { accountAddressees, judge, linkAddressees, mailInvitees } from './mailing';
import type { TenderChange } from '../../purchase/change';
import { changeTender } from '../../purchase/changeTender';
import type { Context } from '../../purchase/context';
import { isListening, lastNewsOf, MAIL_RUN_PAUSE, planMailRun } from '../../purchase/linkNews';
import { queueMail } from '../../purchase/outbox';

/** Few enough that the tender's lock, and the server, are held only briefly. */
const INVITEES_AT_ONCE = 50;

export const NO_NEWS = { newsAfter: null, isNewsHeld: 0 } as const;

/** Deals with the next invitees after this id, and names the last if more may follow. */
type Slice = (change: TenderChange, afterId: string) => Promise<string | undefined>;

const lastOfFull = (rows: { id: string }[]): string | undefined => rows[INVITEES_AT_ONCE - 1]?.id;

function byKind<Invitee extends { owedMail: InvitingKind | null }>(rows: Invitee[]): [InvitingKind, Invitee[]][] {
  const kinds = new Set(rows.flatMap(({ owedMail }) => owedMail ?? []));
  return [...kinds].map((kind) => [kind, rows.filter(({ owedMail }) => owedMail === kind)]);
}

/** Forgets what there is no longer any reason, or any way, to send. */
async function dropLapsed({ db, tender, sendsMail }: TenderChange): Promise<void> {
  const isRunning = sendsMail && tender.status === 'published';
  const invitations = db.updateTable('invitations').where('tenderId', '=', tender.id);
  const links = db.updateTable('inviteLinks').where('tenderId', '=', tender.id);
  const unsent = { owedMail: null, mail: sql<MailFate | null>`nullif(mail, 'queued')` };
  await invitations
    .set(unsent)
    .where('owedMail', 'is not', null)
    .$if(isRunning, (rows) => rows.where('status', '=', 'declined'))
    .execute();
  await links
    .set(unsent)
    .where('owedMail', 'is not', null)
    .$if(isRunning, (rows) => rows.where(({ not }) => not(isListening)))
    .execute();
  await links
    .set(NO_NEWS)
    .where('newsAfter', 'is not', null)
    .$if(isRunning || (sendsMail && tender.status === 'cancelled'), (rows) => rows.where(({ not }) => not(isListening)))
    .execute();
}

const mailAccounts: Slice = async (change, afterId) => {
  const { db, tender } = change;
  const owed = await db
    .selectFrom('invitations')
    .select(['id', 'supplierId', 'owedMail'])
    .where('tenderId', '=', tender.id)
    .where('owedMail', 'is not', null)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(INVITEES_AT_ONCE)
    .execute();
  for (const [kind, rows] of byKind(owed))
    await mailInvitees(change, 'invitations', kind, await accountAddressees(db, rows));
  return lastOfFull(owed);
};

const linksAfter = ({ db, tender }: TenderChange, afterId: string) =>
  db
    .selectFrom('inviteLinks')
    .select(['id', 'email', 'owedMail', 'newsAfter'])
    .where('tenderId', '=', tender.id)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(INVITEES_AT_ONCE);

const mailLinks: Slice = async (change, afterId) => {
  const owed = await linksAfter(change, afterId).where('owedMail', 'is not', null).execute();
  for (const [kind, rows] of byKind(owed))
    await mailInvitees(change, 'inviteLinks', kind, await linkAddressees(change.db, rows));
  return lastOfFull(owed);
};

const mailNews: Slice = async (change, afterId) => {
  const { db, tender, now } = change;
  const owed = await linksAfter(change, afterId)
    .where('newsAfter', 'is not', null)
    .$narrowType<{ newsAfter: number }>()
    .execute();
  if (owed.length === 0) return undefined;
  const judged = new Map(
    (await judge(change, 'inviteLinks', await linkAddressees(db, owed))).map((one) => [one.id, one]),
  );
  const news = { kind: 'link_news', senderId: tender.buyerId, upToSeq: await lastNewsOf(db, tender.id) } as const;
  const mails = owed.flatMap(({ id, newsAfter }) => {
    const addressee = judged.get(id);
    return addressee && !addressee.bar
      ? { ...news, address: addressee.address, inviteeId: id, afterSeq: newsAfter }
      : [];
  });
  await queueMail(db, mails, now);
  for (const isHeld of [true, false]) {
    const ids = owed.map(({ id }) => id).filter((id) => isHeldBack(judged.get(id)?.bar) === isHeld);
    if (ids.length > 0)
      await db
        .updateTable('inviteLinks')
        .set(isHeld ? { isNewsHeld: 1 } : NO_NEWS)
        .where('id', 'in', ids)
        .execute();
  }
  return lastOfFull(owed);
};

async function planNextRun({ db, tender, now }: TenderChange): Promise<void> {
  const links = db
    .selectFrom('inviteLinks')
    .select('id')
    .where('tenderId', '=', tender.id)
    .where((eb) => eb('owedMail', 'is not', null).or('newsAfter', 'is not', null));
  const invitations = db
    .selectFrom('invitations')
    .select('id')
    .where('tenderId', '=', tender.id)
    .where('owedMail', 'is not', null);
  await db.deleteFrom('mailRuns').where('tenderId', '=', tender.id).execute();
  if (await links.unionAll(invitations).limit(1).executeTakeFirst())
    await planMailRun(db, tender.id, now + MAIL_RUN_PAUSE);
}

/** Queues all that the buyer's allowances let go. Each slice commits by itself, so several servers can do this at once. */
export async function sendOwedMail(caller: Context, tenderId: string): Promise<void> {
  const context = { ...caller, sending: undefined };
  await changeTender(context, tenderId, dropLapsed);
  for (const slice of [mailAccounts, mailLinks, mailNews]) {
    let next: string | undefined = '';
    while (next !== undefined) {
      const afterId: string = next;
      next = await changeTender(context, tenderId, (change) => slice(change, afterId));
    }
  }
  await changeTender(context, tenderId, planNextRun);
}
