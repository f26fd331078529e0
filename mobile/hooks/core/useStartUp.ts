import { SECOND } from '@tender/models';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useState } from 'react';

import { addressProblem, linkHttp, probe } from '@/services/core/http';
import { restoreServerClock } from '@/services/core/serverClock';
import { setReachable } from '@/stores/connection';
import { watchAlertsWanted } from '@/stores/inbox';
import { watchSignIn } from '@/stores/savedSignIn';
import { followSession, loseSession, restoreSession, useSession } from '@/stores/session';
import { reportSignOuts } from '@/stores/signOuts';

import { useOffline } from './useOffline';

const PROBE_EVERY = 2 * SECOND;

function useOfflineWatch(offline: boolean): void {
  useEffect(() => {
    const changes = addNetworkStateListener(({ isConnected }) => (isConnected ? void probe() : setReachable(false)));
    return () => changes.remove();
  }, []);
  useEffect(() => {
    if (!offline) return;
    const timer = setInterval(() => void probe(), PROBE_EVERY);
    return () => clearInterval(timer);
  }, [offline]);
}

/** Joins the HTTP client to the stores, loads what the device has saved, and follows the browser's other tabs. */
export function useStartUp(): { ready: boolean; problem: string | null } {
  const [ready, setReady] = useState(false);
  const problem = addressProblem();
  const offline = useOffline();
  useOfflineWatch(offline);
  useEffect(() => void (ready && !offline && reportSignOuts()), [ready, offline]);
  useEffect(() => {
    if (problem) return;
    linkHttp({
      token: () => useSession.getState().session?.token,
      onDeadToken: (reason) => void loseSession(reason),
      onReachable: setReachable,
    });
    void Promise.all([restoreSession(), restoreServerClock()]).then(() => setReady(true));
    return watchSignIn(() => void followSession());
  }, [problem]);
  useEffect(() => watchAlertsWanted(), []);
  const isSwitching = useSession((state) => state.isSwitching);
  return { ready: ready && !isSwitching, problem };
}
