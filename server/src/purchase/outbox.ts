import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Context } from './context';
import type { Db, Row, Tables } from '../platform/database/tables';
import { conflict } from '../platform/refusal';

export type QueuedMail = Row<'outbox'>;
type NewMail = Omit<Insertable<Tables['outbox']>, 'id' | 'dueAt' | 'createdAt'>;

/** A row says only what to write about. The text, and any link in it, is made as the mail is sent. */
export async function queueMail(db: Db, mails: NewMail[], now: number): Promise<void> {
  if (mails.length === 0) return;
  const rows = mails.map((mail): Insertable<Tables['outbox']> => ({
    ...mail,
    id: randomUUID(),
    dueAt: now,
    createdAt: now,
  }));
  await db.insertInto('outbox').values(rows).execute();
}

export async function queueAccountMail(
  db: Db,
  kind: 'confirmation' | 'reset',
  { id, email }: Row<'users'>,
  now: number,
): Promise<void> {
  if (email !== null) await queueMail(db, [{ kind, address: email, recipientId: id }], now);
}

export function requireMail({ sendsMail }: Context): void {
  if (!sendsMail) throw conflict('mail_off', 'This server sends no mail. Ask whoever runs it.');
}
