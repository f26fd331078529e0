import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { drafts } from '@/services/core/writes';
import { editsBetween, fieldsOf, formNameOf, namesThatDiffer, withFields, type Fields } from '@/utils/drafts';
import { only, type FieldRules } from '@/utils/fieldRules';
import type { DraftPart } from '@/utils/viewState';

import { useDraft } from './useDraft';

export interface Drafting<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  /** What the form shows with nothing typed. With `keepAs`, the fields that were not changed follow it. */
  initial: DefaultValues<NoInfer<Values>>;
  /** The name of its draft, which keeps the changes until they have been sent, also across a restart. */
  keepAs?: string;
  fields?: FieldRules;
  /** Confirmations, which must be given anew each time. */
  neverKeep?: string[];
  /** Values that the changes are made under. They are kept with them, and do not follow `initial`. */
  keepWith?: string[];
}

export interface DraftedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  draft: DraftPart;
  /** Gives a function that tells whether anything has been changed here since. */
  watchTyping: () => () => boolean;
}

export const PLAIN_FIELDS: FieldRules = {};

/** The fields of a form that a draft can change. */
export function draftedFields(values: Fields, apart: string[]): Fields {
  const fields = fieldsOf(values);
  for (const name of apart) delete fields[name];
  return fields;
}

const NONE: string[] = [];

/** Joins a form to its draft, both ways: what is typed is kept, and what changes elsewhere appears in the fields. */
export function useDraftedForm<Values extends FieldValues, Output>({
  schema,
  initial,
  keepAs,
  fields = PLAIN_FIELDS,
  neverKeep = NONE,
  keepWith = NONE,
}: Drafting<Values, Output>): DraftedForm<Values, Output> {
  const apart = useMemo(() => [...neverKeep, ...keepWith], [neverKeep, keepWith]);
  const held = useMemo(() => draftedFields(initial, apart), [initial, apart]);
  const draft = useDraft(keepAs, held, fields);
  const [opening] = useState(() => ({ ...only(initial, keepWith), ...draft.read().values }));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: withFields(initial, opening),
  });
  /** The fields as the form last showed them. */
  const shown = useRef<Fields>(opening);
  const isFollowing = useRef(false);
  const editCount = useRef(0);

  const follow = useEffectEvent(() => {
    const now = { ...only(shown.current, keepWith), ...draft.read().values };
    const names = new Set(namesThatDiffer(shown.current, now).map(formNameOf));
    shown.current = now;
    if (names.size === 0) return;
    const values = withFields(initial, now);
    isFollowing.current = true;
    for (const name of names as Set<Path<Values>>) {
      form.setValue(name, values[name]);
      form.clearErrors(name);
    }
    isFollowing.current = false;
  });

  const keep = useEffectEvent((values: Values) => {
    if (isFollowing.current) return;
    // The form changes nested values in place, so the draft gets copies.
    const edits = editsBetween(shown.current, draftedFields(values, neverKeep)).map((edit) => ({
      ...edit,
      value: JSON.parse(JSON.stringify(edit.value ?? null)) as unknown,
    }));
    if (edits.length === 0) return;
    shown.current = { ...shown.current, ...Object.fromEntries(edits.map(({ name, value }) => [name, value])) };
    editCount.current++;
    draft.edit(
      edits.filter(({ name }) => !keepWith.includes(name)),
      keepWith.length > 0 ? only(values, keepWith) : undefined,
    );
  });

  const isKept = keepAs !== undefined;
  useLayoutEffect(() => void (isKept && follow()), [isKept, draft.read]);
  useEffect(() => {
    if (!isKept) return;
    const stops = [
      drafts.subscribe(() => follow()),
      form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isKept, form]);

  return {
    form,
    draft: {
      ...draft,
      discard() {
        draft.discard();
        form.reset(initial);
      },
    },
    watchTyping() {
      const before = editCount.current;
      return () => editCount.current !== before;
    },
  };
}
