import { isOnOffer } from '@tender/models';
import { useDeferredValue, useMemo, useState } from 'react';

import { rowsMatching, withSums, type GridRow, type ItemRow, type Winners } from '@/utils/gridRows';

export interface GridFilter {
  shown: GridRow[];
  typed: string;
  setTyped: (typed: string) => void;
  /** The kinds of line that this list has, each with its count. */
  choices: { value: string; label: string }[];
  chosen: string | undefined;
  choose: (kind: string | undefined) => void;
}

/** Narrows the grid to the lines that need a look. Sums show only with the whole list, which is what they add up. */
export function useGridFilter(rows: ItemRow[], winners: Winners | null): GridFilter {
  const [typed, setTyped] = useState('');
  const [picked, choose] = useState<string>();
  const words = useDeferredValue(typed.trim());
  const whole = useMemo(() => withSums(rows), [rows]);
  const kinds = useMemo(
    () =>
      Object.entries({
        'Far off': rows.filter(({ prices }) => prices.some(({ farOff }) => farOff)),
        'With notes': rows.filter(({ prices }) => prices.some(({ note }) => note)),
        'No price': rows.filter((row) => !isOnOffer(row)),
        Unbought: winners ? rows.filter(({ id }) => !winners[id]) : [],
      }).filter(([, found]) => found.length > 0),
    [rows, winners],
  );
  const [chosen, ofKind] = kinds.find(([kind]) => kind === picked) ?? [];
  const shown = useMemo(
    () => (ofKind || words ? rowsMatching(ofKind ?? rows, words) : whole),
    [ofKind, words, rows, whole],
  );
  const choices = kinds.map(([kind, found]) => ({ value: kind, label: `${kind} (${found.length})` }));
  return { shown, typed, setTyped, choices, chosen, choose };
}
