/** Resolves after `duration` milliseconds, or as soon as `signal` aborts. */
export function wait(duration: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, signal.aborted ? 0 : duration);
    signal.addEventListener('abort', end);
  });
}
