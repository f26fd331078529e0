import type { ItemInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { itemLineSchema, lineOf, type ItemLine } from '@/utils/itemLines';

export interface LineFormOptions {
  initial: ItemLine;
  keepAs?: string;
  onLine: (line: ItemLine) => void;
}

/** One item's fields. They go into the form's list, and not yet to the server. */
export function useLineForm({ initial, keepAs, onLine }: LineFormOptions): Entry<ItemLine, Required<ItemInput>> {
  return useEntry({
    schema: itemLineSchema,
    initial,
    keepAs,
    readOnly: true,
    send: (item) => Promise.resolve(lineOf(item)),
    onDone: onLine,
  });
}
