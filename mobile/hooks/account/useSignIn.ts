import {
  forgottenPasswordInput,
  joinInput,
  passwordResetInput,
  signInInput,
  signUpInput,
  type ForgottenPasswordInput,
  type JoinInput,
  type PasswordResetInput,
  type ResetPreview,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@tender/models';
import { useRef } from 'react';
import type { z } from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useLookup } from '@/hooks/core/useLookup';
import { forgetLinkFragment } from '@/services/device/linkFragment';
import { deviceTimeZone } from '@/services/device/locale';
import { accountCalls } from '@/services/entities/accounts';
import { joiningCalls } from '@/services/entities/joining';
import { startSession, useSession, type Destination } from '@/stores/session';
import { revokeToken } from '@/stores/signOuts';
import { asFailure, Failure, problemIn, unconfirmed } from '@/utils/failure';
import type { Remote } from '@/utils/viewState';

/** Why the server ended the last session, if it did. */
export const useSignOutReason = (): string | undefined => useSession((state) => state.endedBecause);

/** A device has one sign-in, so one that this replaces is ended on the server too. */
async function enter(session: Session, destination?: Destination): Promise<void> {
  forgetLinkFragment();
  const replaced = await startSession(session, destination);
  if (replaced) void revokeToken(replaced.token);
}

export function useSignIn(destination?: Destination): Entry<SignInInput> {
  return useEntry({
    schema: signInInput,
    initial: { email: '', password: '' },
    send: async (input) => enter(await accountCalls.signIn(input), destination),
    readOnly: true,
  });
}

/**
 * For a write that gives a session. With no account to keep a key under, the proof that an unanswered one was taken
 * is that its password signs in.
 */
function useWayIn(name: string): (write: Promise<Session>, credentials: SignInInput) => Promise<Session> {
  const isInDoubt = useRef(false);
  return (write, credentials) =>
    write.catch(async (error: unknown) => {
      let failure = asFailure(error);
      if (isInDoubt.current && failure.kind === 'refused') {
        const outcome = await accountCalls.signIn(credentials).catch(asFailure);
        if (!(outcome instanceof Failure)) return outcome;
        if (outcome.isUncertain) failure = outcome;
      }
      if (!failure.isUncertain) throw failure;
      isInDoubt.current = true;
      throw unconfirmed(name, failure);
    });
}

/** A link is a supplier's invitation, unless it names the buyer's role: the operator's link only opens the door. */
export function useSignUp(
  link?: Destination & { role?: 'buyer' },
  known?: Partial<SignUpInput>,
): Entry<z.input<typeof signUpInput>, SignUpInput> {
  const wayIn = useWayIn('Your account');
  return useEntry({
    schema: signUpInput,
    initial: {
      role: link?.token ? (link.role ?? 'supplier') : undefined,
      orgName: '',
      city: '',
      categories: [],
      email: '',
      password: '',
      ...known,
    },
    async send(input) {
      const { email, password } = input;
      const signUp = accountCalls.signUp({ ...input, token: link?.token, timeZone: deviceTimeZone() });
      const session = await wayIn(signUp, { email, password });
      await enter(session, link?.role ? undefined : link);
    },
    readOnly: true,
  });
}

const tenderPath = (id: string): string => `/app/tenders/${id}`;

/** A link signs in only once. So after a lost answer the retry finds it used, and the way in is the mail. */
export function useJoining(token: string, orgName: string, onSpent: () => void): Entry<Pick<JoinInput, 'orgName'>> {
  return useEntry({
    schema: joinInput.pick({ orgName: true }),
    initial: { orgName },
    async send(input) {
      const joining = joiningCalls.join({ ...input, token, timeZone: deviceTimeZone() });
      const { tenderId, ...session } = await joining.catch((error: unknown) => {
        if (problemIn(error)?.code === 'link_used') onSpent();
        throw error;
      });
      await enter(session, { next: `${tenderPath(tenderId)}/bid` });
    },
    readOnly: true,
  });
}

export function useResetRequest(email: string, onAsked: (email: string) => void): Entry<ForgottenPasswordInput> {
  return useEntry({
    schema: forgottenPasswordInput,
    initial: { email },
    send: (input) => accountCalls.askForReset(input).then(() => input.email),
    onDone: onAsked,
    readOnly: true,
  });
}

export const useResetLink = (token: string): Remote<ResetPreview> => useLookup(token, accountCalls.previewReset);

export function usePasswordReset(
  token: string,
  { email, tenderId }: ResetPreview,
): Entry<Omit<PasswordResetInput, 'token'>> {
  const wayIn = useWayIn('The new password');
  return useEntry({
    schema: passwordResetInput.omit({ token: true }),
    initial: { newPassword: '' },
    async send({ newPassword }) {
      const session = await wayIn(accountCalls.resetPassword({ token, newPassword }), { email, password: newPassword });
      await enter(session, { next: tenderId && tenderPath(tenderId) });
    },
    readOnly: true,
  });
}
