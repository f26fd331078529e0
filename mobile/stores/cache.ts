import { create } from 'zustand';

import type { Source } from '@/services/core/calls';

import { loadAnswers, MAX_ENTRIES, saveAnswers, type Answers } from './savedCache';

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

const unsaved = new WeakSet<object>();

/** Keeps a large answer in memory only, since every save writes all the others again. */
export const markUnsaved = (answer: object): void => void unsaved.add(answer);

/** What this tab has read or forgotten since its last save. */
let changes: Answers = new Map();
let pendingSave: ReturnType<typeof setTimeout> | undefined;

function save(): void {
  const { ownerId } = useCache.getState();
  for (const [source, answer] of changes) if (unsaved.has(answer as object)) changes.set(source, undefined);
  if (ownerId) void saveAnswers(ownerId, changes, () => useCache.getState().ownerId === ownerId);
  changes = new Map();
}

/** Without an answer, the source is forgotten. */
function change(source: string, answer?: unknown): void {
  const answers = new Map(useCache.getState().answers);
  answers.delete(source);
  if (answer !== undefined) answers.set(source, answer);
  for (const oldest of [...answers.keys()].slice(0, -MAX_ENTRIES)) answers.delete(oldest);
  useCache.setState({ answers });

  changes.delete(source);
  changes.set(source, answer);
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
  change(source, isSame ? known : answer);
}

export function forget(source: string): void {
  if (remembered(source) !== undefined) change(source);
}

export function refreshAll(): void {
  useCache.setState(({ revision }) => ({ revision: revision + 1 }));
}

function hold(ownerId: string | undefined, answers: Answers): void {
  clearTimeout(pendingSave);
  changes = new Map();
  useCache.setState({ ownerId, answers });
}

/** Gives the cache to this account, or to nobody. The last owner's answers go at once, and then from the device. */
export async function openCache(ownerId?: string): Promise<void> {
  hold(undefined, new Map());
  hold(ownerId, await loadAnswers(ownerId));
}
