import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Db, Tables } from '../database/tables';

type NewMail = Omit<Insertable<Tables['outbox']>, 'id' | 'dueAt' | 'createdAt'>;

/** A row says only what to write about. The text, and any link in it, is made as the mail is sent. */
export async function queueMail(db: Db, mails: NewMail[], now: number): Promise<void> {
  if (mails.length === 0) return;
  await db
    .insertInto('outbox')
    .values(mails.map((mail) => ({ ...mail, id: randomUUID(), dueAt: now, createdAt: now })))
    .execute();
}
