import type { Problem } from '@tender/models';

import { reportError } from './report';

/** `offline` is no answer from the server itself; `blocked` is a write that the app held back because of that. */
export type FailureKind = 'refused' | 'offline' | 'timeout' | 'server' | 'blocked' | 'dropped' | 'unexpected';

/** Why something that the user asked for did not happen. Its message is fit to show. */
export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** The server's own answer, if it gave one. */
    readonly problem?: Problem,
  ) {
    super(message);
  }

  get isUnanswered(): boolean {
    return this.kind === 'offline' || this.kind === 'timeout';
  }

  /** True when a write may have been taken although no success came back. */
  get isUncertain(): boolean {
    return this.isUnanswered || (this.kind === 'server' && (this.problem?.code ?? 'server_error') === 'server_error');
  }

  /** True when the same call may well succeed later. */
  get isPassing(): boolean {
    return this.isUnanswered || this.kind === 'server';
  }
}

/** For what nobody needs to be told of. */
export const interrupted = (): Failure => new Failure('dropped', 'This was interrupted.');

/** For a write without an account that got no answer: nothing can be asked about it, so the user repeats it. */
export const unconfirmed = (name: string, { kind }: Failure): Failure =>
  new Failure(kind, `${name} is not confirmed yet. Retry cannot do it twice.`);

export const isFailure = (error: unknown): error is Failure => error instanceof Failure;

/** The server's refusal, if that is what `error` is. */
export const problemIn = (error: unknown): Problem | undefined => (isFailure(error) ? error.problem : undefined);

/** For a catch that shows the user why it failed. Any other error is a fault of the app's, and is reported. */
export function asFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  reportError(error);
  return new Failure('unexpected', 'Something went wrong in the app. Try again, and restart it if that does not help.');
}
