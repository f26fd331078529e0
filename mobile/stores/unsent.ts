import { useAttempts } from '@/services/core/attempts';
import { abandonWrites } from '@/services/core/writes';

import { useUnsentForms } from './unsentForms';
import { useUnsentItems } from './unsentItems';

// All that the session needs to know of drafts and unconfirmed writes.

/** Brings this account's into this tab. Any other account's leave the device. */
export async function openUnsent(ownerId: string): Promise<void> {
  await Promise.all([useUnsentForms, useUnsentItems, useAttempts].map(async ({ persist }) => persist.rehydrate()));
  if ((useUnsentForms.getState().ownerId ?? ownerId) !== ownerId) await forgetUnsent();
  useUnsentForms.setState({ ownerId });
}

/** This tab lets go of them, and they stay on the device for their account's next sign-in. */
export function closeUnsent(): void {
  abandonWrites();
}

/** Closes them, and removes them from the device. */
export function forgetUnsent(): Promise<void> {
  closeUnsent();
  useUnsentForms.setState({ ownerId: undefined, forms: {} });
  useUnsentItems.setState({ lists: {} });
  useAttempts.setState({ attempts: [] });
  return Promise.resolve();
}
