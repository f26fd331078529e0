/** On the web, navigation hands over a path without its fragment. */
export const linkFragment = (_path: string): string | undefined => window.location.hash.slice(1) || undefined;
