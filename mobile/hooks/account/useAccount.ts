import {
  canBeListed,
  passwordChangeInput,
  profileInput,
  unlistedProfileInput,
  type PasswordChangeInput,
  type ProfileInput,
} from '@tender/models';
import { useEffect, useState } from 'react';

import { keepFresh } from '@/hooks/core/keepFresh';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useTask } from '@/hooks/core/useTask';
import { read } from '@/services/core/calls';
import { accountCalls, type Wish } from '@/services/entities/accounts';
import { endSession, setUser, useSession } from '@/stores/session';
import { revokeToken } from '@/stores/signOuts';
import { isFailure } from '@/utils/failure';
import { editedFields, only } from '@/utils/fieldRules';
import type { Task } from '@/utils/viewState';

import { useUser } from './useUser';

/** For as long as someone is signed in: the account follows the server, whichever screen is in view. */
export function useAccountUpdates(): void {
  useEffect(
    () =>
      keepFresh(
        () => read(accountCalls.own),
        (outcome) => void (isFailure(outcome) || setUser(outcome.answer)),
      ),
    [],
  );
}

/** Works offline too: the device forgets at once, and the server is told at the next contact. */
export async function signOut(): Promise<void> {
  const { session } = useSession.getState();
  await endSession();
  if (session) void revokeToken(session.token);
}

const profileFields = editedFields({
  orgName: 'Organisation name',
  city: 'City',
  categories: 'Categories',
  description: 'Description',
});

export function useProfileEdit(onDone: () => void): Entry<ProfileInput> {
  const user = useUser();
  return useEntry({
    schema: user && !canBeListed(user) ? unlistedProfileInput : profileInput,
    initial: { orgName: user?.orgName, city: user?.city, categories: user?.categories, description: user?.description },
    keepAs: 'profile',
    fields: profileFields,
    staysForMore: true,
    send: (input, options, changed) => accountCalls.edit(only(input, changed), options).then(setUser),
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
      return accountCalls.setWish(wish, on).then(setUser);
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

export const useFirstPasswordMail = (email: string): Task =>
  useTask(() => accountCalls.askForReset({ email }), { done: 'A new link is on its way', toast: true });

export function useDeletion(onDone: () => void): { request: Task; withdraw: Task } {
  return {
    request: useTask(() => accountCalls.requestDeletion().then(setUser), { done: 'Deletion requested', onDone }),
    withdraw: useTask(() => accountCalls.withdrawDeletion().then(setUser), { done: 'Request withdrawn', toast: true }),
  };
}
