import { usersByEmail } from '../../features/accounts/emails';
import { createResetLink, RESET_LINK_HOURS } from '../../features/accounts/passwords';
import { setSuspended } from '../../features/accounts/suspension';
import { BUYER_LINK_DAYS, createBuyerLink } from '../../features/invitations/admission';
import type { Row } from '../../platform/database/tables';
import { StartupError } from '../../platform/startupError';
import type { Context } from '../../purchase/context';
import { openContext } from '../openContext';
import type { Settings } from '../settings';

async function withContext(settings: Settings, work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(settings);
  await work(context).finally(() => context.database.close());
}

async function accountOf({ db }: Context, email: string): Promise<Row<'users'>> {
  const [user] = await usersByEmail(db, email.trim().toLowerCase());
  if (!user) throw new StartupError(`No account has the address ${email}.`);
  return user;
}

export function printResetLink(settings: Settings, email: string): Promise<void> {
  return withContext(settings, async (context) => {
    const user = await accountOf(context, email);
    if (user.suspendedAt !== null) throw new StartupError(`${user.email} is suspended. Run unsuspend first.`);
    console.log(await createResetLink(context, user.id));
    console.error(`Send this link to ${user.email}. It works once, within ${RESET_LINK_HOURS} hours.`);
  });
}

export function printBuyerLink(settings: Settings): Promise<void> {
  return withContext(settings, async (context) => {
    console.log(await createBuyerLink(context));
    console.error(`Send this link to the new buyer. It works once, within ${BUYER_LINK_DAYS} days.`);
  });
}

export function suspend(settings: Settings, email: string, isSuspended: boolean): Promise<void> {
  return withContext(settings, async (context) => {
    const user = await accountOf(context, email);
    await setSuspended(context, user.id, isSuspended);
    console.log(`${user.email} ${isSuspended ? 'is suspended. To undo this, run unsuspend.' : 'can sign in again.'}`);
  });
}
