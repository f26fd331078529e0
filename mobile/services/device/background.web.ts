import { isNamed } from '@/utils/errorKinds';
import { reportUnless } from '@/utils/report';

/** Runs in one hidden tab at a time: over HTTP/1.1, a poll from each would use up the browser's six connections. */
export function runInBackground(work: (signal: AbortSignal) => Promise<void>, signal: AbortSignal): void {
  // The request is rejected if the signal aborts while another tab has the turn.
  navigator.locks.request('background', { signal }, () => work(signal)).catch(reportUnless(isNamed('AbortError')));
}
