/** What follows the # of the link that is being opened. */
export const linkFragment = (path: string): string | undefined => path.split('#')[1];

/** A phone has no address bar that could keep it. */
export const forgetLinkFragment = (): void => undefined;
