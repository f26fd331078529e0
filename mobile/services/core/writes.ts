import { DAY, type TenderDetail } from '@tender/models';
import type { AxiosRequestConfig } from 'axios';
import { EventEmitter } from 'eventemitter3';
import { randomUUID } from 'expo-crypto';

import { asFailure, Failure, interrupted } from '@/utils/failure';

import { addAttempt, allAttempts, markAttempt, removeAttempts, type Attempt, type Write } from './attempts';
import { at } from './calls';
import { request } from './http';
import { serverNow } from './serverClock';

export interface Handling<Answer> {
  /** How to make the change once an earlier write of its subject has landed, where the same call again will not do. */
  amend?: (held: Answer, replaces?: number) => Promise<Answer>;
  /** Makes the request, for one that needs more than `request` gives. */
  carry?: (config: AxiosRequestConfig) => Promise<Answer>;
}

/** What a caller may add to any write. */
export type WriteOptions = Pick<Write, 'replaces' | 'saveId' | 'until'>;

interface Caller<Answer = unknown> extends Handling<Answer> {
  resolve: (answer: Answer) => void;
  reject: (failure: Failure) => void;
}

/** The refusals that a write can meet because another one came first. */
const OVERTAKEN = ['key_reused', 'changed_meanwhile', 'bid_withdrawn'];

/** Who waits for each attempt. Nobody does after a restart, or once a later write has taken over. */
const callers = new Map<string, Caller>();

/** Outcomes that came after the user had been told "not confirmed yet", or that no caller is left to tell. */
export const lateOutcomes = new EventEmitter<{ taken: [name: string]; refused: [failure: Failure] }>();

/**
 * Sends a write. The promise resolves when the server is known to hold it, and rejects when it is known not to. Until
 * then it is among the attempts, where the user can see and retry it. It is never sent again unasked.
 */
export function send<Answer>(write: Write, handling: Handling<Answer> = {}): Promise<Answer> {
  const subject = write.subject ?? JSON.stringify([write.method, write.url, write.adds && write.data]);
  const earlier = allAttempts().filter((other) => other.subject === subject);
  const onRoute = earlier.filter(({ method, url }) => method === write.method && url === write.url);
  const twin = onRoute.find(({ data }) => JSON.stringify(data) === JSON.stringify(write.data));
  // Under one key, the server takes only one of the bodies, in whichever order they arrive.
  const key = (twin ?? (write.secret ? undefined : onRoute.at(-1)))?.key ?? randomUUID();
  const [id, amendable] = [randomUUID(), Boolean(handling.amend) && write.replaces === undefined];

  for (const other of earlier) release(other)?.reject(interrupted());
  removeAttempts((other) => other === twin);
  const attempt = { ...write, id, key, subject, amendable, sentAt: Date.now(), sending: true, doubted: Boolean(twin) };
  addAttempt(attempt);
  return new Promise((resolve, reject) => {
    callers.set(id, { ...handling, resolve, reject } as Caller);
    void deliver(attempt);
  });
}

export function retryWrite(attempt: Attempt): void {
  if (attempt.sending) return;
  markAttempt(attempt.id, { sending: true });
  void deliver(attempt);
}

/** The user stops waiting. The checks go on, so they still hear if it goes through. */
export function dismissWrite({ subject }: Attempt): void {
  for (const attempt of allAttempts().filter((each) => each.subject === subject)) {
    markAttempt(attempt.id, { hidden: true });
    release(attempt)?.reject(interrupted());
  }
}

/** Lets go of everyone who waits, when their session ends. */
export function abandonWrites(): void {
  for (const attempt of allAttempts()) release(attempt)?.reject(interrupted());
}

/** Asks the server about each write that went unanswered. */
export async function checkWrites(): Promise<void> {
  removeAttempts(({ id, sentAt }) => !callers.has(id) && Date.now() - sentAt > DAY);
  const open = allAttempts().filter(({ doubted, taken }) => doubted && !taken);
  // A check that fails leaves its write unconfirmed, for the next one.
  await Promise.allSettled(open.map(check));
}

function release({ id }: Attempt): Caller | undefined {
  const caller = callers.get(id);
  callers.delete(id);
  return caller;
}

const isKnown = ({ id }: Attempt): boolean => allAttempts().some((each) => each.id === id);
const isRefusedAs = (error: unknown, code: string): boolean => asFailure(error).problem?.code === code;

