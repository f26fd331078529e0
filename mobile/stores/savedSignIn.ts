import type { Session } from '@tender/models';

import { watchSavedValue } from '@/services/device/otherTabs';
import { parseSaved, savedValues } from '@/services/device/savedValues';

const STORAGE_KEY = 'session';

/** The device's one sign-in, which all tabs of a browser share. */
export interface SavedSignIn {
  session: Session | null;
  /** The user ended the last session, so what it left unsent goes too. */
  signedOut?: boolean;
  /** Why the server ended the last session. */
  endedBecause?: string;
}

/** What this tab last read or wrote. Comparing with this keeps a sign-in alive that a full device could not save. */
let known: string | null = null;

const signInOf = (text: string | null): SavedSignIn =>
  parseSaved<{ state?: SavedSignIn }>(text)?.state ?? { session: null };

export async function loadSignIn(): Promise<SavedSignIn> {
  known = await savedValues.getItem(STORAGE_KEY);
  return signInOf(known);
}

export async function saveSignIn(state: SavedSignIn): Promise<void> {
  await savedValues.setItem(STORAGE_KEY, JSON.stringify({ state, version: 0 }));
  known = await savedValues.getItem(STORAGE_KEY);
}

/** Whether another tab has saved a sign-in that this one has not loaded. */
export const isSignInStale = async (): Promise<boolean> => (await savedValues.getItem(STORAGE_KEY)) !== known;

export const watchSignIn = (mayHaveChanged: () => void): (() => void) => watchSavedValue(STORAGE_KEY, mayHaveChanged);
