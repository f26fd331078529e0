import AsyncStorage from '@react-native-async-storage/async-storage';

import { isNamed } from '@/utils/errorKinds';
import { reportError, reportUnless } from '@/utils/report';

/** A browser's storage may be full or switched off. A phone's errors have no kind to go by, so they are all reported. */
const carryOn = reportUnless(isNamed('QuotaExceededError', 'SecurityError'));

/** AsyncStorage, for values that the app can run without. Nothing here rejects. */
export const savedValues = {
  names: async (): Promise<readonly string[]> => (await AsyncStorage.getAllKeys().catch(carryOn)) ?? [],
  getItem: async (name: string): Promise<string | null> => (await AsyncStorage.getItem(name).catch(carryOn)) ?? null,
  setItem: (name: string, value: string): Promise<void> => AsyncStorage.setItem(name, value).catch(carryOn),
  removeItem: (name: string): Promise<void> => AsyncStorage.removeItem(name).catch(carryOn),
};

/** A saved value that is damaged is reported, and counts as missing. */
export function parseSaved<Value>(text: string | null): Value | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch (error) {
    reportError(error);
    return undefined;
  }
}
