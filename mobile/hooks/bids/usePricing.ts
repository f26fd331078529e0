import type { Item, ItemList } from '@tender/models';
import { useCallback, useMemo } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';

import { EMPTY_LINE, linesReader, totalOf, withLines, type FormLine, type TypedLines } from '@/utils/typedLines';

import { itemBidFormSchema } from './bidFormValues';
import type { Sender } from './sender';
import { useBidForm, type BidFormState } from './useBidForm';

export interface LineEdit {
  item: Item;
  price?: string;
  note?: string;
}

export interface Pricing {
  form: BidFormState;
  lines: FormLine[];
  total: number;
  /** Why the lines could not be sent, once that has been tried. */
  refusal: string | undefined;
  /** How many of the lines that were typed have left the list since. */
  removed: number;
  /** Takes what the form should focus when it refuses the lines. */
  fieldRef: RefCallBack;
  /** Keeps its identity. */
  edit: (edits: LineEdit[]) => void;
}

/** The bid form of a tender with items. What is typed is held by item id, so it follows a list that changes. */
export function usePricing(sender: Sender, list: ItemList, onSent: () => void): Pricing {
  const { currency, partialBids } = sender.tender;
  const readLines = useMemo(() => linesReader(list.items, currency), [list, currency]);
  const schema = useMemo(() => itemBidFormSchema(list, partialBids, readLines), [list, partialBids, readLines]);
  const form = useBidForm(sender, onSent, { items: list.items, schema });
  const { control, getValues } = form.entry.form;
  const { field, fieldState } = useController({ control, name: 'lines' });
  const { value: typed = {}, onChange, ref } = field;

  const edit = useCallback(
    (edits: LineEdit[]) => {
      const before = getValues('lines') ?? {};
      const changed: TypedLines = {};
      for (const { item, ...texts } of edits) {
        const line = { ...(before[item.id] ?? EMPTY_LINE), ...texts };
        changed[item.id] = texts.price === undefined ? line : { ...line, quantity: item.quantity };
      }
      onChange(withLines(before, changed));
    },
    [getValues, onChange],
  );

  const lines = readLines(typed);
  return {
    form,
    lines,
    total: totalOf(lines),
    refusal: fieldState.error?.message,
    removed: Object.keys(typed).length - lines.filter(({ item }) => item.id in typed).length,
    fieldRef: ref,
    edit,
  };
}
