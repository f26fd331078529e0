import { create } from 'zustand';

import { refreshAll } from './cache';

export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function setReachable(reachable: boolean): void {
  if (useConnection.getState().offline !== reachable) return;
  useConnection.setState({ offline: !reachable });
  if (reachable) refreshAll();
}