function call({ id, method, url, data, key, replaces, saveId }: Attempt): Promise<unknown> {
  return (callers.get(id)?.carry ?? request)({
    method,
    url,
    data: data ?? (method === 'POST' ? {} : undefined),
    headers: { 'Idempotency-Key': key, 'Replaces-Version': replaces, 'Save-Id': saveId },
  });
}

async function wasTaken({ key }: Attempt): Promise<boolean> {
  return (await request<{ taken: boolean }>({ url: '/write-outcome', headers: { 'Idempotency-Key': key } })).taken;
}

/** Its entity, if the server has taken this very attempt and not another body under its key. */
async function replayOf(attempt: Attempt): Promise<{ answer: unknown } | undefined> {
  if (!(await wasTaken(attempt))) return undefined;
  try {
    return { answer: await call(attempt) };
  } catch (error) {
    if (isRefusedAs(error, 'key_reused')) return undefined;
    throw error;
  }
}

async function deliver(attempt: Attempt): Promise<void> {
  try {
    succeed(attempt, await call(attempt));
  } catch (error) {
    await standOverOwn(attempt, error).catch((reason: unknown) => fail(attempt, asFailure(reason)));
  }
}

/** A write that was refused only because the user's own earlier one landed first is made again, on top of that one. */
async function standOverOwn(attempt: Attempt, error: unknown): Promise<void> {
  const caller = callers.get(attempt.id);
  if (!caller || !OVERTAKEN.some((code) => isRefusedAs(error, code))) throw error;

  for (const earlier of allAttempts().filter(({ id, subject }) => subject === attempt.subject && id !== attempt.id)) {
    const landed = await replayOf(earlier);
    if (!landed) continue;
    if (release(attempt) !== caller) break;
    removeAttempts(({ id, key }) => id === attempt.id || key === earlier.key);
    const replaces =
      earlier.replaces === undefined ? attempt.replaces : Math.max(earlier.replaces + 1, attempt.replaces ?? 0);
    const again = caller.amend?.(landed.answer, replaces) ?? send({ ...attempt, replaces }, caller);
    return again.then(caller.resolve, caller.reject);
  }
  throw error;
}

async function check(attempt: Attempt): Promise<void> {
  const { until, name } = attempt;
  // A read after the deadline waits for the opening, and nothing is taken after that.
  const isLastWord =
    until &&
    serverNow() >= Date.parse(until.deadline) &&
    (await request<TenderDetail>({ url: at`/tenders/${until.id}` })).status !== 'published';
  const landed = await replayOf(attempt);
  // A later write of its subject that is under way needs this one, to build on.
  if (allAttempts().some(({ subject, sending }) => sending && subject === attempt.subject)) return;
  if (landed) succeed(attempt, landed.answer);
  else if (isLastWord) fail(attempt, new Failure('refused', `${name} did not arrive before the deadline.`));
}

function succeed(attempt: Attempt, answer: unknown): void {
  const now = allAttempts().find(({ id }) => id === attempt.id);
  if (!now || now.taken) return;
  const caller = release(attempt);
  const hasLater = allAttempts().findLast(({ subject }) => subject === attempt.subject) !== now;
  if (hasLater || (attempt.amendable && !caller))
    markAttempt(attempt.id, { sending: false, hidden: true, taken: true });
  else removeAttempts((other) => other.key === attempt.key || isOverruled(other, attempt));
  if (!hasLater && (now.doubted || !caller)) lateOutcomes.emit('taken', attempt.name);
  caller?.resolve(answer);
}

/** The version that `earlier` names is gone, so the server can no longer take it. */
function isOverruled(earlier: Attempt, taken: Attempt): boolean {
  return earlier.subject === taken.subject && earlier.replaces !== undefined && taken.replaces !== undefined;
}

function fail(attempt: Attempt, failure: Failure): void {
  if (!isKnown(attempt)) return;
  // That the server turned a repeat away for now says nothing of the first request.
  if (failure.isUncertain || failure.kind === 'dropped' || (attempt.doubted && failure.isPassing))
    return markAttempt(attempt.id, { sending: false, doubted: true });

  removeAttempts(({ id }) => id === attempt.id);
  const caller = release(attempt);
  if (caller) caller.reject(failure);
  else lateOutcomes.emit('refused', failure);
}
