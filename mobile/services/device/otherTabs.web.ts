/**
 * Tells when another tab may have changed a saved value, and gives a function that stops. A tab that was frozen, or in
 * the back-forward cache, can have missed the event, so it is also told as it wakes, before any of its timers run.
 */
export function watchSavedValue(name: string, mayHaveChanged: () => void): () => void {
  const stopped = new AbortController();
  const { signal } = stopped;
  // There is no key when the whole storage was cleared.
  window.addEventListener('storage', ({ key }) => (key ?? name) === name && mayHaveChanged(), { signal });
  window.addEventListener('pageshow', mayHaveChanged, { signal });
  for (const event of ['resume', 'visibilitychange']) document.addEventListener(event, mayHaveChanged, { signal });
  return () => stopped.abort();
}
