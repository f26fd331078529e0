import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { keepForm, useUnsentForms } from '@/stores/unsentForms';
import { asFailure, Failure } from '@/utils/failure';
import type { Task } from '@/utils/viewState';

import { useTask } from './useTask';

interface EntryOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  initial: DefaultValues<NoInfer<Values>>;
  send: (output: Output) => Promise<unknown>;
  /** A name to keep the typed values under until they have been sent, also across a restart. */
  keepAs?: string;
  /** For the forms that sign in, which try the server even when it seems away. */
  readOnly?: boolean;
}

export interface Entry<Values extends FieldValues, Output = Values> extends Task {
  form: UseFormReturn<Values, unknown, Output>;
  /** Set when the form opened with what was typed earlier: throws that away. */
  discard: (() => void) | undefined;
}

const MARKED_FIELDS = 'Check the fields that are marked in red.';

/** A form and the task that sends it. The schema's messages and the server's both appear beside their fields. */
export function useEntry<Values extends FieldValues, Output>({
  schema,
  initial,
  send,
  keepAs,
  readOnly,
}: EntryOptions<Values, Output>): Entry<Values, Output> {
  const [kept, setKept] = useState(() => (keepAs ? useUnsentForms.getState().forms[keepAs] : undefined));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...kept },
  });

  useEffect(() => {
    if (!keepAs) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, type }) => type === 'change' && keepForm(keepAs, values),
    });
  }, [form, keepAs]);

  async function sendValid(output: Output): Promise<void> {
    try {
      await send(output);
      if (keepAs) keepForm(keepAs);
    } catch (error) {
      const fields = Object.entries(asFailure(error).problem?.fields ?? {});
      if (fields.length === 0 || fields.some(([name]) => form.getValues(name as Path<Values>) === undefined))
        throw error;
      for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      throw new Failure('refused', MARKED_FIELDS);
    }
  }

  async function submit(): Promise<void> {
    let isValid = true;
    await form.handleSubmit(sendValid, () => (isValid = false))();
    if (!isValid) throw new Failure('refused', MARKED_FIELDS);
  }

  const task = useTask(submit, { readOnly });
  const isMended = task.failure?.message === MARKED_FIELDS && Object.keys(form.formState.errors).length === 0;

  function discard(): void {
    if (keepAs) keepForm(keepAs);
    form.reset(initial);
    setKept(undefined);
  }

  return { ...task, failure: isMended ? undefined : task.failure, form, discard: kept && discard };
}
