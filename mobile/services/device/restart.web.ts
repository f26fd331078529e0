export const restartApp = (): void => window.location.reload();

/** Leaves the page as it is while it has a dialog open, or text in a field. */
export function restartIfIdle(): void {
  const fields = document.querySelectorAll<HTMLInputElement>('textarea, input:not([type="checkbox"])');
  if (!document.querySelector('[role="dialog"]') && [...fields].every(({ value }) => !value)) restartApp();
}
