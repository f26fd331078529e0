import { create } from 'zustand';

/** `isOutdated` says that a restart would bring a newer release of the app. */
export const useRelease = create<{ isOutdated: boolean }>(() => ({ isOutdated: false }));

export const setOutdated = (isOutdated: boolean): void => useRelease.setState({ isOutdated });
