import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

/** Android cannot read back a stored value of about 2 MB, and a character can take three bytes. */
export const MAX_VALUE_CHARACTERS = 600_000;
/** Room for the longest item list that the server takes. */
const PIECES = 8;

/** A device that is out of space loses the saved copy only; the app goes on with what it holds. */
export function deviceStorage<Saved>(): PersistStorage<Saved> | undefined {
  return createJSONStorage(() => ({
    ...AsyncStorage,
    setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => undefined),
  }));
}

const pieceNames = (name: string): string[] =>
  Array.from({ length: PIECES }, (_, index) => (index === 0 ? name : `${name} ${index}`));

function pieceOf(value: string, index: number): string {
  // Half of an emoji would not survive being stored.
  const cut = (at: number): number => (/[\udc00-\udfff]/.test(value.charAt(at)) ? at - 1 : at);
  return value.slice(cut(index * MAX_VALUE_CHARACTERS), cut((index + 1) * MAX_VALUE_CHARACTERS));
}

/** The same for a value that may be megabytes long. Every piece is written each time, so none is ever left over. */
export function roomyStorage<Saved>(): PersistStorage<Saved> | undefined {
  const removeItem = (name: string): Promise<void> => AsyncStorage.multiRemove(pieceNames(name));
  return createJSONStorage(() => ({
    getItem: async (name) => (await AsyncStorage.multiGet(pieceNames(name))).map(([, piece]) => piece).join('') || null,
    setItem: (name, value) =>
      AsyncStorage.multiSet(pieceNames(name).map((piece, index) => [piece, pieceOf(value, index)])).catch(() =>
        removeItem(name),
      ),
    removeItem,
  }));
}
