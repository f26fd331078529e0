import { counted, type Notification } from '@tender/models';
import { useEffect, useState } from 'react';

import { useOffline } from '@/hooks/core/useOffline';
import { useWriteChecks } from '@/hooks/core/useUnconfirmed';
import { systemAlerts } from '@/services/device/alerts';
import { runInBackground } from '@/services/device/background';
import type { TappedAlert } from '@/services/device/types';
import { createPoll } from '@/services/push/poll';
import { pushChannel } from '@/services/push/pushChannel';
import { refreshAll } from '@/stores/cache';
import { setUnreadCount, useAlertsWanted } from '@/stores/inbox';
import { reportError } from '@/utils/report';
import { toastNews } from '@/utils/toast';

import { isForeground, useForeground } from './useForeground';
import { markRead } from './useNotifications';

async function raiseAlert(notification: Notification): Promise<void> {
  if (useAlertsWanted.getState().wanted && (await systemAlerts.permission()) === 'granted')
    await systemAlerts.show(notification);
}

interface Place {
  open: (tapped: TappedAlert) => void;
  /** Whether the tab bar, with its count of unread notifications, is in view. */
  showsUnread: () => boolean;
  showsThread: (bidId: string) => boolean;
}

/**
 * What arrives in one go, or while the app is out of view, makes one refresh and one toast. Without a notification, it
 * is just a change.
 */
function gatherer({ showsUnread, showsThread }: Place): (notification?: Notification) => void {
  const arrived: Notification[] = [];
  let isQueued = false;
  const isInOpenThread = ({ bidId }: Notification): boolean => Boolean(bidId && showsThread(bidId));
  function tell(): void {
    isQueued = false;
    if (!isForeground()) return;
    const news = arrived.splice(0);
    // A message that arrives in its open thread is read, and a toast would cover the box for the answer.
    for (const { id } of news.filter(isInOpenThread)) markRead(id);
    const [first, ...more] = news.filter((notification) => !isInOpenThread(notification));
    refreshAll();
    if (first && !showsUnread())
      toastNews(more.length > 0 ? counted(more.length + 1, 'new notification') : first.message);
  }
  return (notification) => {
    if (notification) arrived.push(notification);
    if (!isQueued) queueMicrotask(tell);
    isQueued = true;
  };
}

/** For as long as someone is signed in: polls, refreshes the screen in view, and raises alerts. `place` must keep its identity. */
export function useLiveUpdates(place: Place): void {
  const [gather] = useState(() => gatherer(place));
  const [poll] = useState(() => createPoll({ onUnreadCount: setUnreadCount, onChange: gather }));
  const [foreground, offline] = [useForeground(), useOffline()];
  useWriteChecks();

  useEffect(() => {
    if (offline) return;
    const paused = new AbortController();
    if (foreground) void poll(paused.signal);
    else runInBackground(poll, paused.signal);
    return () => paused.abort();
  }, [poll, foreground, offline]);

  // Coming back to the app shows what is true now.
  useEffect(() => (foreground ? undefined : gather), [foreground, gather]);

  useEffect(() => {
    const stopTaps = systemAlerts.onTap((tapped) => {
      markRead(tapped.id);
      place.open(tapped);
    });
    const stopMessages = pushChannel.onMessage((notification) => {
      gather(notification);
      // The list has it either way.
      raiseAlert(notification).catch(reportError);
    });
    return () => {
      stopTaps();
      stopMessages();
      void systemAlerts.clear();
    };
  }, [place, gather]);
}
