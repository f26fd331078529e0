// A stop token is a mailbox and its signature. Nothing is stored for it, so the link in any old mail still works.
import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Db } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import type { Context } from '../../purchase/context';
import { writeAs } from '../../purchase/write';

const TOKEN = /^([\da-f]{64})[\da-f]{32}$/;

export async function stopToken(db: Db, mailbox: string): Promise<string> {
  const { secret } = await db.selectFrom('stopKey').select('secret').executeTakeFirstOrThrow();
  return mailbox + createHmac('sha256', secret).update(mailbox).digest('hex').slice(0, 32);
}

/** The page that asks before it stops anything. */
export const stopPage = (token: string): string => `/app/stop#${encodeURIComponent(token)}`;

export async function isStopped(db: Db, mailbox: string): Promise<boolean> {
  const stop = db.selectFrom('stoppedMailboxes').select('mailbox').where('mailbox', '=', mailbox);
  return (await stop.executeTakeFirst()) !== undefined;
}

export async function stopMail(context: Context, token: string): Promise<void> {
  const [, mailbox] = TOKEN.exec(token) ?? [];
  if (!mailbox || !timingSafeEqual(Buffer.from(token), Buffer.from(await stopToken(context.db, mailbox))))
    throw new Refusal(404, 'not_found', 'This link is not known here. Check that you copied all of it.');
  const owner = await context.db.selectFrom('users').select('id').where('mailbox', '=', mailbox).executeTakeFirst();
  await writeAs(context, owner?.id, async ({ db }) => {
    await db.updateTable('users').set({ wantsMail: 0 }).where('mailbox', '=', mailbox).execute();
    await db
      .insertInto('stoppedMailboxes')
      .values({ mailbox })
      .onConflict((clash) => clash.doNothing())
      .execute();
  });
}
