import type { Notification } from '@tender/models';
import { useEffect, useState } from 'react';

import { useOffline } from '@/hooks/core/useOffline';
import { useWriteChecks } from '@/hooks/core/useUnconfirmed';
import { systemAlerts } from '@/services/device/alerts';
import { createPoll } from '@/services/push/poll';
import { pushChannel } from '@/services/push/pushChannel';
import { refreshAll } from '@/stores/cache';
import { setUnreadCount, useAlertsWanted } from '@/stores/inbox';

import { useForeground } from './useForeground';

async function raiseAlert(notification: Notification): Promise<void> {
  if (useAlertsWanted.getState().wanted && (await systemAlerts.permission()) === 'granted')
    await systemAlerts.show(notification);
}

/** For as long as someone is signed in: polls, refreshes the screen in view, and raises alerts. `onOpen` must keep its identity. */
export function useLiveUpdates(onOpen: (tenderId: string) => void): void {
  const [poll] = useState(() => createPoll(setUnreadCount));
  const [foreground, offline] = [useForeground(), useOffline()];
  useWriteChecks();

  useEffect(() => {
    if (!foreground || offline) return;
    const paused = new AbortController();
    void poll(paused.signal);
    return () => paused.abort();
  }, [poll, foreground, offline]);

  // Coming back to the app shows what is true now.
  useEffect(() => (foreground ? undefined : refreshAll), [foreground]);

  useEffect(() => {
    const stopTaps = systemAlerts.onTap(onOpen);
    const stopMessages = pushChannel.onMessage((notification) => {
      refreshAll();
      // The list has it either way.
      raiseAlert(notification).catch(() => undefined);
    });
    return () => {
      stopTaps();
      stopMessages();
      void systemAlerts.clear();
    };
  }, [onOpen]);
}
