import { useState } from 'react';

import { useSettled } from './useSettled';

const PAUSE = 150;

export interface Search {
  typed: string;
  setTyped: (typed: string) => void;
  /** What to search for: the typed text, once the typing has paused. */
  q: string;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, q: useSettled(typed.trim(), PAUSE) };
}
