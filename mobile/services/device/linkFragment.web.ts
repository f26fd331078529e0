/** On the web, navigation hands over a path without its fragment. */
export const linkFragment = (_path: string): string | undefined => window.location.hash.slice(1) || undefined;

/** Navigation would carry it over to the address of the first screen after a sign-in. */
export function forgetLinkFragment(): void {
  const { pathname, search } = window.location;
  window.history.replaceState(window.history.state, '', pathname + search);
}
