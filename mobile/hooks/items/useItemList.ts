import { counted, type Item, type OwnTenderDetail } from '@tender/models';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { useDraft } from '@/hooks/core/useDraft';
import { drafts } from '@/services/core/writes';
import { editsBetween } from '@/utils/drafts';
import type { Failure } from '@/utils/failure';
import { faultsIn, placeFor, type ItemLine } from '@/utils/itemLines';
import { linesIn, listFields } from '@/utils/listFields';
import type { DraftPart, LineInView, Remote } from '@/utils/viewState';

import {
  heldFieldsOf,
  itemFields,
  itemSaveOf,
  itemsName,
  MARKED_ITEMS,
  requireNoFaults,
  type ItemSave,
} from './itemSaving';
import { useItems } from './useItems';

export interface ItemListDraft extends DraftPart {
  tenderId: string | undefined;
  /** Undefined until the stored list has been read. */
  lines: ItemLine[] | undefined;
  remote: Remote<unknown>;
  hasItems: boolean;
  inView: LineInView | undefined;
  show: (line: LineInView) => void;
  add: (line: ItemLine) => void;
  change: (index: number, line: ItemLine) => void;
  setQuantity: (index: number, typed: string) => void;
  remove: (index: number) => void;
  append: (lines: ItemLine[]) => void;
  replace: (lines: ItemLine[]) => void;
  /** Set straight after lines were removed or replaced. */
  undo: { what: string; run: () => void } | undefined;
  /** Whether a save failed only for lines that have been put right since. */
  isMended: (failure: Failure | undefined) => boolean;
  /** Nothing if the list is unchanged. Throws if it cannot be saved as it is. */
  beginSave: () => ItemSave | undefined;
}

const NO_ITEMS: Item[] = [];

/** The item list of a tender's form. Nothing changes on the server until the form is saved. */
export function useItemList(tender: OwnTenderDetail | undefined): ItemListDraft {
  const id = tender?.id;
  const remote = useItems(tender);
  const items = tender ? remote.data?.items : NO_ITEMS;
  const held = heldFieldsOf(items ?? NO_ITEMS);
  const draft = useDraft(items && itemsName(id), held, itemFields);
  const { values } = useSyncExternalStore(drafts.subscribe, draft.read);
  const kept = drafts.read(itemsName(id));
  const now = useMemo(() => linesIn(values, held), [values, held]);
  const lines = items && now;
  const [inView, show] = useState<LineInView>();
  const [undone, setUndone] = useState<{ what: string; earlier: ItemLine[] }>();
  const showFault = (index: number): void => show({ index, reveal: true });

  function keep(next: ItemLine[], lost?: string): void {
    setUndone(lost ? { what: lost, earlier: now } : undefined);
    draft.edit(editsBetween(values, listFields(next)));
  }

  return {
    tenderId: id,
    lines,
    remote,
    hasItems: (lines?.length ?? tender?.itemCount ?? 0) > 0,
    inView,
    show,
    add(line) {
      const index = placeFor(now, line);
      keep([...now.slice(0, index), line, ...now.slice(index)]);
      show({ index });
    },
    change: (index, line) => keep(now.map((other, place) => (place === index ? line : other))),
    setQuantity: (index, quantity) => keep(now.map((line, place) => (place === index ? { ...line, quantity } : line))),
    remove: (index) =>
      keep(
        now.filter((_, place) => place !== index),
        `Item ${index + 1} was removed.`,
      ),
    append(more) {
      keep([...now, ...more]);
      show({ index: now.length });
    },
    replace(next) {
      keep(next, now.length > 0 ? `The list of ${counted(now.length, 'item')} was removed.` : undefined);
      show({ index: 0 });
    },
    undo: undone && { what: undone.what, run: () => keep(undone.earlier) },
    isRestored: draft.isRestored,
    clash: draft.clash,
    discard() {
      setUndone(undefined);
      drafts.discard(itemsName(id));
    },
    isMended: (failure) => failure === MARKED_ITEMS && faultsIn(now).length === 0,
    beginSave() {
      if (!kept.draft) return undefined;
      requireNoFaults(now, showFault);
      setUndone(undefined);
      return itemSaveOf(kept, showFault);
    },
  };
}
