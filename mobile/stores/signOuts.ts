// Sign-outs that the server has not heard of. Each has a key of its own, so that no tab overwrites another's.
// A token's hash can end its session but not use it, so it is safe to leave on the device.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { parseSaved, savedValues } from '@/services/device/savedValues';
import { accountCalls } from '@/services/entities/accounts';
import { isFailure } from '@/utils/failure';
import { reportUnless } from '@/utils/report';

const PREFIX = 'sign-out ';
/** Release 0.3 kept them all under this key. */
const SHARED_KEY = 'sign-outs';

const note = (tokenHash: string): Promise<void> => savedValues.setItem(PREFIX + tokenHash, 'waiting');

/** One that fails waits for the next contact. */
function report(tokenHash: string): Promise<void> {
  return accountCalls.revoke(tokenHash).then(() => savedValues.removeItem(PREFIX + tokenHash), reportUnless(isFailure));
}

async function takeOverShared(): Promise<void> {
  const shared = parseSaved<{ state: { tokenHashes: string[] } }>(await savedValues.getItem(SHARED_KEY));
  if (!shared) return;
  await Promise.all(shared.state.tokenHashes.map(note));
  await savedValues.removeItem(SHARED_KEY);
}

/** Tells the server of them all, whichever tab they were made in. */
export async function reportSignOuts(): Promise<void> {
  await takeOverShared();
  const waiting = (await savedValues.names()).filter((name) => name.startsWith(PREFIX));
  await Promise.all(waiting.map((name) => report(name.slice(PREFIX.length))));
}

export async function revokeToken(token: string): Promise<void> {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await note(tokenHash);
  await report(tokenHash);
}
