import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { keepForm, useUnsentForms } from '@/stores/unsentForms';
import { asFailure, Failure } from '@/utils/failure';
import type { Task } from '@/utils/viewState';

import { useTask, type TaskOptions } from './useTask';

interface EntryOptions<Values, Output, Result> extends Omit<TaskOptions<Result>, 'toast'> {
  schema: z.ZodType<Output, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  /** `changed` has only the fields that were changed in this form, so sending it undoes no edit made elsewhere. */
  send: (output: Output, changed: Partial<Output>) => Promise<Result>;
  /** A name to keep the typed values under until they have been sent, also across a restart. */
  keepAs?: string;
  /** Keeps only the changed fields, so that the others are fresh when the form is opened again. */
  keepOnlyChanged?: boolean;
  /** Confirmations, which must be given anew each time. */
  neverKeep?: (keyof NoInfer<Values>)[];
  /** For a form that can be saved again: if more was typed while it waited, it keeps that and skips `onDone`. */
  staysForMore?: boolean;
}

export interface Entry<Values extends FieldValues, Output = Values> extends Task {
  form: UseFormReturn<Values, unknown, Output>;
  /** Set when the form opened with what was typed earlier: throws that away. */
  discard: (() => void) | undefined;
}

interface Sent<Result> {
  result: Result;
  hasMoreTyped: boolean;
}

const MARKED_FIELDS = 'Check the fields that are marked in red.';

const isSame = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

function pick<Whole extends object>(whole: Whole, wanted: (name: string) => boolean): Partial<Whole> {
  return Object.fromEntries(Object.entries(whole).filter(([name]) => wanted(name))) as Partial<Whole>;
}

const namesChanged = (values: FieldValues, from: FieldValues): string[] =>
  Object.keys(values).filter((name) => !isSame(values[name], from[name]));

/** A form and the task that sends it. The schema's messages and the server's both appear beside their fields. */
export function useEntry<Values extends FieldValues, Output extends object, Result>({
  schema,
  initial,
  send,
  keepAs,
  keepOnlyChanged,
  neverKeep,
  staysForMore,
  done,
  onDone,
  readOnly,
}: EntryOptions<Values, Output, Result>): Entry<Values, Output> {
  const [kept, setKept] = useState(() => (keepAs ? useUnsentForms.getState().forms[keepAs] : undefined));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...kept },
  });
  /** The values that the form opened with, and the fields sent since: typing one of those back is a change too. */
  const start = useRef({ values: initial, sent: new Set<string>() });
  const changedIn = (values: Values): string[] => [
    ...namesChanged(values, start.current.values),
    ...start.current.sent,
  ];

  const keep = useEffectEvent((values: Values) => {
    const changed = changedIn(values).filter((name) => !neverKeep?.includes(name));
    const toKeep = pick(values, (name) => (keepOnlyChanged ? changed.includes(name) : !neverKeep?.includes(name)));
    if (keepAs) keepForm(keepAs, changed.length > 0 ? toKeep : undefined);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && keep(values),
      }),
    [form],
  );

  async function sendValid(output: Output): Promise<Sent<Result>> {
    const values = { ...form.getValues() };
    const sent = (start.current.sent = new Set(changedIn(values)));
    try {
      const result = await send(
        output,
        pick(output, (name) => sent.has(name)),
      );
      const hasMoreTyped = Boolean(staysForMore) && namesChanged(form.getValues(), values).length > 0;
      if (keepAs && !hasMoreTyped) keepForm(keepAs);
      return { result, hasMoreTyped };
    } catch (error) {
      const fields = Object.entries(asFailure(error).problem?.fields ?? {});
      if (fields.length === 0 || fields.some(([name]) => form.getValues(name as Path<Values>) === undefined))
        throw error;
      for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      throw new Failure('refused', MARKED_FIELDS);
    }
  }

  async function submit(): Promise<Sent<Result>> {
    let valid: Output | undefined;
    await form.handleSubmit((output) => (valid = output))();
    if (!valid) throw new Failure('refused', MARKED_FIELDS);
    return sendValid(valid);
  }

  const task = useTask(submit, {
    readOnly,
    done: typeof done === 'function' ? ({ result }) => done(result) : done,
    onDone: ({ result, hasMoreTyped }) => !hasMoreTyped && onDone?.(result),
  });
  const isMended = task.failure?.message === MARKED_FIELDS && Object.keys(form.formState.errors).length === 0;

  function discard(): void {
    if (keepAs) keepForm(keepAs);
    start.current.values = initial;
    form.reset(initial);
    setKept(undefined);
  }

  return { ...task, failure: isMended ? undefined : task.failure, form, discard: kept && discard };
}
