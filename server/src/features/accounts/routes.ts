import {
  accountEdits,
  confirmationInput,
  forgottenPasswordInput,
  linkToken,
  passwordChangeInput,
  passwordResetInput,
  resetPreviewSchema,
  revocationInput,
  sessionSchema,
  signInInput,
  userSchema,
  type User,
} from '@tender/models';

import { editProfile, requestDeletion, signIn, withdrawDeletion } from './actions';
import { confirmByLink, sendConfirmationAgain } from './confirmation';
import { changePassword, mailResetLink, previewReset, resetPassword } from './passwords';
import { userById } from './queries';
import { endSession, tokenHashOf } from './sessions';
import { userView } from './views';
import { alreadyDone, endpoint, type Call, type Endpoint } from '../../purchase/endpoint';

const ownAccount = async ({ context, actor }: Pick<Call<'account'>, 'context' | 'actor'>): Promise<User> =>
  userView(await userById(context.db, actor.id));

export const accountRoutes: Endpoint[] = [
  endpoint({
    route: 'POST /auth/login',
    summary: 'Sign in',
    access: 'anyone',
    limit: 'passwordGuesses',
    body: signInInput,
    gives: sessionSchema,
    handle: ({ context, body }) => signIn(context, body),
  }),
  endpoint({
    route: 'POST /auth/logout',
    summary: 'End this sign-in',
    access: 'account',
    handle: ({ context, request }) => endSession(context, tokenHashOf(request.headers.authorization)),
  }),
  endpoint({
    route: 'POST /auth/revoke',
    summary: "End a sign-in by its token's SHA-256, for a device that signed out offline and kept no token",
    access: 'anyone',
    body: revocationInput,
    handle: ({ context, body }) => endSession(context, body.tokenHash),
  }),
  endpoint({
    route: 'POST /auth/password',
    summary: 'Change the password, and end the other sign-ins',
    access: 'account',
    limit: 'passwordGuesses',
    body: passwordChangeInput,
    handle: ({ context, actor, request, body }) =>
      changePassword(context, actor, tokenHashOf(request.headers.authorization), body),
    replay: alreadyDone,
    secretBody: true,
  }),
  endpoint({
    route: 'POST /auth/confirm',
    summary: 'Confirm an address with the link from its mail',
    access: 'anyone',
    body: confirmationInput,
    handle: ({ context, body }) => confirmByLink(context, body),
  }),
  endpoint({
    route: 'POST /auth/forgot',
    summary: 'Ask for a reset link by mail; the answer is the same for any address',
    access: 'anyone',
    limit: 'resets',
    body: forgottenPasswordInput,
    handle: ({ context, body }) => mailResetLink(context, body.email),
  }),
  endpoint({
    route: 'POST /auth/reset/preview',
    summary: 'See whose password a reset link sets, without using it',
    access: 'anyone',
    body: linkToken,
    gives: resetPreviewSchema,
    handle: ({ context, body }) => previewReset(context, body.token),
  }),
  endpoint({
    route: 'POST /auth/reset',
    summary: 'Set a new password with a reset link, and sign in',
    access: 'anyone',
    limit: 'signUps',
    body: passwordResetInput,
    gives: sessionSchema,
    handle: ({ context, body }) => resetPassword(context, body),
  }),
  endpoint({
    route: 'GET /account',
    summary: 'Read your account',
    access: 'account',
    gives: userSchema,
    handle: ownAccount,
  }),
  endpoint({
    route: 'PATCH /account',
    summary: 'Edit your profile and what you are told of; the role and email cannot change',
    access: 'account',
    body: accountEdits,
    gives: userSchema,
    handle: ({ context, actor, body }) => editProfile(context, actor, body),
    replay: ownAccount,
  }),
  endpoint({
    route: 'POST /account/confirmation',
    summary: 'Have the confirmation mail sent again',
    access: 'account',
    limit: 'confirmations',
    handle: ({ context, actor }) => sendConfirmationAgain(context, actor),
    replay: alreadyDone,
  }),
  endpoint({
    route: 'POST /account/deletion',
    summary: 'Ask for your data to be deleted',
    access: 'account',
    gives: userSchema,
    handle: ({ context, actor }) => requestDeletion(context, actor),
    replay: ownAccount,
  }),
  endpoint({
    route: 'DELETE /account/deletion',
    summary: 'Withdraw the deletion request',
    access: 'account',
    gives: userSchema,
    handle: ({ context, actor }) => withdrawDeletion(context, actor),
    replay: ownAccount,
  }),
];
