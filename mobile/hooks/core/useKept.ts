import { keepForm, useUnsentForms } from '@/stores/unsentForms';

type Change<Value> = (current: Value) => Value;

/** State for a text or a list that has not been sent yet. It outlasts a restart, and is forgotten once it is empty. */
export function useKept<Value extends { length: number }>(
  name: string,
  empty: Value,
): [Value, (change: Change<Value>) => void] {
  const valueIn = (form: object | undefined): Value => (form as { value: Value } | undefined)?.value ?? empty;
  function update(change: Change<Value>): void {
    const value = change(valueIn(useUnsentForms.getState().forms[name]));
    keepForm(name, value.length > 0 ? { value } : undefined);
  }
  return [valueIn(useUnsentForms(({ forms }) => forms[name])), update];
}
