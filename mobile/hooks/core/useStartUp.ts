import { SECOND } from '@tender/models';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useState } from 'react';

import { addressProblem, linkHttp, probe } from '@/services/core/http';
import { setReachable, useConnection } from '@/stores/connection';
import { loseSession, restoreSession, useSession } from '@/stores/session';

const PROBE_EVERY = 2 * SECOND;

function useOfflineWatch(): void {
  const offline = useConnection((state) => state.offline);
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

/** Joins the HTTP client to the stores and loads what the device has saved. */
export function useStartUp(): { ready: boolean; problem: string | null } {
  const [ready, setReady] = useState(false);
  const problem = addressProblem();
  useOfflineWatch();
  useEffect(() => {
    if (problem) return;
    linkHttp({
      token: () => useSession.getState().session?.token,
      onDeadToken: loseSession,
      onReachable: setReachable,
    });
    void restoreSession().then(() => setReady(true));
  }, [problem]);
  return { ready, problem };
}
