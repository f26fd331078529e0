/**
 * For an error that nobody expected and that the app carries on after. It goes where the platform puts its own: to the
 * browser's console, or to the phone's system log.
 */
export function reportError(error: unknown): void {
  console.error(error);
}

/** A catch for work that the app can do without: it takes what is expected in silence, and reports the rest. */
export const reportUnless =
  (isExpected: (error: unknown) => boolean) =>
  (error: unknown): undefined =>
    void (isExpected(error) || reportError(error));
