import {
  cellsOfColumn,
  counted,
  readColumn,
  LINE_DECIMALS,
  type DecimalMark,
  type Item,
  type MarkQuestion,
} from '@tender/models';
import { useCallback, useState } from 'react';

import { toastProblem, toastSuccess } from '@/utils/toast';
import { typedUnitPrice } from '@/utils/typedLines';

import type { Pricing } from './usePricing';

export interface Pasting {
  /** Fills the lines from this one downwards. Keeps its identity. */
  paste: (index: number, text: string) => void;
  /** Present while a paste waits for the user to say what its numbers mean. */
  asking?: { question: MarkQuestion; answer: (mark: DecimalMark) => void; cancel: () => void };
}

export function usePastedPrices(items: Item[], currency: string, edit: Pricing['edit']): Pasting {
  const [waiting, setWaiting] = useState<{ index: number; text: string; question: MarkQuestion }>();

  const paste = useCallback(
    (index: number, text: string, decimalMark?: DecimalMark) => {
      setWaiting(undefined);
      const [cells, targets] = [cellsOfColumn(text), items.slice(index)];
      if (!cells) return toastProblem('That is several columns. Copy only the unit prices.');
      if (cells.slice(targets.length).some(Boolean))
        return toastProblem(
          `That is ${cells.length} cells for the ${counted(targets.length, 'line')} from here down, so nothing was pasted.`,
        );

      const column = readColumn(cells, { places: LINE_DECIMALS, currency, decimalMark });
      if ('question' in column) return setWaiting({ index, text, question: column.question });
      const filled = targets.slice(0, cells.length);
      // A cell that is no number goes in as it is, so that its line says what is wrong with it.
      edit(filled.map((item, row) => ({ item, price: typedUnitPrice(column.values[row] ?? null) || cells[row] })));
      if (filled.length > 1) toastSuccess(`Pasted into lines ${index + 1} to ${index + filled.length}`);
    },
    [items, currency, edit],
  );

  return {
    paste,
    asking: waiting && {
      question: waiting.question,
      answer: (mark) => paste(waiting.index, waiting.text, mark),
      cancel: () => setWaiting(undefined),
    },
  };
}
