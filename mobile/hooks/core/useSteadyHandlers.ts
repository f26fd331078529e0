import { useLayoutEffect, useRef, useState } from 'react';

/** The same handlers under one identity, each calling its latest version, so that passing them on redraws nothing. */
export function useSteadyHandlers<Handlers extends Record<string, (input: never) => void>>(
  handlers: Handlers,
): Handlers {
  const latest = useRef(handlers);
  useLayoutEffect(() => void (latest.current = handlers));
  const [steady] = useState(() =>
    Object.fromEntries(Object.keys(handlers).map((name) => [name, (input: never) => latest.current[name]?.(input)])),
  );
  return steady as Handlers;
}
