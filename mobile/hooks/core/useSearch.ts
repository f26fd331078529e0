import { useEffect, useState } from 'react';

const PAUSE = 150;

export interface Search {
  typed: string;
  setTyped: (typed: string) => void;
  /** What to search for: the typed text, once the typing has paused. */
  q: string;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, q };
}
