import {
  passwordChangeInput,
  profileInput,
  type PasswordChangeInput,
  type ProfileInput,
  type User,
} from '@tender/models';
import { useEffect } from 'react';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { useTask } from '@/hooks/core/useTask';
import { accountCalls } from '@/services/entities/accounts';
import { remember } from '@/stores/cache';
import { setUser, switchSession } from '@/stores/session';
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

/** Works offline too: the server is told if it can be, and the device forgets either way. */
export function signOut(): void {
  accountCalls.signOut().catch(() => undefined);
  switchSession(null);
}

export function useProfileEdit(onSaved: () => void): Entry<ProfileInput> {
  const user = useUser();
  return useEntry({
    schema: profileInput,
    initial: { orgName: user?.orgName, city: user?.city, categories: user?.categories, description: user?.description },
    keepAs: 'profile',
    async send(profile) {
      keep(await accountCalls.edit(profile));
      onSaved();
    },
  });
}

export function usePasswordChange(onChanged: () => void): Entry<PasswordChangeInput> {
  return useEntry({
    schema: passwordChangeInput,
    initial: { currentPassword: '', newPassword: '' },
    send: (input) => accountCalls.changePassword(input).then(onChanged),
  });
}

export function useDeletion(onRequested: () => void): { request: Task; withdraw: Task } {
  return {
    request: useTask(() => accountCalls.requestDeletion().then(keep).then(onRequested)),
    withdraw: useTask(() => accountCalls.withdrawDeletion().then(keep), { toast: true }),
  };
}
