import { useCache } from '@/stores/cache';
import { asFailure, type Failure } from '@/utils/failure';

/** Loads now, and again whenever something may have changed on the server. Gives a function that stops. */
export function keepFresh<Answer>(
  load: () => Promise<Answer>,
  take: (outcome: { answer: Answer } | Failure) => void,
): () => void {
  let latest = 0;
  async function refresh(): Promise<void> {
    const turn = ++latest;
    const outcome = await load().then((answer) => ({ answer }), asFailure);
    // Otherwise something has changed since this was asked for, or it is no longer wanted.
    if (turn === latest) take(outcome);
  }

  void refresh();
  const stopWatching = useCache.subscribe(({ revision }, earlier) => {
    if (revision !== earlier.revision) void refresh();
  });
  return () => {
    latest++;
    stopWatching();
  };
}
