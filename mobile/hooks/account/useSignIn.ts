import {
  passwordResetInput,
  signInInput,
  signUpInput,
  type PasswordResetInput,
  type SignInInput,
  type SignUpInput,
} from '@tender/models';
import type { z } from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { accountCalls } from '@/services/entities/accounts';
import { switchSession, type Destination } from '@/stores/session';

export function useSignIn(destination?: Destination): Entry<SignInInput> {
  return useEntry({
    schema: signInInput,
    initial: { email: '', password: '' },
    send: async (input) => switchSession(await accountCalls.signIn(input), destination),
    readOnly: true,
  });
}

/** Someone who came by an invite link is a supplier. */
export function useSignUp(destination?: Destination): Entry<z.input<typeof signUpInput>, SignUpInput> {
  return useEntry({
    schema: signUpInput,
    initial: {
      role: destination?.token ? 'supplier' : undefined,
      orgName: '',
      city: '',
      categories: [],
      email: '',
      password: '',
    },
    send: async (input) => switchSession(await accountCalls.signUp(input), destination),
    readOnly: true,
  });
}

export function usePasswordReset(token = 'missing'): Entry<Omit<PasswordResetInput, 'token'>> {
  return useEntry({
    schema: passwordResetInput.omit({ token: true }),
    initial: { newPassword: '' },
    send: async (input) => switchSession(await accountCalls.resetPassword({ token, ...input })),
    readOnly: true,
  });
}
