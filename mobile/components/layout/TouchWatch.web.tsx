import { useEffect, useEffectEvent } from 'react';

import type { TouchWatchProps } from './TouchWatch';

/** A screen reader's press is a click and nothing else. */
const SIGNS = ['pointerdown', 'click', 'keydown', 'wheel'] as const;

/** An event that a script made is no sign of a person. */
export function TouchWatch({ onTouch, children }: TouchWatchProps) {
  const notice = useEffectEvent(({ isTrusted }: Event) => isTrusted && onTouch());
  useEffect(() => {
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    for (const sign of SIGNS) addEventListener(sign, (event) => notice(event), options);
    return () => watching.abort();
  }, []);
  return children;
}
