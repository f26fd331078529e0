// The cache's copy on the device, for starting offline. All tabs of a browser add to the one copy.
import { parseSaved, savedValues } from '@/services/device/savedValues';
import { MAX_VALUE_CHARACTERS } from '@/services/device/storage';

import { isSignInStale } from './savedSignIn';
import { version } from '../../package.json';

const STORAGE_KEY = 'cache';
const MAX_SAVED_ITEMS = 60;
export const MAX_ENTRIES = 200;

/** By source, least recently read first. */
export type Answers = Map<string, unknown>;

/** Another release may expect answers of another shape. */
const stampFor = (ownerId?: string): string => `${version} ${ownerId}`;

/** Of a list that was scrolled far, only the start is saved. The feed marks it, as half a comparison would mislead. */
function shortened(answer: unknown): unknown {
  const { scrolled, items } = answer as { scrolled?: boolean; items: unknown[] };
  return scrolled && items.length > MAX_SAVED_ITEMS
    ? { ...(answer as object), items: items.slice(0, MAX_SAVED_ITEMS), nextCursor: null }
    : answer;
}

/** The newest that fit. */
function textOf(ownerId: string, answers: Answers): string {
  const entries: string[] = [];
  let room = MAX_VALUE_CHARACTERS;
  for (const [source, answer] of [...answers].slice(-MAX_ENTRIES).reverse()) {
    const entry = JSON.stringify([source, shortened(answer)]);
    if (entry.length > room) continue;
    room -= entry.length;
    entries.unshift(entry);
  }
  return `[${JSON.stringify(stampFor(ownerId))},[${entries.join()}]]`;
}

async function answersOf(ownerId?: string): Promise<Answers | undefined> {
  const [stamp, entries] = parseSaved<[string, [string, unknown][]]>(await savedValues.getItem(STORAGE_KEY)) ?? [];
  return stamp === stampFor(ownerId) ? new Map(entries) : undefined;
}

/** Gives this account's answers. Any other's leave the device. */
export async function loadAnswers(ownerId?: string): Promise<Answers> {
  const answers = await answersOf(ownerId);
  if (!answers) await savedValues.removeItem(STORAGE_KEY);
  return answers ?? new Map();
}

/** Lays this tab's changes over what is saved; an undefined answer is removed. A tab that is behind saves nothing. */
export async function saveAnswers(ownerId: string, changes: Answers, isStillOwner: () => boolean): Promise<void> {
  const answers = (await answersOf(ownerId)) ?? new Map<string, unknown>();
  for (const [source, answer] of changes) {
    answers.delete(source);
    if (answer !== undefined) answers.set(source, answer);
  }
  const text = textOf(ownerId, answers);
  if (!(await isSignInStale()) && isStillOwner()) await savedValues.setItem(STORAGE_KEY, text);
}
