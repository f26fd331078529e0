import { SECOND } from '@tender/models';

import { savedValues } from '@/services/device/savedValues';

const STORAGE_KEY = 'clock';

let offset = 0;
let savedOffset = 0;

export function setServerTime(time: number): void {
  offset = time - Date.now();
  if (Math.abs(offset - savedOffset) < SECOND) return;
  savedOffset = offset;
  void savedValues.setItem(STORAGE_KEY, String(offset));
}

/** Keeps countdowns right on a device with a wrong clock that starts offline. */
export async function restoreServerClock(): Promise<void> {
  offset = savedOffset = Number(await savedValues.getItem(STORAGE_KEY)) || 0;
}

/** The server's clock decides deadlines, so countdowns follow it and not the device's. */
export const serverNow = (): number => Date.now() + offset;
