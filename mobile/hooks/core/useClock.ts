import { SECOND } from '@tender/models';
import { useSyncExternalStore } from 'react';

import { serverNow } from '@/services/core/serverClock';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Follows the server's clock, and renders again only when what `select` makes of it changes. */
export function useClock<Value extends string | boolean | number>(select: (now: number) => Value): Value {
  return useSyncExternalStore(subscribe, () => select(serverNow()));
}
