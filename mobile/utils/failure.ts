import type { Problem } from '@tender/models';

export type FailureKind = 'refused' | 'offline' | 'timeout' | 'server' | 'dropped';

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

  /** True when a write may have been taken although no success came back. */
  get isUncertain(): boolean {
    return this.kind === 'offline' || this.kind === 'timeout' || this.kind === 'server';
  }
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure
    ? error
    : new Failure('refused', error instanceof Error ? error.message : 'Something went wrong. Try again.');
}
