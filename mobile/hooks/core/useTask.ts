import { useEffect, useRef, useState } from 'react';

import { isInDoubt, type Attempt } from '@/services/core/attempts';
import { allAttempts, useAttempts } from '@/services/core/writes';
import { refreshAll } from '@/stores/cache';
import { useConnection } from '@/stores/connection';
import { asFailure, Failure } from '@/utils/failure';
import { toastProblem, toastSuccess } from '@/utils/toast';
import type { Task } from '@/utils/viewState';

import { offlineReason, useOffline } from './useOffline';

export function requireOnline(): void {
  if (useConnection.getState().offline) throw new Failure('blocked', offlineReason(allAttempts()));
}

export interface TaskOptions<Result> {
  /** Said once it has succeeded, wherever the user is by then. */
  done?: string | ((result: Result) => string);
  /** Closes the dialog or moves on. It is not called if the user has left meanwhile. */
  onDone?: (result: Result) => void;
  /** For a button that has no form or dialog to show a failure in. */
  toast?: boolean;
  /** For a task that writes nothing as the signed-in account: it needs no connection check, and refreshes nothing. */
  readOnly?: boolean;
}

interface Run {
  startedAt: number;
}

const waitsOnUnconfirmed = ({ startedAt }: Run, attempts: Attempt[]): boolean =>
  attempts.some((each) => each.isAwaited && each.sentAt >= startedAt && isInDoubt(each) && !each.isSending);

/**
 * Runs one thing at a time. A write is blocked while offline, and afterwards the screen reads again. A run that waits on
 * an unconfirmed write is not busy: it goes on if the write is confirmed, and a new run may take over from it.
 */
export function useTask<Input extends unknown[], Result>(
  work: (...input: Input) => Promise<Result>,
  { done, onDone, toast, readOnly }: TaskOptions<Result> = {},
): Task<Input> {
  const current = useRef<Run>(undefined);
  const [{ running, failure }, setState] = useState<{ running?: Run; failure?: Failure }>({});
  const isWaiting = useAttempts((attempts) => running !== undefined && waitsOnUnconfirmed(running, attempts));
  const offline = useOffline();
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function run(...input: Input): Promise<void> {
    if (current.current && !waitsOnUnconfirmed(current.current, allAttempts())) return;
    const turn = (current.current = { startedAt: Date.now() });
    setState({ running: turn });
    let failed: Failure | undefined;
    try {
      if (!readOnly) requireOnline();
      const result = await work(...input);
      if (done) toastSuccess(typeof done === 'string' ? done : done(result));
      if (isShown.current) onDone?.(result);
    } catch (error) {
      failed = asFailure(error);
    }
    const isLatest = current.current === turn;
    const hasNoPlace = toast || (!readOnly && !(isShown.current && isLatest));
    if (failed && failed.kind !== 'dropped' && hasNoPlace) toastProblem(failed.message);
    if (isLatest) {
      current.current = undefined;
      setState({ failure: failed });
    }
    if (!readOnly) refreshAll();
  }

  return {
    run,
    busy: running !== undefined && !isWaiting,
    failure: failure?.kind === 'blocked' && !offline ? undefined : failure,
  };
}
