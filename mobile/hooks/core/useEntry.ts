import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { CLASHING, sendOver, type Basis } from '@/services/core/drafts';
import { drafts, type WriteOptions } from '@/services/core/writes';
import { withFields } from '@/utils/drafts';
import { Failure, problemIn } from '@/utils/failure';
import type { DraftPart, FormTask } from '@/utils/viewState';

import { draftedFields, PLAIN_FIELDS, useDraftedForm, type Drafting } from './useDraftedForm';
import { useTask, type TaskOptions } from './useTask';

/** The options that depend on what the server holds. */
export interface EntryBasis<Values extends FieldValues, Output, Result> extends Pick<
  Drafting<Values, Output>,
  'initial' | 'fields'
> {
  /**
   * `options` go to the write that ends the draft. `changed` names the fields that were changed in this form, so
   * sending only those undoes no edit made elsewhere.
   */
  send: (output: Output, options: WriteOptions, changed: string[]) => Promise<Result>;
}

interface EntryOptions<Values extends FieldValues, Output, Result>
  extends Drafting<Values, Output>, EntryBasis<Values, Output, Result>, Omit<TaskOptions<Result>, 'toast'> {
  /** Reads again what the server has refused to change unseen. It gives nothing where the user has to look first. */
  reread?: () => Promise<EntryBasis<Values, Output, Result> | undefined>;
  /** The form's other drafts, such as its files. */
  parts?: DraftPart[];
  /** For a form that can be saved again: if more was typed while it waited, it skips `onDone`. */
  staysForMore?: boolean;
}

export interface Entry<Values extends FieldValues, Output = Values> extends FormTask {
  form: UseFormReturn<Values, unknown, Output>;
}

const MARKED_FIELDS = new Failure('refused', 'Check the fields that are marked in red.');

/** A form and the task that sends it. The schema's messages and the server's both appear beside their fields. */
export function useEntry<Values extends FieldValues, Output extends object, Result>(
  options: EntryOptions<Values, Output, Result>,
): Entry<Values, Output> {
  const { schema, keepAs, neverKeep = [], keepWith = [], reread, staysForMore, done, onDone, readOnly } = options;
  const { form, draft, watchTyping } = useDraftedForm(options);
  const parts = [draft, ...(options.parts ?? [])];
  const clash = parts.find((part) => part.clash)?.clash;

  /** Sends the draft as it is at the press of the button, however often it has to be laid over the server's values. */
  async function sendDraft(name: string): Promise<Result> {
    const [shown, sent] = [form.getValues(), drafts.forSending(name)];
    const basisOf = ({ initial, fields = PLAIN_FIELDS, send }: EntryBasis<Values, Output, Result>): Basis<Result> => ({
      held: draftedFields(initial, [...neverKeep, ...keepWith]),
      rules: fields,
      send({ values, changed }) {
        const { data } = schema.safeParse(withFields(shown, values));
        return data ? send(data, { drafts: [sent] }, changed) : refuseFields();
      },
    });
    const result = await sendOver(drafts.read(name), basisOf(options), async () => {
      const now = await reread?.();
      return now && basisOf(now);
    });
    // For a form that hands its values on, and writes nothing itself.
    if (readOnly) drafts.end(sent);
    return result;
  }

  async function refuseFields(): Promise<never> {
    await form.trigger(undefined, { shouldFocus: true });
    throw MARKED_FIELDS;
  }

  function showRefusal(error: unknown): never {
    const fields = Object.entries(problemIn(error)?.fields ?? {});
    if (fields.length === 0 || fields.some(([name]) => form.getValues(name as Path<Values>) === undefined)) throw error;
    for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    throw MARKED_FIELDS;
  }

  async function submit(): Promise<{ result: Result; hasMoreTyped: boolean }> {
    if (clash) throw CLASHING;
    let valid: Output | undefined;
    await form.handleSubmit((output) => (valid = output))();
    if (!valid) throw MARKED_FIELDS;
    const hasTyped = watchTyping();
    const result = await (keepAs ? sendDraft(keepAs) : options.send(valid, {}, Object.keys(valid))).catch(showRefusal);
    return { result, hasMoreTyped: Boolean(staysForMore) && hasTyped() };
  }

  const task = useTask(submit, {
    readOnly,
    done: typeof done === 'function' ? ({ result }) => done(result) : done,
    onDone: ({ result, hasMoreTyped }) => !hasMoreTyped && onDone?.(result),
  });
  const isMended =
    (task.failure === MARKED_FIELDS && Object.keys(form.formState.errors).length === 0) ||
    (task.failure === CLASHING && !clash);

  return {
    ...task,
    failure: isMended ? undefined : task.failure,
    form,
    // Between the calls of one save, the form's own work can look like another's.
    clash: task.busy ? undefined : clash,
    discard: parts.some(({ isRestored }) => isRestored) ? () => parts.forEach((part) => part.discard()) : undefined,
  };
}
