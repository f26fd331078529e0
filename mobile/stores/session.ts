import type { Session, User } from '@tender/models';
import { create } from 'zustand';

import { deviceFiles } from '@/services/device/files';
import { restartApp } from '@/services/device/restart';
import { reportError } from '@/utils/report';

import { openCache } from './cache';
import { setUnreadCount } from './inbox';
import { isSignInStale, loadSignIn, saveSignIn, type SavedSignIn } from './savedSignIn';
import { closeUnsent, forgetUnsent, openUnsent } from './unsent';

/** Where someone was going when they had to sign in: a path in the app, or an invite link's token. */
export interface Destination {
  next?: string;
  token?: string;
}

interface SessionState {
  session: Session | null;
  /** One account's screens are gone, and what comes next is not loaded yet. */
  isSwitching?: boolean;
  /** Where the screens start. Without one, they start at the address that the app is open at. */
  destination?: Destination;
  /** Why the server ended the last session. */
  endedBecause?: string;
}

/** This tab's copy of the saved sign-in. */
export const useSession = create<SessionState>(() => ({ session: null }));

// Fast refresh would make the stores anew, empty, under screens that are still open. Such an edit restarts the app.
declare const module: { hot?: { dispose: (callback: () => void) => void } };
if (__DEV__) module.hot?.dispose(restartApp);

const held = (): Session | null => useSession.getState().session;

let lastStep: Promise<unknown> = Promise.resolve();

/** Changes of the sign-in run one at a time, so none sees another half done. */
const inTurn = (step: () => Promise<void>): Promise<void> => (lastStep = lastStep.then(step).catch(reportError));

/** Loads what the device keeps for this sign-in, and removes what it keeps for any other. */
async function openRecords({ session, signedOut }: SavedSignIn): Promise<void> {
  const unsent = session ? openUnsent(session.user.id) : signedOut ? forgetUnsent() : undefined;
  await Promise.all([openCache(session?.user.id), unsent?.catch(reportError)]);
}

async function show(signIn: SavedSignIn, destination?: Destination): Promise<void> {
  if (held()) {
    // Without its token, replies that are still on their way to the last account reach nobody.
    useSession.setState({ session: null, isSwitching: true }, true);
    closeUnsent();
    setUnreadCount(0);
  }
  await openRecords(signIn);
  useSession.setState({ session: signIn.session, endedBecause: signIn.endedBecause, destination }, true);
  deviceFiles.clearDownloads();
}

async function catchUp(): Promise<void> {
  if (!(await isSignInStale())) return;
  const [before, saved] = [held(), await loadSignIn()];
  if (saved.session?.token === before?.token) return useSession.setState({ session: saved.session });
  // A guest's tab, and one whose account has only signed in anew, stay where they are.
  await show(saved, before && before.user.id !== saved.session?.user.id ? {} : undefined);
}

/** For a change to the session of `token`. It is dropped if that session has ended meanwhile, here or in another tab. */
function whileCurrent(token: string | undefined, step: (session: Session) => Promise<void>): Promise<void> {
  return inTurn(async () => {
    await catchUp();
    const session = held();
    if (session && session.token === token) await step(session);
  });
}

function end(ending: Omit<SavedSignIn, 'session'>): Promise<void> {
  const signIn = { session: null, ...ending };
  return whileCurrent(held()?.token, async () => {
    await saveSignIn(signIn);
    await show(signIn, {});
  });
}

export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    const { session } = await loadSignIn();
    await openRecords({ session });
    useSession.setState({ session }, true);
  });
}

/** Takes on whatever sign-in another tab has saved. */
export const followSession = (): Promise<void> => inTurn(catchUp);

/** Signs the device in, in every tab. Gives the session that this one replaces. */
export async function startSession(session: Session, destination: Destination = {}): Promise<Session | null> {
  let replaced = held();
  await inTurn(async () => {
    if (await isSignInStale()) replaced = (await loadSignIn()).session;
    await saveSignIn({ session });
    await show({ session }, destination);
  });
  return replaced;
}

/** The user signs out, and nothing of theirs stays on the device. */
export const endSession = (): Promise<void> => end({ signedOut: true });

/** The server has ended the session. What is unsent or unconfirmed waits for the same account to sign in again. */
export const loseSession = (endedBecause: string): Promise<void> => end({ endedBecause });

export function setUser(user: User): Promise<void> {
  return whileCurrent(held()?.token, async ({ token, user: before }) => {
    if (user.id !== before.id || JSON.stringify(user) === JSON.stringify(before)) return;
    const session = { token, user };
    useSession.setState({ session });
    await saveSignIn({ session });
  });
}
