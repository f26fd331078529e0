import type { Session, User } from '@tender/models';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { restoreServerClock } from '@/services/core/serverClock';
import { deviceFiles } from '@/services/device/files';
import { restartApp } from '@/services/device/restart';
import { deviceStorage } from '@/services/device/storage';

import { loadCache, resetCache } from './cache';
import { setUnreadCount } from './inbox';
import { restoreSignOuts } from './signOuts';
import { closeUnsent, forgetUnsent, openUnsent } from './unsent';

/** Where someone was going when they had to sign in: a path in the app, or an invite link's token. */
export interface Destination {
  next?: string;
  token?: string;
}

interface SessionState {
  session: Session | null;
  /** Set once the user has signed in or out; from then on, the address that the app was opened at no longer counts. */
  destination?: Destination;
  /** Why the server ended the last session. */
  endedBecause?: string;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null }), {
    name: 'session',
    storage: deviceStorage(),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

// Fast refresh would make the stores anew, empty, under screens that are still open. Such an edit restarts the app.
declare const module: { hot?: { dispose: (callback: () => void) => void } };
if (__DEV__) module.hot?.dispose(restartApp);

function replaceSession(state: SessionState): void {
  closeUnsent();
  useSession.setState({ endedBecause: undefined, ...state });
  resetCache(state.session?.user.id);
  setUnreadCount(0);
  deviceFiles.clearDownloads();
}

/** Signs in, or with null signs out. Either way, nothing of another person stays on the device. */
export function switchSession(session: Session | null, destination: Destination = {}): void {
  replaceSession({ session, destination });
  void (session ? openUnsent(session.user.id) : forgetUnsent());
}

/** The server has ended the session. What is unsent or unconfirmed waits for the same account to sign in again. */
export function loseSession(endedBecause: string): void {
  replaceSession({ session: null, destination: {}, endedBecause });
}

export function setUser(user: User): void {
  useSession.setState(({ session }) => ({ session: session && { token: session.token, user } }));
}

export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  const { session } = useSession.getState();
  await Promise.allSettled([
    session && loadCache(session.user.id),
    session && openUnsent(session.user.id),
    restoreSignOuts(),
    restoreServerClock(),
  ]);
}
