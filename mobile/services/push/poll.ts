import { SECOND, type Poll } from '@tender/models';

import { notificationCalls } from '@/services/entities/notifications';
import { isFailure } from '@/utils/failure';
import { reportError } from '@/utils/report';
import { wait } from '@/utils/wait';

import { localMessages } from './pushChannel';

const LONGEST_PAUSE = 30 * SECOND;

interface PollListeners {
  onUnreadCount: (count: number) => void;
  /** Also for what raises no notification: a write on another of the user's devices, or a restored backup. */
  onChange: () => void;
}

/** Makes a poll that runs until its signal aborts. Run again, it goes on from where it stopped, so it skips nothing. */
export function createPoll({ onUnreadCount, onChange }: PollListeners): (signal: AbortSignal) => Promise<void> {
  let last: Poll | undefined;
  return async (signal) => {
    let failures = 0;
    while (!signal.aborted) {
      try {
        const poll = await notificationCalls.poll({ after: last?.cursor, revision: last?.revision }, signal);
        if (signal.aborted) return;
        if (last && (poll.revision !== last.revision || poll.cursor !== last.cursor)) onChange();
        last = poll;
        failures = 0;
        onUnreadCount(poll.unreadCount);
        for (const item of poll.items) localMessages.emit('message', item);
      } catch (error) {
        if (!isFailure(error)) reportError(error);
        // The random part keeps every app from returning at the same instant after an outage.
        await wait(Math.min(LONGEST_PAUSE, SECOND * 2 ** failures++) * (0.5 + Math.random() / 2), signal);
      }
    }
  };
}
