import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** A device that is out of space loses the saved copy only; the app goes on with what it holds. */
export function deviceStorage<Saved>(): PersistStorage<Saved> | undefined {
  return createJSONStorage(() => ({
    ...AsyncStorage,
    setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => undefined),
  }));
}
