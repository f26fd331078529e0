import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SidewaysScroll, type Pinning } from './pinning';

export type ScrollSideways = (x: number) => void;

export interface TwoWayScrollProps {
  label: string;
  rowCount: number;
  /** Of the content, at least. */
  width: number;
  pinning: Pinning;
  /** Scrolls away upwards. */
  above: ReactNode;
  /** Stays at the top once it gets there. */
  headings: ReactNode;
  children: ReactNode;
  below?: ReactNode;
  sideways?: Ref<ScrollSideways>;
  onMove: (offset: { x?: number; y?: number }) => void;
}

/** A phone's scroll view runs one way, so this is one inside another. */
export function TwoWayScroll(props: TwoWayScrollProps) {
  const { label, width, pinning, above, headings, children, below, sideways, onMove } = props;
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(sideways, () => (x) => scroller.current?.scrollTo({ x }), []);
  useEffect(() => pinning.watch?.((x) => onMove({ x })), [pinning, onMove]);
  return (
    <SidewaysScroll
      ref={scroller}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onScroll={pinning.onScroll}
      scrollEventThrottle={1}
      contentContainerStyle={styles.grow}
    >
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[1]}
        onScroll={({ nativeEvent }) => onMove({ y: nativeEvent.contentOffset.y })}
        scrollEventThrottle={1}
        style={[styles.grow, { width }]}
      >
        {above}
        <View>{headings}</View>
        <View role="table" aria-label={label}>
          {children}
        </View>
        {below}
      </ScrollView>
    </SidewaysScroll>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
