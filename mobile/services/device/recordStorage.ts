import AsyncStorage from '@react-native-async-storage/async-storage';

import { reportError } from '@/utils/report';

import { MAX_VALUE_CHARACTERS } from './storage';
import type { RecordStorage } from './types';

/** Between a record's key and the number of one of its pieces. No key holds it. */
const MARK = '\t';

const pieceKey = (key: string, index: number): string => `${key}${MARK}${index}`;
const recordKeyOf = (stored: string): string => stored.split(MARK, 1).join();

function piecesOf(text: string): string[] {
  // Half of an emoji would not survive being stored.
  const cut = (at: number): number => (/[\udc00-\udfff]/.test(text.charAt(at)) ? at - 1 : at);
  return Array.from({ length: Math.ceil(text.length / MAX_VALUE_CHARACTERS) }, (_, index) =>
    text.slice(cut(index * MAX_VALUE_CHARACTERS), cut((index + 1) * MAX_VALUE_CHARACTERS)),
  );
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Each job takes several calls, which must not mingle with the next job's. Its failure is for its own caller. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  return (lastTurn = lastTurn.then(job, job));
}

/** Under a record's own key stands the number of its pieces, which is written together with them. */
const pieceKeysOf = async (key: string): Promise<string[]> =>
  Array.from({ length: Number(await AsyncStorage.getItem(key)) }, (_, index) => pieceKey(key, index));

async function read(prefix: string): Promise<[string, string][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix) && !key.includes(MARK));
  const textOf = async (key: string): Promise<string> =>
    (await Promise.all((await pieceKeysOf(key)).map((piece) => AsyncStorage.getItem(piece)))).join('');
  return Promise.all(keys.map(async (key) => [key, await textOf(key)]));
}

async function write(key: string, text: string | undefined): Promise<void> {
  const earlier = await pieceKeysOf(key);
  if (text === undefined) return AsyncStorage.multiRemove([key, ...earlier]);
  const pieces = piecesOf(text).map((piece, index): [string, string] => [pieceKey(key, index), piece]);
  await AsyncStorage.multiSet([...pieces, [key, String(pieces.length)]]);
  if (earlier.length > pieces.length) await AsyncStorage.multiRemove(earlier.slice(pieces.length));
}

async function removeWhere(isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => isUnwanted(recordKeyOf(key)));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** A record is stored in pieces, as Android cannot read back a long value. A phone runs one copy of the app. */
export const recordStorage: RecordStorage = {
  read: (prefix) => inTurn(() => read(prefix)),
  write: (key, text) =>
    inTurn(() => write(key, text)).then(
      () => true,
      // AsyncStorage has no code for a full disk, so that cannot be told from a fault.
      (error: unknown) => {
        reportError(error);
        return false;
      },
    ),
  removeWhere: (isUnwanted) => inTurn(() => removeWhere(isUnwanted)),
  watch: () => () => undefined,
  catchUp: () => undefined,
};
