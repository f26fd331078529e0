import { reloadAppAsync } from 'expo';

export const restartApp = (): void => void reloadAppAsync();

/** Only the web app restarts without being asked. */
export function restartIfIdle(): void {}
