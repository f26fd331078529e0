// A stranger can cause these for any address, so they hold no text of a user's.
import type { Letter } from './letter';
import { CONFIRMATION_LINK_DAYS, createConfirmationLink } from '../../features/accounts/confirmation';
import { addResetLink, FIRST_PASSWORD_LINK_DAYS, RESET_LINK_HOURS } from '../../features/accounts/passwords';
import type { Row } from '../../platform/database/tables';
import type { Context } from '../../purchase/context';

export async function confirmationLetter(context: Context, reader: Row<'users'>): Promise<Letter | null> {
  if (reader.mailbox !== null) return null;
  const url = await createConfirmationLink(context, reader.id);
  const lines = [
    'Someone signed up to Tender Management with this address.',
    reader.role === 'buyer'
      ? 'Once you have confirmed it, your invitations are mailed for you, and news of your tenders reaches you here.'
      : 'Once you have confirmed it, invitations and news of your bids reach you here.',
    `The link works for ${CONFIRMATION_LINK_DAYS} days. If you did not sign up, do not open it.`,
  ];
  return {
    subject: 'Confirm your address for Tender Management',
    heading: 'Is this your address?',
    sections: [{ action: 'Confirm my address', url, lines }],
    minted: { url, table: 'confirmationLinks' },
  };
}

async function firstPasswordLetter(context: Context, reader: Row<'users'>): Promise<Letter> {
  const url = await addResetLink(context, reader.id, 'first');
  const lines = [
    'An invitation to this address was used to make a supplier account at Tender Management. It has no password yet.',
    'Choose one to reach your bid from any device. That signs out everyone who came in by the invitation, so do it too if that was not you.',
    `The link works once, within ${FIRST_PASSWORD_LINK_DAYS} days. After that, use Forgot password. Do not forward this mail.`,
  ];
  return {
    subject: 'Choose a password for Tender Management',
    heading: 'Your account is ready',
    sections: [{ action: 'Choose a password', url, lines }],
    minted: { url, table: 'resetLinks' },
  };
}

export async function resetLetter(context: Context, reader: Row<'users'>): Promise<Letter> {
  if (reader.passwordHash === null) return firstPasswordLetter(context, reader);
  const url = await addResetLink(context, reader.id, 'reset');
  const lines = [
    `The link works once, within ${RESET_LINK_HOURS} hours.`,
    'If you did not ask for it, ignore this mail. Your password stays as it is.',
  ];
  return {
    subject: 'Reset your password for Tender Management',
    heading: 'Forgot your password?',
    sections: [{ action: 'Choose a new password', url, lines }],
    minted: { url, table: 'resetLinks' },
  };
}
