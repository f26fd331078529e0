import { useEffect } from 'react';

import { useForeground } from '@/hooks/notifications/useForeground';
import { useAttempts } from '@/services/core/attempts';
import { watchReleases } from '@/services/device/releases';
import { restartApp, restartIfIdle } from '@/services/device/restart';
import { setOutdated, useRelease } from '@/stores/release';
import { holdsPickedFiles } from '@/stores/unsentFiles';
import { useUnsentForms } from '@/stores/unsentForms';

import { useOffline } from './useOffline';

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
  const losesFiles = useUnsentForms(holdsPickedFiles);
  const isSending = useAttempts(({ attempts }) => attempts.some(({ sending }) => sending));
  const isDue = !useForeground() && isOutdated && !losesFiles && !isSending;
  useEffect(() => void (isDue && restartIfIdle()), [isDue]);
  return isOutdated ? { take: restartApp, losesFiles } : undefined;
}
