// Release 0.3.0 kept all forms in one value, all item lists in another and all writes in a third, each in eight pieces.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SentDraft, StoredAttempt } from '@/services/core/attempts';
import { draftName } from '@/services/core/drafts';
import type { Outbox } from '@/services/core/outbox';
import { parseSaved } from '@/services/device/savedValues';
import { NEW_TENDER, tenderDraftKinds } from '@/services/entities/tenders';
import { fieldsOf, joined, namesThatDiffer, type Draft, type Fields } from '@/utils/drafts';
import { only } from '@/utils/fieldRules';
import type { ItemLine } from '@/utils/itemLines';
import { listFields } from '@/utils/listFields';

type SavedAttempt = Omit<StoredAttempt, 'state'> & { hidden?: boolean; taken?: boolean };

const piecesOf = (name: string): string[] => [name, ...[1, 2, 3, 4, 5, 6, 7].map((index) => `${name} ${index}`)];
const KEYS = ['unsent-forms', 'unsent-items', 'attempts'].flatMap(piecesOf);

async function stateOf<State>(name: string): Promise<State | undefined> {
  const text = (await AsyncStorage.multiGet(piecesOf(name))).map(([, piece]) => piece).join('');
  return parseSaved<{ state: State }>(text || null)?.state;
}

/** What a field was changed from is not known, so one that differs from the server's shows as a clash. */
const changesTo = (values: Fields): Draft['changes'] =>
  Object.fromEntries(Object.entries(values).map(([name, to]) => [name, { from: null, to }]));

function draftOfForm({ formId: _formId, termsVersion, ...values }: Fields): Draft {
  // With a list, the price is its total, which nobody typed.
  if (Object.keys(values.lines ?? {}).length > 0) delete values.price;
  const context = termsVersion === undefined ? undefined : { termsVersion };
  return { changes: changesTo(fieldsOf(values)), context, hasAllLines: 'lines' in values };
}

/** The forms whose very values a write carries, as a question's does. Any other merely shows no change once it is confirmed. */
function formsSentBy({ url, data = {} }: SavedAttempt, forms: Record<string, Fields>): SentDraft[] {
  const isAbout = (name: string): boolean => url.split('/').some((id) => name.endsWith(` ${id}`));
  const isCarried = (values: Fields): boolean =>
    namesThatDiffer(values, only(data as Fields, Object.keys(values))).length === 0;
  return Object.entries(forms).flatMap(([name, values]) =>
    isAbout(name) && isCarried(values) ? [{ name, values }] : [],
  );
}

/** One that was taken is asked about again, since its draft can only be ended with its answer. */
function attemptOf(saved: SavedAttempt, forms: Record<string, Fields>): StoredAttempt {
  const { id, key, sentAt, name, method, url, data, subject, adds, replaces, saveId, until, hidden, taken } = saved;
  const state = hidden || taken ? 'dismissed' : 'doubted';
  const attempt = { id, key, sentAt, name, method, url, data, subject, adds, replaces, saveId, until, state } as const;
  if (subject !== `draft ${String(forms[draftName('tender')]?.formId)}`)
    return { ...attempt, drafts: formsSentBy(saved, forms) };
  const drafts = [{ name: draftName('tender'), values: {} }];
  return { ...attempt, subject: NEW_TENDER, drafts, handsOver: tenderDraftKinds };
}

export const forgetEarlierRelease = (): Promise<void> => AsyncStorage.multiRemove(KEYS);

/** Turns what that release saved into records of the open account, unless it was another's. */
export async function takeOverEarlierRelease(
  { records, writer }: Outbox,
  ownerId: string,
  signal: AbortSignal,
): Promise<void> {
  const [typed, listed, sent] = await Promise.all([
    stateOf<{ ownerId?: string; forms: Record<string, Fields> }>('unsent-forms'),
    stateOf<{ lists: Record<string, ItemLine[]> }>('unsent-items'),
    stateOf<{ attempts: SavedAttempt[] }>('attempts'),
  ]);
  if (signal.aborted || !(typed ?? listed ?? sent)) return;
  if ((typed?.ownerId ?? ownerId) !== ownerId) return forgetEarlierRelease();

  const drafts = new Map(Object.entries(typed?.forms ?? {}).map(([name, form]) => [name, draftOfForm(form)]));
  for (const [id, lines] of Object.entries(listed?.lists ?? {}))
    drafts.set(draftName('items', id), { changes: changesTo(listFields(lines)), hasAllLines: true });
  const attempts = (sent?.attempts ?? []).map((saved) => attemptOf(saved, typed?.forms ?? {}));

  await Promise.all([
    ...[...drafts].map(([name, draft]) => records.drafts.update(name, (current) => joined(current, draft))),
    ...attempts.map((attempt) => records.writes.update(attempt.id, (current) => current ?? attempt)),
  ]);
  for (const { id } of attempts) writer.dispatch({ type: 'heard', id, stored: records.writes.get(id) });
  // A long list may fit on the device only once, so what was refused is offered again when the old copy has gone.
  await forgetEarlierRelease();
  await Promise.all([records.drafts.saveUnkept(), records.writes.saveUnkept()]);
}
