import { ScrollView, View, type ViewStyle } from 'react-native';

import type { TwoWayScrollProps } from './TwoWayScroll';

const bothWays = { overflowX: 'auto' } as ViewStyle;
const stuck = { position: 'sticky', top: 0, zIndex: 2 } as object;

/** One element scrolls both ways, so that the browser pins the cells itself and both scroll bars stay in view. */
export function TwoWayScroll({ label, rowCount, width, above, headings, children, onMove }: TwoWayScrollProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent: { contentOffset } }) => onMove({ x: contentOffset.x, y: contentOffset.y })}
      scrollEventThrottle={1}
      style={bothWays}
      contentContainerStyle={{ minWidth: width }}
    >
      {above}
      <View role="table" aria-label={label} aria-rowcount={rowCount}>
        <View role="rowgroup" style={stuck}>
          {headings}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
