/**
 * For an error that nobody expected and that the app carries on after. It goes where the platform puts its own: to the
 * browser's console, or to the phone's system log.
 */
export function reportError(error: unknown): void {
  console.error(error);
}
