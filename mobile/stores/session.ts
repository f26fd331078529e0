import type { Session, User } from '@tender/models';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceFiles } from '@/services/device/files';
import { restartApp } from '@/services/device/restart';

import { loadCache, resetCache } from './cache';
import { setUnreadCount } from './inbox';
import { deviceStorage } from './storage';
import { useUnsentForms } from './unsentForms';

/** Where someone was going when they had to sign in: a path in the app, or an invite link's token. */
export interface Destination {
  next?: string;
  token?: string;
}

interface SessionState {
  session: Session | null;
  /** Set once the user has signed in or out; from then on, the address that the app was opened at no longer counts. */
  destination?: Destination;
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

/** Signs in, or with null signs out. Either way, nothing of the last person stays on the device. */
export function switchSession(session: Session | null, destination: Destination = {}): void {
  useSession.setState({ session, destination });
  resetCache(session?.user.id);
  useUnsentForms.setState({ forms: {} });
  setUnreadCount(0);
  deviceFiles.clearDownloads();
}

export function setUser(user: User): void {
  useSession.setState(({ session }) => ({ session: session && { token: session.token, user } }));
}

export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  const { session } = useSession.getState();
  if (session) await Promise.allSettled([loadCache(session.user.id), useUnsentForms.persist.rehydrate()]);
}
