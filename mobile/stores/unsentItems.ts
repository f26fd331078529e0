import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { roomyStorage } from '@/services/device/storage';
import type { ItemLine } from '@/utils/itemLines';

interface UnsentItems {
  /** By tender. */
  lists: Record<string, ItemLine[]>;
}

const MAX_LISTS = 5;
/** A new tender has no id yet. */
const NEW = 'new';
/** In milliseconds, for each line. */
const SAVE_DELAY = 0.5;

const storage = roomyStorage<UnsentItems>();
let pendingSave: ReturnType<typeof setTimeout> | undefined;

/** Saving a long list takes long enough to be felt at each keystroke, so it waits for a pause in the typing. */
const patientStorage: PersistStorage<UnsentItems> | undefined = storage && {
  ...storage,
  setItem(name, value) {
    clearTimeout(pendingSave);
    const lineCount = Object.values(value.state.lists).flat().length;
    pendingSave = setTimeout(() => void storage.setItem(name, value), lineCount * SAVE_DELAY);
  },
};

/** Item lists that were changed and not yet saved. They are kept apart from the unsent forms for their size. */
export const useUnsentItems = create<UnsentItems>()(
  persist((): UnsentItems => ({ lists: {} }), { name: 'unsent-items', storage: patientStorage, skipHydration: true }),
);

export const unsentLinesOf = (tenderId = NEW, { lists } = useUnsentItems.getState()): ItemLine[] | undefined =>
  lists[tenderId];

/** Without lines, forgets the list. */
export function keepLines(tenderId = NEW, lines?: ItemLine[]): void {
  const others = Object.entries(useUnsentItems.getState().lists).filter(([other]) => other !== tenderId);
  useUnsentItems.setState({
    lists: Object.fromEntries(lines ? [...others.slice(1 - MAX_LISTS), [tenderId, lines]] : others),
  });
}

export function moveNewLinesTo(tenderId: string): void {
  const lines = unsentLinesOf(NEW);
  keepLines(NEW);
  keepLines(tenderId, lines);
}
