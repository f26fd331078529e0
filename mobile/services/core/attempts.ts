// The life of a write, as a pure reducer. `writer.ts` makes the requests and carries out the effects.
import type { Fields } from '@/utils/drafts';
import { interrupted, type Failure } from '@/utils/failure';

/** What a write carries of a draft. */
export interface SentDraft {
  name: string;
  values: Fields;
}

export interface Write {
  /** What the user would call it, as the start of a sentence: "Your bid". */
  name: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: object;
  /** Of two writes with one subject, the later stands. Without one, the method and the address are the subject. */
  subject?: string;
  /** Another body is another thing, as a second question is: it neither replaces nor is replaced. */
  adds?: boolean;
  /** The version that the user was looking at. */
  replaces?: number;
  /** Ties the calls of one Save together. */
  saveId?: string;
  /** The tender whose deadline ends this write's chance. */
  until?: { id: string; deadline: string };
  /** Holds a password, a token or a file, so it is never stored and never shares its key with another body. */
  secret?: boolean;
  /** The drafts that it ends once it is confirmed. */
  drafts?: SentDraft[];
  /** It makes something new, and what is left of the drafts of these kinds then goes on under that thing's id. */
  handsOver?: string[];
  /** The id that those drafts have until then, where several such things can be in the making. */
  handsOverFrom?: string;
  /** For a write that more calls were to follow: what to say if it is confirmed when nobody is left to make them. */
  unfinished?: string;
}

/** A write that has left the device, as every tab knows it. */
export interface StoredAttempt extends Write {
  id: string;
  /** Its Idempotency-Key. */
  key: string;
  subject: string;
  sentAt: number;
  /**
   * `doubted` once a request for it has gone unanswered. A `dismissed` one is no longer shown, but is still asked about.
   * A `taken` one stays only while a later write of its subject may have to build on it.
   */
  state: 'sent' | 'doubted' | 'dismissed' | 'taken';
}

export interface Attempt extends StoredAttempt {
  /** This tab has a request for it on its way. */
  isSending: boolean;
  /** A caller in this tab waits for its outcome. */
  isAwaited: boolean;
}

export type WriteEvent =
  | { type: 'sent'; write: Write; id: string; freshKey: string; at: number }
  | { type: 'retried'; id: string }
  | { type: 'dismissed'; subject: string }
  | { type: 'taken'; id: string; answer: unknown }
  /** A request for it has failed, which may or may not mean that the server refused it. */
  | { type: 'failed'; id: string; failure: Failure }
  /** It has not landed, and there is nothing more to wait for. */
  | { type: 'lapsed'; id: string; failure: Failure }
  /** It was refused because an earlier write of its subject came first, and its caller makes it again. */
  | { type: 'overtaken'; id: string; earlierId: string; answer: unknown }
  /** The tab that sent it has been closed, or has restarted. */
  | { type: 'orphaned'; id: string }
  /** Another tab has stored it or, without `stored`, has seen it to its end. */
  | { type: 'heard'; id: string; stored?: StoredAttempt }
  /** The user has thrown a draft away, or has decided these fields of it anew. */
  | { type: 'disowned'; draft: string; names?: string[] }
  | { type: 'closed' };

export type Outcome = 'taken' | 'unfinished' | 'refused';

export type WriteEffect =
  | { type: 'deliver' | 'ask'; attempt: Attempt }
  | { type: 'endDrafts' | 'resolve'; attempt: Attempt; answer: unknown }
  | { type: 'reject'; attempt: Attempt; failure: Failure }
  | { type: 'tell'; outcome: Outcome; message: string };

export interface Step {
  /** Oldest first. */
  attempts: Attempt[];
  effects: WriteEffect[];
}

export const isInDoubt = ({ state }: Attempt): boolean => state === 'doubted' || state === 'dismissed';

const laterThan = (attempt: Attempt, attempts: Attempt[]): Attempt[] =>
  attempts.filter(({ subject, sentAt }) => subject === attempt.subject && sentAt > attempt.sentAt);

/** What the user is told is not confirmed yet: of each subject, the latest. */
export const unconfirmedAmong = (attempts: Attempt[]): Attempt[] =>
  attempts.filter((attempt) => attempt.state === 'doubted' && laterThan(attempt, attempts).length === 0);

