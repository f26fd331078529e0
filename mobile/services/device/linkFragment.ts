/** What follows the # of the link that is being opened. */
export const linkFragment = (path: string): string | undefined => path.split('#')[1];
