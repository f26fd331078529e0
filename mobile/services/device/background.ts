/** A phone suspends an app that is out of view, so there the work waits. */
export function runInBackground(_work: (signal: AbortSignal) => Promise<void>, _signal: AbortSignal): void {}
