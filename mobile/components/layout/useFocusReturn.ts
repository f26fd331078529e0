import type { ViewProps } from 'react-native';

/** Gives props for a screen's outer view. Only a browser needs any. */
export const useFocusReturn = (): ViewProps => ({});
