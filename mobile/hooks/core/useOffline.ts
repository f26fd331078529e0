import { useConnection } from '@/stores/connection';

export const OFFLINE_REASON = 'You are offline, so nothing was sent. Try again when the connection is back.';

export const useOffline = (): boolean => useConnection((state) => state.offline);

/** For a button that writes: why it is blocked, if it is. */
export const useOfflineBlock = (): string | null => (useOffline() ? OFFLINE_REASON : null);
