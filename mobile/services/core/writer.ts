import { DAY, SECOND, type TenderDetail } from '@tender/models';
import type { AxiosRequestConfig } from 'axios';
import { dequal } from 'dequal';
import { EventEmitter } from 'eventemitter3';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { asFailure, Failure, interrupted, isFailure, problemIn } from '@/utils/failure';
import { reportError } from '@/utils/report';

import {
  areRivals,
  isInDoubt,
  reduce,
  type Attempt,
  type Outcome,
  type StoredAttempt,
  type Write,
  type WriteEffect,
  type WriteEvent,
} from './attempts';
import { at } from './calls';
import type { Records } from './records';
import { serverNow } from './serverClock';

export type Request = <Answer>(config: AxiosRequestConfig) => Promise<Answer>;

export interface Handling<Answer> {
  /** How to make the change once an earlier write of its subject has landed, where the same call again will not do. */
  amend?: (held: Answer, replaces?: number) => Promise<Answer>;
  /** Makes the request, for one that needs more than `request` gives. */
  carry?: (config: AxiosRequestConfig) => Promise<Answer>;
}

interface Caller<Answer = unknown> extends Handling<Answer> {
  resolve: (answer: Answer) => void;
  reject: (failure: Failure) => void;
}

interface WriterEvents {
  /** The server holds this write. It is said before the write's record goes, so a crash between the two loses nothing. */
  confirmed: [write: Write, answer: unknown];
  /** It came after the user had been told "not confirmed yet", or no caller is left to tell. */
  late: [outcome: Outcome, message: string];
}

export interface Writer {
  store: StoreApi<{ attempts: Attempt[] }>;
  outcomes: EventEmitter<WriterEvents>;
  /**
   * The promise resolves when the server is known to hold the write, and rejects when it is known not to. Until then
   * it is among the attempts, where the user can see and retry it. It is never sent again unasked.
   */
  send: <Answer>(write: Write, handling?: Handling<Answer>) => Promise<Answer>;
  dispatch: (event: WriteEvent) => void;
  /** Asks the server about each write that went unanswered. */
  check: () => Promise<void>;
}

/** The refusals that a write can meet because another one came first. */
const OVERTAKEN = ['key_reused', 'changed_meanwhile', 'bid_withdrawn'];
/** By then, the tab that sent a write would have stored its outcome or its timeout. */
const ORPHANED_AFTER = 20 * SECOND;

const storedForm = ({ isSending: _sending, isAwaited: _awaited, ...stored }: Attempt): StoredAttempt => stored;