/** The values of a draft that the server may hold, or may yet take. */
export const valuesInDoubt = (attempts: Attempt[], draft: string): Fields[] =>
  attempts
    .flatMap(({ state, drafts = [] }) => (state === 'taken' ? [] : drafts))
    .flatMap(({ name, values }) => (name === draft ? [values] : []));

/** Whether the server takes at most one of the two, and would have taken either. */
export const areRivals = (one: Write, other: Write): boolean =>
  one.subject === other.subject && one.replaces === other.replaces;

const changed = (attempts: Attempt[], id: string, change: Partial<Attempt>): Attempt[] =>
  attempts.map((each) => (each.id === id ? { ...each, ...change } : each));

/** Stops the callers of these attempts from waiting. */
function released(attempts: Attempt[], isLetGo: (attempt: Attempt) => boolean): Step {
  const waiting = attempts.filter((attempt) => attempt.isAwaited && isLetGo(attempt));
  return {
    attempts: attempts.map((each) => (waiting.includes(each) ? { ...each, isAwaited: false } : each)),
    effects: waiting.map((attempt) => ({ type: 'reject', attempt, failure: interrupted() })),
  };
}

/** Once a new thing exists or its form is discarded, whatever that form makes next is another thing. */
const parted = (attempts: Attempt[], from: Attempt): Attempt[] =>
  attempts.map((each) =>
    each.subject === from.subject ? { ...each, subject: from.id, drafts: undefined, handsOver: undefined } : each,
  );

function sent(before: Attempt[], { write, id, freshKey, at }: Extract<WriteEvent, { type: 'sent' }>): Step {
  const { method, url, data, adds, secret } = write;
  const subject = write.subject ?? JSON.stringify([method, url, adds && data]);
  const onRoute = before.filter(
    (other) => areRivals(other, { ...write, subject }) && other.method === method && other.url === url,
  );
  const twin = onRoute.find((other) => JSON.stringify(other.data) === JSON.stringify(data));
  const attempt: Attempt = {
    ...write,
    id,
    subject,
    // Under one key, the server takes only one of the bodies, in whichever order they arrive.
    key: (twin ?? (secret ? undefined : onRoute.at(-1)))?.key ?? freshKey,
    sentAt: Math.max(at, ...before.map(({ sentAt }) => sentAt + 1)),
    state: twin ? 'doubted' : 'sent',
    isSending: true,
    isAwaited: true,
  };
  const { attempts, effects } = released(before, (other) => other.subject === subject);
  return {
    attempts: [...attempts.filter((other) => other.id !== twin?.id), attempt],
    effects: [...effects, { type: 'deliver', attempt }],
  };
}

/** Whether the server can no longer take `other`, now that it has taken `taken`. */
const isOverruled = (other: Attempt, taken: Attempt): boolean =>
  other.key === taken.key ||
  (other.subject === taken.subject && (other.replaces ?? Infinity) <= (taken.replaces ?? -Infinity));

function taken(before: Attempt[], attempt: Attempt, answer: unknown): Step {
  if (attempt.state === 'taken') return { attempts: before, effects: [] };
  const { id, name, isAwaited, unfinished } = attempt;
  const isLatest = laterThan(attempt, before).length === 0;
  const attempts = isLatest
    ? before.filter((other) => !isOverruled(other, attempt))
    : changed(before, id, { state: 'taken', isSending: false, isAwaited: false });

  const effects: WriteEffect[] = [{ type: 'endDrafts', attempt, answer }];
  if (isLatest && !isAwaited && unfinished) effects.push({ type: 'tell', outcome: 'unfinished', message: unfinished });
  else if (isLatest && (isInDoubt(attempt) || !isAwaited))
    effects.push({ type: 'tell', outcome: 'taken', message: `${name} went through.` });
  if (isAwaited) effects.push({ type: 'resolve', attempt, answer });
  return { attempts: attempt.handsOver ? parted(attempts, attempt) : attempts, effects };
}

function refused(before: Attempt[], attempt: Attempt, failure: Failure): Step {
  const attempts = before.filter((other) => other !== attempt);
  if (attempt.isAwaited) return { attempts, effects: [{ type: 'reject', attempt, failure }] };
  const isNews = failure.kind !== 'dropped' && laterThan(attempt, before).length === 0;
  return { attempts, effects: isNews ? [{ type: 'tell', outcome: 'refused', message: failure.message }] : [] };
}

