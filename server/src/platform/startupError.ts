/** A fault that the operator can mend. It is shown as a message, with no stack trace. */
export class StartupError extends Error {
  constructor(message: string, cause?: unknown) {
    // A refused connection to a name with several addresses has one error for each, and no message of its own.
    const reason: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    super(reason instanceof Error ? `${message}: ${reason.message}` : message, { cause });
  }
}
