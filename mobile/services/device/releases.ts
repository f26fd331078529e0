/** A phone's store installs its releases. */
export const watchReleases = (_onChecked: (isOutdated: boolean) => void): (() => void) | undefined => undefined;
