import type { ViewStyle } from 'react-native';

import { size } from '@/styles/tokens';

export { View as PinnedCell, ScrollView as SidewaysScroll } from 'react-native';

/** Lets the browser skip laying out the rows that are out of view, which is most of what sorting costs. */
export const offscreenRow = { contentVisibility: 'auto', containIntrinsicHeight: `auto ${size.mark}px` } as ViewStyle;

export const stuckAfter = (height: number) => ({ position: 'sticky', top: -height, zIndex: 1 });

const pinning = { pinned: { position: 'sticky', left: 0 } };

export const usePinning = (): typeof pinning => pinning;
