let offset = 0;

export function setServerTime(time: number): void {
  offset = time - Date.now();
}

/** The server's clock decides deadlines, so countdowns follow it and not the device's. */
export const serverNow = (): number => Date.now() + offset;
