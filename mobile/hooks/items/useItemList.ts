import { counted, type OwnTenderDetail } from '@tender/models';
import { useMemo, useState } from 'react';

import { itemCalls } from '@/services/entities/items';
import { keepLines, unsentLinesOf, useUnsentItems } from '@/stores/unsentItems';
import { asFailure, Failure } from '@/utils/failure';
import { faultsIn, lineOf, noteRefusal, placeFor, verdictOn, type ItemLine } from '@/utils/itemLines';
import type { LineInView, Remote } from '@/utils/viewState';

import { keepItems, useItems } from './useItems';

export interface ItemSave {
  /** Gives the tender as the list has left it. */
  send: (tender: OwnTenderDetail, saveId: string) => Promise<OwnTenderDetail>;
  /** Once the terms are saved too. Says what is left undone, as words to follow "but". */
  finish: (tenderId: string) => string | null;
}

export interface ItemListDraft {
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
  /** Extends a form's `discard` to the changed list that it opened with. */
  discardWith: (discardTyped: (() => void) | undefined) => (() => void) | undefined;
  /** Whether a save failed only for lines that have been put right since. */
  isMended: (failure: Failure | undefined) => boolean;
  /** Nothing if the list is unchanged. Throws if it cannot be saved as it is. */
  beginSave: () => ItemSave | undefined;
}

const MARKED_ITEMS = 'Check the items that are marked in red.';

/** The item list of a tender's form. Nothing changes on the server until the form is saved. */
export function useItemList(tender: OwnTenderDetail | undefined): ItemListDraft {
  const id = tender?.id;
  const remote = useItems(tender);
  const stored = useMemo(() => remote.data?.items.map(lineOf), [remote.data]);
  const unsent = useUnsentItems((state) => unsentLinesOf(id, state));
  const lines = unsent ?? (tender ? (remote.isStale ? undefined : stored) : []);
  const [wasRestored, setWasRestored] = useState(Boolean(unsent && (unsent.length || tender?.itemCount)));
  const [inView, show] = useState<LineInView>();
  const [undone, setUndone] = useState<{ what: string; earlier: ItemLine[] | undefined }>();
  const now = lines ?? [];

  function keep(next: ItemLine[] | undefined, lost?: string): void {
    setUndone(lost ? { what: lost, earlier: unsent } : undefined);
    keepLines(id, next);
  }

  function requireNoFaults(checked: ItemLine[]): void {
    const [index] = faultsIn(checked);
    if (index === undefined) return;
    show({ index, reveal: true });
    throw new Failure('refused', MARKED_ITEMS);
  }

  function saveOf(sent: ItemLine[]): ItemSave {
    requireNoFaults(sent);
    const inputs = sent.flatMap((line) => verdictOn(line).input ?? []);
    function showRefusal(error: unknown): never {
      for (const [name, message] of Object.entries(asFailure(error).problem?.fields ?? {})) {
        const line = sent[Number(/^items\.(\d+)/.exec(name)?.[1])];
        if (line) noteRefusal(line, message);
      }
      requireNoFaults(sent);
      throw error;
    }
    return {
      async send(before, saveId) {
        const list = await itemCalls
          .replace(before.id, inputs, { saveId, replaces: before.version })
          .catch(showRefusal);
        const after = {
          ...before,
          itemCount: list.items.length,
          version: list.version,
          termsVersion: list.termsVersion,
        };
        keepItems(after, list);
        return after;
      },
      finish(tenderId) {
        if (unsentLinesOf(tenderId) !== sent) return 'your later changes to the items are not sent yet.';
        keepLines(tenderId);
        setUndone(undefined);
        return null;
      },
    };
  }

  return {
    tenderId: id,
    lines,
    remote,
    hasItems: (unsent?.length ?? tender?.itemCount ?? 0) > 0,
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
    discardWith(discardTyped) {
      if (!discardTyped && !wasRestored) return undefined;
      return () => {
        discardTyped?.();
        keep(undefined);
        setWasRestored(false);
      };
    },
    isMended: (failure) => failure?.message === MARKED_ITEMS && faultsIn(now).length === 0,
    beginSave: () => unsent && saveOf(unsent),
  };
}
