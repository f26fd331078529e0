import { createContext, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/styles/tokens';

/** Scrolls a part of the nearest RevealingScroll into view. */
export const RevealContext = createContext<((part: View) => void) | null>(null);

/** Both React Native and its web build have this method, but its types leave it out. */
type Scroller = ScrollView & { getInnerViewRef: () => View };

export function RevealingScroll(props: ScrollViewProps) {
  const scroller = useRef<Scroller>(null);
  const reveal = useCallback((part: View) => {
    const { current } = scroller;
    if (current) part.measureLayout(current.getInnerViewRef(), (_x, y) => current.scrollTo({ y: y - space.lg }));
  }, []);
  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroller} {...props} />
    </RevealContext>
  );
}
