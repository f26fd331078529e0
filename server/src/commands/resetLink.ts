import { createResetLink, RESET_LINK_HOURS } from '../accounts/passwords';
import { userByEmail } from '../accounts/queries';
import { openContext } from '../openContext';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';

export async function printResetLink(settings: Settings, email: string): Promise<void> {
  const context = await openContext(settings);
  try {
    const user = await userByEmail(context.db, email.trim().toLowerCase());
    if (!user) throw new StartupError(`No account has the address ${email}.`);
    console.log(await createResetLink(context, user.id));
    console.error(`Send this link to ${user.email}. It works once, within ${RESET_LINK_HOURS} hours.`);
  } finally {
    await context.database.close();
  }
}
