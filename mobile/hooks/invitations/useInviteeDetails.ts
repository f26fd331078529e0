import type { InvitePreview, SignUpInput } from '@tender/models';

import { useLookup } from '@/hooks/core/useLookup';
import { joiningCalls } from '@/services/entities/joining';
import type { Remote } from '@/utils/viewState';

export type InviteeDetails = Pick<SignUpInput, 'orgName' | 'email' | 'categories'>;

/** By token. A preview can be megabytes long, so Sign up does not read it again unless the page was reloaded. */
const seen = new Map<string, InviteeDetails>();

export const detailsIn = ({ contact, category }: InvitePreview): InviteeDetails => ({
  // A contact that was pasted as a bare address has that for its name.
  orgName: contact && contact.name !== contact.email ? contact.name : '',
  email: contact?.email ?? '',
  categories: [category],
});

export async function previewLink(token: string): Promise<InvitePreview> {
  const preview = await joiningCalls.preview(token);
  seen.set(token, detailsIn(preview));
  return preview;
}

/** What an invite link knows of whoever it was made for. */
export const useInviteeDetails = (token: string): Remote<InviteeDetails> =>
  useLookup(token, async () => seen.get(token) ?? detailsIn(await previewLink(token)));
