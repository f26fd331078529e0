import { useEffect, useSyncExternalStore } from 'react';

import { useForeground } from '@/hooks/notifications/useForeground';
import { drafts, useAttempts } from '@/services/core/writes';
import { watchReleases } from '@/services/device/releases';
import { restartApp, restartIfIdle } from '@/services/device/restart';
import { setOutdated, useRelease } from '@/stores/release';
import { holdsUnkeptFiles } from '@/stores/unsentFiles';

import { useOffline } from './useOffline';
import { useIsUnkept } from './useUnconfirmed';

/** Looks again when the user comes or goes, and when the server is back, as it is after an upgrade. */
export function useReleaseWatch(): void {
  const [foreground, offline] = [useForeground(), useOffline()];
  useEffect(() => (offline ? undefined : watchReleases(setOutdated)), [foreground, offline]);
}

interface NewRelease {
  take: () => void;
  losesFiles: boolean;
}

/** For a screen that is no form. Out of view, it takes the release by itself if nothing would be lost. */
export function useNewRelease(): NewRelease | undefined {
  const isOutdated = useRelease((state) => state.isOutdated);
  const losesFiles = useSyncExternalStore(drafts.subscribe, holdsUnkeptFiles);
  const isUnkept = useIsUnkept();
  const isSending = useAttempts((attempts) => attempts.some((attempt) => attempt.isSending));
  const isDue = !useForeground() && isOutdated && !losesFiles && !isUnkept && !isSending;
  useEffect(() => void (isDue && restartIfIdle()), [isDue]);
  return isOutdated ? { take: restartApp, losesFiles } : undefined;
}