/** Runs the reducer of `attempts.ts` for one tab: makes its requests, and keeps its records. */
export function createWriter(records: Records<StoredAttempt>, request: Request): Writer {
  const store = createStore<{ attempts: Attempt[] }>(() => ({ attempts: [] }));
  const outcomes = new EventEmitter<WriterEvents>();
  const callers = new Map<string, Caller>();
  const all = (): Attempt[] => store.getState().attempts;
  const find = (id: string): Attempt | undefined => all().find((each) => each.id === id);

  function dispatch(event: WriteEvent): void {
    const before = all();
    const { attempts, effects } = reduce(before, event);
    store.setState({ attempts });
    for (const effect of effects) if (effect.type === 'endDrafts') perform(effect);
    if (event.type !== 'heard' && event.type !== 'closed') save(before, attempts);
    for (const effect of effects) if (effect.type !== 'endDrafts') perform(effect);
    for (const { id } of before) if (!find(id)) callers.delete(id);
  }

  function save(before: Attempt[], after: Attempt[]): void {
    const byId = (attempts: Attempt[]): Map<string, StoredAttempt> =>
      new Map(attempts.filter(({ secret }) => !secret).map((each) => [each.id, storedForm(each)]));
    const [was, is] = [byId(before), byId(after)];
    for (const id of new Set([...is.keys(), ...was.keys()])) {
      if (dequal(was.get(id), is.get(id))) continue;
      // One that another tab has seen to its end does not come back.
      void records.update(id, (current) => (was.has(id) && !current ? undefined : is.get(id)));
    }
  }

  function perform(effect: WriteEffect): unknown {
    switch (effect.type) {
      case 'deliver':
        return deliver(effect.attempt);
      case 'ask':
        return ask(effect.attempt, interrupted());
      case 'endDrafts':
        return outcomes.emit('confirmed', effect.attempt, effect.answer);
      case 'resolve':
        return callers.get(effect.attempt.id)?.resolve(effect.answer);
      case 'reject':
        return callers.get(effect.attempt.id)?.reject(effect.failure);
      case 'tell':
        return outcomes.emit('late', effect.outcome, effect.message);
    }
  }

  function send<Answer>(write: Write, handling: Handling<Answer> = {}): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const id = randomUUID();
      callers.set(id, { ...handling, resolve, reject } as Caller);
      dispatch({ type: 'sent', write, id, freshKey: randomUUID(), at: Date.now() });
    });
  }

  function call({ id, method, url, data, key, replaces, saveId }: Attempt): Promise<unknown> {
    return (callers.get(id)?.carry ?? request)({
      method,
      url,
      data: data ?? (method === 'POST' ? {} : undefined),
      headers: { 'Idempotency-Key': key, 'Replaces-Version': replaces, 'Save-Id': saveId },
    });
  }

  /** Its entity, if the server has taken this very attempt and not another body under its key. */
  async function replayOf(attempt: Attempt): Promise<{ answer: unknown } | undefined> {
    const headers = { 'Idempotency-Key': attempt.key };
    if (!(await request<{ taken: boolean }>({ url: '/write-outcome', headers })).taken) return undefined;
    try {
      return { answer: await call(attempt) };
    } catch (error) {
      if (problemIn(error)?.code === 'key_reused') return undefined;
      throw error;
    }
  }

  async function deliver(attempt: Attempt): Promise<void> {
    const { id } = attempt;
    await call(attempt)
      .then(
        (answer) => dispatch({ type: 'taken', id, answer }),
        (refusal: unknown) => standOverOwn(id, refusal),
      )
      .catch((error: unknown) => dispatch({ type: 'failed', id, failure: asFailure(error) }));
  }

  /** A write that was refused only because the user's own earlier one landed first is made again, on top of that one. */
  async function standOverOwn(id: string, refusal: unknown): Promise<void> {
    const [attempt, caller] = [find(id), callers.get(id)];
    if (!attempt?.isAwaited || !caller || !OVERTAKEN.includes(problemIn(refusal)?.code ?? '')) throw refusal;

    for (const earlier of all().filter((other) => other.sentAt < attempt.sentAt && areRivals(other, attempt))) {
      const landed = await replayOf(earlier);
      if (!landed) continue;
      if (!find(id)?.isAwaited) break;
      dispatch({ type: 'overtaken', id, earlierId: earlier.id, answer: landed.answer });
      const replaces = attempt.replaces === undefined ? undefined : attempt.replaces + 1;
      const again = caller.amend?.(landed.answer, replaces) ?? send({ ...attempt, replaces }, caller);
      return again.then(caller.resolve, caller.reject);
    }
    throw refusal;
  }

  /** Why an attempt that has not landed by now never will, if that is so. */
  async function lastWordOn({ name, until, sentAt, isAwaited }: Attempt): Promise<Failure | undefined> {
    if (!isAwaited && Date.now() - sentAt > DAY)
      return new Failure('refused', `${name} could not be confirmed within a day. Check whether it was done.`);
    if (!until || serverNow() < Date.parse(until.deadline)) return undefined;
    // A read after the deadline waits for the opening, and nothing is taken after that.
    const { status } = await request<TenderDetail>({ url: at`/tenders/${until.id}` });
    return status === 'published' ? undefined : new Failure('refused', `${name} did not arrive before the deadline.`);
  }

  async function ask(attempt: Attempt, ifNotTaken?: Failure): Promise<void> {
    const { id, subject } = attempt;
    let failure = ifNotTaken;
    let landed: { answer: unknown } | undefined;
    try {
      failure ??= await lastWordOn(attempt);
      landed = await replayOf(attempt);
    } catch (error) {
      if (!isFailure(error)) return reportError(error);
      // Without an answer it stays unconfirmed, for the next check.
      if (error.kind !== 'refused') return;
    }
    // A write of its subject that is under way settles it, or builds on it.
    if (all().some((other) => other.isSending && other.subject === subject)) return;
    if (landed) dispatch({ type: 'taken', id, answer: landed.answer });
    else if (failure) dispatch({ type: 'lapsed', id, failure });
  }

  async function check(): Promise<void> {
    for (const { id, sentAt, isSending } of all())
      if (!isSending && Date.now() - sentAt > ORPHANED_AFTER) dispatch({ type: 'orphaned', id });
    await Promise.all(all().flatMap((attempt) => (isInDoubt(attempt) ? [ask(attempt)] : [])));
  }

  return { store, outcomes, send, dispatch, check };
}
