import { useSyncExternalStore } from 'react';

import { drafts } from '@/services/core/writes';
import type { Fields } from '@/utils/drafts';

type Change<Value> = (current: Value) => Value;

/** The values of a draft that lies over nothing. */
export const useKeptValues = (name: string): Fields | undefined =>
  useSyncExternalStore(drafts.subscribe, () => drafts.values(name));

/** State for a text or a list that has not been sent yet. It outlasts a restart, and is forgotten once it is empty. */
export function useKept<Value extends { length: number }>(
  name: string,
  empty: Value,
): [Value, (change: Change<Value>) => void] {
  const valueIn = (values: Fields | undefined): Value => (values?.value as Value | undefined) ?? empty;
  const update = (change: Change<Value>): void =>
    drafts.keep(name, (values) => {
      const value = change(valueIn(values));
      return value.length > 0 ? { value } : {};
    });
  return [valueIn(useKeptValues(name)), update];
}
