import { createStore, type StoreApi } from 'zustand';

import { parseSaved } from '@/services/device/savedValues';
import type { RecordStorage } from '@/services/device/types';

/** Undefined stands for no record. It must be pure, as it may be applied again to what another tab has written. */
export type Update<Value> = (current: Value | undefined) => Value | undefined;

export interface RecordsState<Value> {
  values: ReadonlyMap<string, Value>;
  /** The records whose last change the device did not take. They last only as long as this tab. */
  unkept: ReadonlySet<string>;
}

/** One account's records of one kind, each stored under its own key and the same in every tab. */
export interface Records<Value> {
  store: StoreApi<RecordsState<Value>>;
  get: (name: string) => Value | undefined;
  /** Resolves once the device has taken or refused it. While no account is open, it does nothing. */
  update: (name: string, update: Update<Value>) => Promise<void>;
  /** Offers the device again what it did not take. */
  saveUnkept: () => Promise<void>;
  /** `onHeard` is told of each record that is loaded, and later of each that another tab changes. */
  open: (prefix: string, onHeard?: (name: string, value: Value | undefined) => void) => Promise<void>;
  close: (options?: { dropUnkept: boolean }) => void;
}

interface Opening {
  prefix: string;
  isLoaded: boolean;
  stopWatching: () => void;
}

export function createRecords<Value>(storage: RecordStorage): Records<Value> {
  const empty = (): RecordsState<Value> => ({ values: new Map(), unkept: new Set() });
  const store = createStore(empty);
  const get = (name: string): Value | undefined => store.getState().values.get(name);
  /** The updates that the device does not hold yet, by key. They wait over a lost session. */
  const unsaved = new Map<string, Update<Value>[]>();
  let opening: Opening | undefined;

  function show(name: string, value: Value | undefined): void {
    const values = new Map(store.getState().values);
    if (value === undefined) values.delete(name);
    else values.set(name, value);
    store.setState({ values });
  }

  async function save(name: string): Promise<void> {
    const during = opening;
    if (!during?.isLoaded) return;
    const [key, value] = [during.prefix + name, get(name)];
    const covered = new Set(unsaved.get(key));
    const isKept = await storage.write(key, value === undefined ? undefined : JSON.stringify(value));
    const left = unsaved.get(key)?.filter((update) => !isKept || !covered.has(update)) ?? [];
    if (left.length > 0) unsaved.set(key, left);
    else unsaved.delete(key);

    const unkept = new Set(store.getState().unkept);
    if (opening !== during || unkept.has(name) !== isKept) return;
    if (isKept) unkept.delete(name);
    else unkept.add(name);
    store.setState({ unkept });
  }

  const saveEach = async (names: Iterable<string>): Promise<void> => void (await Promise.all([...names].map(save)));
  const saveUnkept = (): Promise<void> => saveEach(store.getState().unkept);

  function close({ dropUnkept = false } = {}): void {
    opening?.stopWatching();
    opening = undefined;
    if (dropUnkept) unsaved.clear();
    store.setState(empty());
  }

  return {
    store,
    get,
    saveUnkept,
    close,

    async update(name, update) {
      if (!opening) return;
      const key = opening.prefix + name;
      if (opening.isLoaded) storage.catchUp(key);
      const value = update(get(name));
      if (value === get(name) && opening.isLoaded) return;
      unsaved.set(key, [...(unsaved.get(key) ?? []), update]);
      show(name, value);
      await save(name);
      // Its going may have made room.
      if (value === undefined) await saveUnkept();
    },

    async open(prefix, onHeard) {
      close();
      for (const key of unsaved.keys()) if (!key.startsWith(prefix)) unsaved.delete(key);
      function hear(key: string, text: string | undefined): void {
        if (!key.startsWith(prefix)) return;
        const name = key.slice(prefix.length);
        const value = (unsaved.get(key) ?? []).reduce(
          (current, update) => update(current),
          parseSaved<Value>(text ?? null),
        );
        show(name, value);
        onHeard?.(name, value);
      }

      const started = (opening = { prefix, isLoaded: false as boolean, stopWatching: storage.watch(hear) });
      const texts = new Map(await storage.read(prefix));
      if (opening !== started) return;
      started.isLoaded = true;
      for (const key of new Set([...texts.keys(), ...unsaved.keys()])) hear(key, texts.get(key));
      await saveEach([...unsaved.keys()].map((key) => key.slice(prefix.length)));
    },
  };
}
