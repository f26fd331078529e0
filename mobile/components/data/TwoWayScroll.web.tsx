import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { moveAlongColumn } from './columnKeys';
import type { TwoWayScrollProps } from './TwoWayScroll';

const bothWays = { overflowX: 'auto' } as ViewStyle;
const stuck = { position: 'sticky', top: 0, zIndex: 2 } as object;

/** One element scrolls both ways, so that the browser pins the cells itself and both scroll bars stay in view. */
export function TwoWayScroll(props: TwoWayScrollProps) {
  const { label, rowCount, width, above, headings, children, below, sideways, onMove } = props;
  const scroller = useRef<ScrollView>(null);
  // The scroll view replaces its element's `scrollTo` with one that also goes back to the top, so this uses `scroll`.
  useImperativeHandle(
    sideways,
    () => (left) => (scroller.current?.getScrollableNode() as HTMLElement).scroll({ left, behavior: 'smooth' }),
    [],
  );
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent: { contentOffset } }) => onMove({ x: contentOffset.x, y: contentOffset.y })}
      scrollEventThrottle={1}
      style={bothWays}
      contentContainerStyle={{ minWidth: width }}
    >
      {above}
      <View role="table" aria-label={label} aria-rowcount={rowCount} {...{ onKeyDown: moveAlongColumn }}>
        <View role="rowgroup" style={stuck}>
          {headings}
        </View>
        {children}
      </View>
      {below}
    </ScrollView>
  );
}
