import { SECOND } from '@tender/models';
import { useEffect, useMemo } from 'react';

import { allAttempts, unconfirmedAmong, useAttempts } from '@/services/core/attempts';
import { checkWrites, dismissWrite, lateOutcomes, retryWrite } from '@/services/core/writes';
import { refreshAll } from '@/stores/cache';
import { useSession } from '@/stores/session';
import type { Failure } from '@/utils/failure';
import { toastProblem, toastSuccess } from '@/utils/toast';
import type { UnconfirmedWrite } from '@/utils/viewState';
import { wait } from '@/utils/wait';

import { useClock } from './useClock';
import { useOffline } from './useOffline';

const LONGEST_PAUSE = 8 * SECOND;

/** Those of a session that has ended are not shown to whoever comes next. */
export function useUnconfirmedWrites(): UnconfirmedWrite[] {
  const isSignedIn = useSession(({ session }) => session !== null);
  const attempts = useAttempts((state) => state.attempts);
  return useMemo(
    () =>
      unconfirmedAmong(isSignedIn ? attempts : []).map((attempt) => ({
        id: attempt.id,
        name: attempt.name,
        busy: attempt.sending,
        retry: () => retryWrite(attempt),
        dismiss: () => dismissWrite(attempt),
      })),
    [attempts, isSignedIn],
  );
}

/** Whether the server may yet take, or may have taken, a write of this subject. It stays true after a Dismiss. */
export function useIsUnconfirmed(subject: string): boolean {
  return useAttempts(({ attempts }) =>
    attempts.some((each) => each.subject === subject && each.doubted && !each.taken),
  );
}

function tellTaken(name: string): void {
  toastSuccess(`${name} went through.`);
  refreshAll();
}

function tellRefused({ message }: Failure): void {
  toastProblem(message);
  refreshAll();
}

/** For as long as someone is signed in: asks about unconfirmed writes, and says how they ended. */
export function useWriteChecks(): void {
  const latest = useAttempts(({ attempts }) => attempts.findLast(({ doubted, taken }) => doubted && !taken)?.id);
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
        await checkWrites();
        await wait(pause, stopped.signal);
      }
    })();
    return () => stopped.abort();
  }, [latest, overdue, offline]);

  useEffect(() => {
    lateOutcomes.on('taken', tellTaken).on('refused', tellRefused);
    return () => void lateOutcomes.off('taken', tellTaken).off('refused', tellRefused);
  }, []);
}
