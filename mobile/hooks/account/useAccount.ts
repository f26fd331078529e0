import {
  passwordChangeInput,
  profileInput,
  type PasswordChangeInput,
  type ProfileInput,
  type User,
} from '@tender/models';
import { useEffect, useState } from 'react';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { useTask } from '@/hooks/core/useTask';
import { accountCalls, type Wish } from '@/services/entities/accounts';
import { remember } from '@/stores/cache';
import { setUser, switchSession, useSession } from '@/stores/session';
import { revokeToken } from '@/stores/signOuts';
import type { Task } from '@/utils/viewState';

import { useUser } from './useUser';

function keep(user: User): void {
  remember(accountCalls.own, user);
  setUser(user);
}

/** The signed-in user, kept up to date with the server. */
export function useAccount(): User | undefined {
  const { data } = useRemote(accountCalls.own);
  useEffect(() => data && setUser(data), [data]);
  return useUser();
}

/** Works offline too: the device forgets at once, and the server is told at the next contact. */
export function signOut(): void {
  const { session } = useSession.getState();
  switchSession(null);
  if (session) void revokeToken(session.token);
}

export function useProfileEdit(onDone: () => void): Entry<ProfileInput> {
  const user = useUser();
  return useEntry({
    schema: profileInput,
    initial: { orgName: user?.orgName, city: user?.city, categories: user?.categories, description: user?.description },
    keepAs: 'profile',
    keepOnlyChanged: true,
    staysForMore: true,
    send: (_whole, changed) => accountCalls.edit(changed).then(keep),
    done: 'Profile saved',
    onDone,
  });
}

/** A setting of the account. It moves at once, and moves back if the server does not take it. */
export function useWish(wish: Wish): { on: boolean; set: (on: boolean) => Promise<void> } {
  const held = useUser()?.[wish] ?? false;
  const [asked, setAsked] = useState(held);
  const { run, busy } = useTask(
    (on: boolean) => {
      setAsked(on);
      return accountCalls.setWish(wish, on).then(keep);
    },
    { toast: true },
  );
  return { on: busy ? asked : held, set: run };
}

export function usePasswordChange(onDone: () => void): Entry<PasswordChangeInput> {
  return useEntry({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
    send: accountCalls.changePassword,
    done: 'Password changed',
    onDone,
  });
}

export function useDeletion(onDone: () => void): { request: Task; withdraw: Task } {
  return {
    request: useTask(() => accountCalls.requestDeletion().then(keep), { done: 'Deletion requested', onDone }),
    withdraw: useTask(() => accountCalls.withdrawDeletion().then(keep), { done: 'Request withdrawn', toast: true }),
  };
}
