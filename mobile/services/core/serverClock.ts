import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '@tender/models';

const STORAGE_KEY = 'clock';

let offset = 0;
let savedOffset = 0;

export function setServerTime(time: number): void {
  offset = time - Date.now();
  if (Math.abs(offset - savedOffset) < SECOND) return;
  savedOffset = offset;
  AsyncStorage.setItem(STORAGE_KEY, String(offset)).catch(() => undefined);
}

/** Keeps countdowns right on a device with a wrong clock that starts offline. */
export async function restoreServerClock(): Promise<void> {
  offset = savedOffset = Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0;
}

/** The server's clock decides deadlines, so countdowns follow it and not the device's. */
export const serverNow = (): number => Date.now() + offset;
