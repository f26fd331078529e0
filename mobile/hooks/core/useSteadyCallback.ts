import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` under one identity, so that passing it on redraws nothing. */
export function useSteadyCallback<Input extends unknown[]>(handler: (...input: Input) => void): typeof handler {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...input) => latest.current(...input), []);
}