function failed(before: Attempt[], attempt: Attempt, failure: Failure): Step {
  // That the server turned a repeat away for now says nothing of the first request.
  const isOpen = failure.isUncertain || failure.kind === 'dropped' || (isInDoubt(attempt) && failure.isPassing);
  if (!isOpen) return refused(before, attempt, failure);
  const state = attempt.state === 'sent' ? 'doubted' : attempt.state;
  return { attempts: changed(before, attempt.id, { state, isSending: false }), effects: [] };
}

function overtaken(before: Attempt[], attempt: Attempt, earlierId: string, answer: unknown): Step {
  const earlier = before.find(({ id }) => id === earlierId);
  const { attempts, effects } = earlier ? taken(before, earlier, answer) : { attempts: before, effects: [] };
  return { attempts: attempts.filter(({ id, key }) => id !== attempt.id && key !== earlier?.key), effects };
}

function heard(before: Attempt[], id: string, stored: StoredAttempt | undefined): Step {
  const known = before.find((each) => each.id === id);
  const others = before.filter((each) => each !== known);
  // A caller needs the answer itself, which the other tab has not stored.
  if (!stored && known?.isAwaited)
    return { attempts: before, effects: known.isSending ? [] : [{ type: 'ask', attempt: known }] };
  if (!stored) return { attempts: others, effects: [] };

  const attempt = { ...stored, isSending: known?.isSending ?? false, isAwaited: known?.isAwaited ?? false };
  const attempts = [...others, attempt].sort((one, other) => one.sentAt - other.sentAt);
  return released(attempts, (each) => each.state === 'dismissed' || laterThan(each, attempts).length > 0);
}

function disowned(before: Attempt[], draft: string, names: string[] | undefined): Attempt[] {
  const carries = ({ drafts }: Attempt): boolean => drafts?.some(({ name }) => name === draft) ?? false;
  const rest = (sentDraft: SentDraft): SentDraft[] => {
    if (sentDraft.name !== draft) return [sentDraft];
    const values = Object.entries(sentDraft.values).filter(([name]) => !names?.includes(name));
    return names ? [{ name: draft, values: Object.fromEntries(values) }] : [];
  };
  const making = names ? undefined : before.find((each) => each.handsOver && carries(each));
  return (making ? parted(before, making) : before).map((each) =>
    carries(each) ? { ...each, drafts: each.drafts?.flatMap(rest) } : each,
  );
}

function step(attempts: Attempt[], event: WriteEvent): Step {
  const only = (next: Attempt[]): Step => ({ attempts: next, effects: [] });
  switch (event.type) {
    case 'sent':
      return sent(attempts, event);
    case 'heard':
      return heard(attempts, event.id, event.stored);
    case 'disowned':
      return only(disowned(attempts, event.draft, event.names));
    case 'closed':
      return { ...released(attempts, () => true), attempts: [] };
    case 'dismissed': {
      const isMeant = ({ subject, state }: Attempt): boolean => subject === event.subject && state !== 'taken';
      return released(
        attempts.map((each) => (isMeant(each) ? { ...each, state: 'dismissed' } : each)),
        isMeant,
      );
    }
  }

  const attempt = attempts.find(({ id }) => id === event.id);
  if (!attempt) return only(attempts);
  switch (event.type) {
    case 'retried':
      if (attempt.isSending) return only(attempts);
      return { attempts: changed(attempts, attempt.id, { isSending: true }), effects: [{ type: 'deliver', attempt }] };
    case 'orphaned':
      return only(attempt.state === 'sent' ? changed(attempts, attempt.id, { state: 'doubted' }) : attempts);
    case 'taken':
      return taken(attempts, attempt, event.answer);
    case 'failed':
      return failed(attempts, attempt, event.failure);
    case 'lapsed':
      return refused(attempts, attempt, event.failure);
    case 'overtaken':
      return overtaken(attempts, attempt, event.earlierId, event.answer);
  }
}

export function reduce(before: Attempt[], event: WriteEvent): Step {
  const { attempts, effects } = step(before, event);
  // The tab that stored it prunes for itself, and its records may be heard in any order.
  if (event.type === 'heard') return { attempts, effects };
  const isNeeded = (attempt: Attempt): boolean => attempt.state !== 'taken' || laterThan(attempt, attempts).length > 0;
  return { attempts: attempts.filter(isNeeded), effects };
}
