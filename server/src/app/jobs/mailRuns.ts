import { sendOwedMail } from '../../features/invitations/owedMail';
import type { Context } from '../../purchase/context';

/** An unconfirmed buyer's tenders stay due, so their mail goes as soon as she confirms. */
export async function makeMailRuns(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('mailRuns')
    .innerJoin('tenders', 'tenders.id', 'mailRuns.tenderId')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .select('tenderId')
    .where('dueAt', '<=', context.now())
    .$if(context.sendsMail, (runs) =>
      runs.where((eb) =>
        eb('mailbox', 'is not', null)
          .or('deletedAt', 'is not', null)
          .or('status', 'not in', ['published', 'cancelled']),
      ),
    )
    .orderBy('dueAt')
    .orderBy('tenders.num')
    .execute();
  for (const { tenderId } of due) if (!context.news.closed) await sendOwedMail(context, tenderId);
}
