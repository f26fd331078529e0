import { useMemo, useState, type ComponentType, type RefAttributes } from 'react';
import {
  Animated,
  type ScrollView,
  type ScrollViewProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

export interface Pinning {
  onScroll?: ScrollViewProps['onScroll'];
  /** Reports each offset until the function that it gives is called. */
  watch?: (onOffset: (x: number) => void) => () => void;
  /** Holds a cell at the left edge. */
  pinned: StyleProp<ViewStyle>;
}

export const SidewaysScroll = Animated.ScrollView as ComponentType<ScrollViewProps & RefAttributes<ScrollView>>;
export const PinnedCell = Animated.View as ComponentType<ViewProps>;
export const offscreenRow: ViewStyle = {};
/** In a browser, holds a list's header once that much of it has scrolled away. */
export const stuckAfter = (_height: number): ViewStyle => ({});

/** Moves the first cells along with the scroll, on the native thread. */
export function usePinning(): Pinning {
  const [x] = useState(() => new Animated.Value(0));
  return useMemo(
    () => ({
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
      watch(onOffset) {
        const listener = x.addListener(({ value }) => onOffset(value));
        return () => x.removeListener(listener);
      },
      pinned: { transform: [{ translateX: x }] },
    }),
    [x],
  );
}
