// A stranger can cause these for any address, so they hold no text of a user's.
import type { Letter } from './letter';
import { CONFIRMATION_LINK_DAYS, createConfirmationLink } from '../../features/accounts/confirmation';
import { addResetLink, RESET_LINK_HOURS } from '../../features/accounts/passwords';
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

export async function resetLetter(context: Context, reader: Row<'users'>): Promise<Letter> {
  const url = await addResetLink(context, reader.id);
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
