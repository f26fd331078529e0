// A mail may have waited for a day, so whether it should still go is judged here, as it is written.
import { confirmationLetter, resetLetter } from './accountLetters';
import { digestLetter } from './digestLetter';
import { invitationLetter, linkLetter } from './invitationLetters';
import type { Letter } from './letter';
import { mailboxOf } from '../../features/accounts/emails';
import { isActive, userById } from '../../features/accounts/queries';
import { isStopped, stopPage, stopToken } from '../../features/notifications/stopping';
import type { QueuedMail } from '../../platform/database/tables';
import { sha256 } from '../../platform/secrets';
import type { Context } from '../../purchase/context';

async function withStop({ db, publicUrl }: Context, mailbox: string, letter: Letter | null): Promise<Letter | null> {
  if (!letter) return null;
  const token = await stopToken(db, mailbox);
  const stop = { pageUrl: publicUrl() + stopPage(token), oneClickUrl: `${publicUrl()}/mail/stop?token=${token}` };
  return { ...letter, stop };
}

/** Null if there is no longer anything to say, or anyone to say it to. */
export async function compose(context: Context, mail: QueuedMail): Promise<Letter | 'stopped' | null> {
  const { db } = context;
  const { kind, recipientId, address } = mail;
  const reader = recipientId === null ? null : await userById(db, recipientId);
  if (reader && !isActive(reader)) return null;
  if (kind === 'confirmation') return reader && confirmationLetter(context, reader);
  if (kind === 'reset') return reader && resetLetter(context, reader);

  const mailbox = mailboxOf(address);
  if (reader?.wantsMail === 0 || (await isStopped(db, mailbox))) return 'stopped';
  if (kind === 'digest' || kind === 'new_tenders')
    return reader && withStop(context, mailbox, await digestLetter(context, { ...mail, kind }, reader));
  const inviting = { ...mail, kind };
  const letter = reader ? await invitationLetter(context, inviting, reader) : await linkLetter(context, inviting);
  return withStop(context, mailbox, letter);
}

/** For a letter that certainly reached nobody, so that a day of tries leaves no heap of live links. */
export async function withdrawLink({ db }: Context, { minted }: Letter): Promise<void> {
  if (!minted) return;
  const token = new URL(minted.url).hash.slice(1);
  await db.deleteFrom(minted.table).where('tokenHash', '=', sha256(token)).execute();
}
