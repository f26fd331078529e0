import { useRef, useState } from 'react';

import { refreshAll } from '@/stores/cache';
import { useConnection } from '@/stores/connection';
import { asFailure, Failure } from '@/utils/failure';
import { toastProblem } from '@/utils/toast';
import type { Task } from '@/utils/viewState';

import { OFFLINE_REASON, useOffline } from './useOffline';

export function requireOnline(): void {
  if (useConnection.getState().offline) throw new Failure('offline', OFFLINE_REASON);
}

interface TaskOptions {
  /** For a button that has no form or dialog to show a failure in. */
  toast?: boolean;
  /** For a task that writes nothing: it needs no connection check, and refreshes nothing. */
  readOnly?: boolean;
}

/** Runs one thing at a time. A write is blocked while offline, and afterwards the screen reads again. */
export function useTask<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>,
  { toast, readOnly }: TaskOptions = {},
): Task<Input> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  const offline = useOffline();

  async function run(...input: Input): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    let failure: Failure | undefined;
    try {
      if (!readOnly) requireOnline();
      await work(...input);
    } catch (error) {
      failure = asFailure(error);
      if (toast && failure.kind !== 'dropped') toastProblem(failure.message);
    }
    running.current = false;
    setState({ busy: false, failure });
    if (!readOnly) refreshAll();
  }

  return { run, busy: state.busy, failure: state.failure?.kind === 'offline' && !offline ? undefined : state.failure };
}
