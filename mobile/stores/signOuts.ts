import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from '@/services/device/storage';
import { accountCalls } from '@/services/entities/accounts';

/** Sign-outs that the server has not heard of. A token's hash can end its session but not use it, so it is safe to leave here. */
const useSignOuts = create<{ tokenHashes: string[] }>()(
  persist((): { tokenHashes: string[] } => ({ tokenHashes: [] }), {
    name: 'sign-outs',
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

export const restoreSignOuts = async (): Promise<void> => useSignOuts.persist.rehydrate();

/** One that fails waits for the next contact. */
export async function reportSignOuts(): Promise<void> {
  await Promise.allSettled(
    useSignOuts.getState().tokenHashes.map(async (tokenHash) => {
      await accountCalls.revoke(tokenHash);
      useSignOuts.setState(({ tokenHashes }) => ({ tokenHashes: tokenHashes.filter((other) => other !== tokenHash) }));
    }),
  );
}

export async function revokeToken(token: string): Promise<void> {
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  useSignOuts.setState(({ tokenHashes }) => ({ tokenHashes: [...tokenHashes, tokenHash] }));
  await reportSignOuts();
}
