import { SECOND } from '@tender/models';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { isInDoubt, unconfirmedAmong, type Attempt } from '@/services/core/attempts';
import { allAttempts, outbox, useAttempts, writer } from '@/services/core/writes';
import { refreshAll } from '@/stores/cache';
import { toastNews, toastProblem, toastSuccess } from '@/utils/toast';
import type { UnsentNews } from '@/utils/viewState';
import { wait } from '@/utils/wait';

import { useClock } from './useClock';
import { useOffline } from './useOffline';

const LONGEST_PAUSE = 8 * SECOND;

export function useIsUnkept(): boolean {
  const hasUnkeptDraft = useStore(outbox.records.drafts.store, ({ unkept }) => unkept.size > 0);
  return useStore(outbox.records.writes.store, ({ unkept }) => unkept.size > 0) || hasUnkeptDraft;
}

export function useUnsentNews(): UnsentNews {
  const attempts = useAttempts((all) => all);
  const isUnkept = useIsUnkept();
  return useMemo(
    () => ({
      isUnkept,
      writes: unconfirmedAmong(attempts).map(({ id, name, subject, isSending }) => ({
        id,
        name,
        busy: isSending,
        retry: () => writer.dispatch({ type: 'retried', id }),
        dismiss: () => writer.dispatch({ type: 'dismissed', subject }),
      })),
    }),
    [attempts, isUnkept],
  );
}

/** Whether the server may yet take, or may have taken, a write of this subject. It stays true after a Dismiss. */
export function useIsUnconfirmed(subject: string): boolean {
  return useAttempts((attempts) => attempts.some((each) => each.subject === subject && isInDoubt(each)));
}

/** One that another tab is sending is watched too, as that tab may be closed. */
const needsWatching = (attempt: Attempt): boolean =>
  isInDoubt(attempt) || (attempt.state === 'sent' && !attempt.isSending);

const tellers = { taken: toastSuccess, unfinished: toastNews, refused: toastProblem };

function tell(outcome: keyof typeof tellers, message: string): void {
  tellers[outcome](message);
  refreshAll();
}

/** For as long as someone is signed in: asks about unconfirmed writes, and says how they ended. */
export function useWriteChecks(): void {
  const latest = useAttempts((attempts) => attempts.findLast(needsWatching)?.id);
  // A deadline settles a write, so it is checked then, without waiting out the pause.
  const overdue = useClock(
    (now) => allAttempts().filter(({ until }) => until && now >= Date.parse(until.deadline)).length,
  );
  const offline = useOffline();

  useEffect(() => {
    if (!latest || offline) return;
    const stopped = new AbortController();
    void (async () => {
      for (let pause = SECOND; !stopped.signal.aborted; pause = Math.min(LONGEST_PAUSE, 2 * pause)) {
        await writer.check();
        await wait(pause, stopped.signal);
      }
    })();
    return () => stopped.abort();
  }, [latest, overdue, offline]);

  useEffect(() => {
    writer.outcomes.on('late', tell);
    return () => void writer.outcomes.off('late', tell);
  }, []);
}
