import { SECOND } from '@tender/models';

import { notificationCalls } from '@/services/entities/notifications';
import { wait } from '@/utils/wait';

import { localMessages } from './pushChannel';

const LONGEST_PAUSE = 30 * SECOND;

/** Makes a poll that runs until its signal aborts. Run again, it goes on from where it stopped, so it skips nothing. */
export function createPoll(onUnreadCount: (count: number) => void): (signal: AbortSignal) => Promise<void> {
  let cursor: string | undefined;
  return async (signal) => {
    let failures = 0;
    while (!signal.aborted) {
      try {
        const poll = await notificationCalls.poll(cursor, signal);
        if (signal.aborted) return;
        cursor = poll.cursor;
        failures = 0;
        onUnreadCount(poll.unreadCount);
        for (const item of poll.items) localMessages.emit('message', item);
      } catch {
        // The random part keeps every app from returning at the same instant after an outage.
        await wait(Math.min(LONGEST_PAUSE, SECOND * 2 ** failures++) * (0.5 + Math.random() / 2), signal);
      }
    }
  };
}
