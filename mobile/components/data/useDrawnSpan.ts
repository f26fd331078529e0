import { useDeferredValue, useMemo } from 'react';

/** Places in a list, up to but not including `to`. */
interface Span {
  from: number;
  to: number;
}

/**
 * The part of a list to draw: what is in view at once, as the reader waits for it, and `spare` more on each side when
 * there is time.
 */
export function useDrawnSpan(list: readonly unknown[], { from, to }: Span, spare: number): Span {
  const view = useMemo(() => ({ list, from, to }), [list, from, to]);
  const settled = useDeferredValue<typeof view | null>(view, null);
  const isNear = settled?.list === list && Math.abs(settled.from - from) <= spare;
  const drawn = isNear ? { from: settled.from - spare, to: Math.max(to, settled.to + spare) } : view;
  return { from: Math.max(0, drawn.from), to: Math.max(0, drawn.to) };
}
