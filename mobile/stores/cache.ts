import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Source } from '@/services/core/calls';
import { MAX_VALUE_CHARACTERS } from '@/services/device/storage';

import { version } from '../../package.json';

const STORAGE_KEY = 'cache';
const MAX_ENTRIES = 200;
const MAX_SAVED_ITEMS = 60;
const SAVE_DELAY = 300;

interface CacheState {
  /** Whose answers these are. */
  ownerId?: string;
  /** The last answer of each source, least recently read first. */
  answers: ReadonlyMap<string, unknown>;
  /** Goes up whenever something may have changed on the server. The screen in view then reads again. */
  revision: number;
}

export const useCache = create<CacheState>(() => ({ answers: new Map(), revision: 0 }));

/** Of a list that was scrolled far, only the start is saved. The feed marks it, as half a comparison would mislead. */
function shortened(answer: unknown): unknown {
  const { scrolled, items } = answer as { scrolled?: boolean; items: unknown[] };
  return scrolled && items.length > MAX_SAVED_ITEMS
    ? { ...(answer as object), items: items.slice(0, MAX_SAVED_ITEMS), nextCursor: null }
    : answer;
}

/** Another release may expect answers of another shape. */
const stampFor = (ownerId?: string): string => `${version} ${ownerId}`;

const unsaved = new WeakSet<object>();

/** Keeps a large answer in memory only, since every save writes all the others again. */
export const markUnsaved = (answer: object): void => void unsaved.add(answer);

function save(): void {
  const { ownerId, answers } = useCache.getState();
  const entries: string[] = [];
  let room = MAX_VALUE_CHARACTERS;
  for (const [key, answer] of [...answers].reverse()) {
    if (unsaved.has(answer as object)) continue;
    const entry = JSON.stringify([key, shortened(answer)]);
    if (entry.length > room) continue;
    room -= entry.length;
    entries.unshift(entry);
  }
  AsyncStorage.setItem(STORAGE_KEY, `[${JSON.stringify(stampFor(ownerId))},[${entries.join()}]]`).catch(
    () => undefined,
  );
}

let pendingSave: ReturnType<typeof setTimeout> | undefined;

function change(edit: (answers: Map<string, unknown>) => void): void {
  const answers = new Map(useCache.getState().answers);
  edit(answers);
  useCache.setState({ answers });
  clearTimeout(pendingSave);
  pendingSave = setTimeout(save, SAVE_DELAY);
}

export function remembered<Answer>(source: Source<Answer>): Answer | undefined {
  return useCache.getState().answers.get(source) as Answer | undefined;
}

export function remember<Answer>(source: Source<Answer>, answer: Answer): void {
  // An unchanged answer keeps its identity, so that nothing is drawn again.
  const known = remembered(source);
  const isSame = known === answer || (known !== undefined && JSON.stringify(known) === JSON.stringify(answer));
  change((answers) => {
    answers.delete(source);
    answers.set(source, isSame ? known : answer);
    for (const key of [...answers.keys()].slice(0, -MAX_ENTRIES)) answers.delete(key);
  });
}

export function forget(source: string): void {
  if (remembered(source) !== undefined) change((answers) => answers.delete(source));
}

export function refreshAll(): void {
  useCache.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Empties the cache, on the device too, and gives it to the next owner. */
export function resetCache(ownerId?: string): void {
  clearTimeout(pendingSave);
  useCache.setState({ ownerId, answers: new Map() });
  void AsyncStorage.removeItem(STORAGE_KEY);
}

export async function loadCache(ownerId: string): Promise<void> {
  const [stamp, entries] = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as [
    string?,
    [string, unknown][]?,
  ];
  useCache.setState({ ownerId, answers: new Map(stamp === stampFor(ownerId) ? entries : []) });
}
