import { unconfirmedAmong, type Attempt } from '@/services/core/attempts';
import { useAttempts } from '@/services/core/writes';
import { useConnection } from '@/stores/connection';

/** "Nothing was sent" would be read as being about the unconfirmed write too. */
export function offlineReason(attempts: Attempt[]): string {
  return unconfirmedAmong(attempts).length > 0
    ? 'You are offline. What you sent earlier is still not confirmed.'
    : 'You are offline, so nothing was sent. Try again when the connection is back.';
}

export const useOffline = (): boolean => useConnection((state) => state.offline);

/** For a button that writes: why it is blocked, if it is. */
export function useOfflineBlock(): string | null {
  const reason = useAttempts(offlineReason);
  return useOffline() ? reason : null;
}
