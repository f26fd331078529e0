import { useCallback, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { headingOver } from '@/components/items/wording';
import { RevealContext } from '@/components/layout/RevealingScroll';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { shared } from '@/styles/shared';
import { size, space } from '@/styles/tokens';
import type { FormLine } from '@/utils/typedLines';

import { PriceRow, type RowActions } from './PriceRow';
import { headingHeight, remarksOn, rowHeight } from './rowSizes';

export interface PriceListHandle {
  /** Focuses the next line of this kind after the one that was last in use, starting again at the top. */
  goToNext: (isWanted: (line: FormLine) => boolean) => void;
  goToFirst: (isWanted: (line: FormLine) => boolean) => void;
}

/** Its functions must keep their identity, or every row is drawn again for each key. */
interface PriceListProps extends Pick<RowActions, 'onType' | 'onPaste' | 'onOpen'> {
  lines: FormLine[];
  /** Whether to mark this line if it has no price. */
  isRequired: (line: FormLine) => boolean;
  /** Called for Next on the last line. */
  onEnd: () => void;
  header: ReactNode;
  footer: ReactNode;
  ref: Ref<PriceListHandle>;
}

/** A box for each item's unit price. Only the rows in and near the view are drawn. */
export function PriceList({ lines, isRequired, onType, onPaste, onOpen, onEnd, header, footer, ref }: PriceListProps) {
  const { width, fontScale } = useWindowDimensions();
  const atDesk = useAtDesk();
  const isWide = width >= size.column;
  const room = useMemo(() => ({ isWide, fontScale }), [isWide, fontScale]);
  const [headerHeight, setHeaderHeight] = useState(0);
  const list = useRef<FlatList<FormLine>>(null);
  const footerView = useRef<View>(null);
  const cells = useRef(new Map<number, TextInput>());
  /** The row that takes the focus as soon as it is drawn. */
  const awaited = useRef<number>(undefined);
  /** The row that last had the focus. */
  const latest = useRef(-1);
  const count = lines.length;

  const goTo = useCallback(
    (index: number) => {
      if (index >= count) onEnd();
      if (index < 0 || index >= count) return;
      const cell = cells.current.get(index);
      awaited.current = cell ? undefined : index;
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      cell?.focus();
      latest.current = index;
    },
    [count, onEnd],
  );

  const actions = useMemo(
    (): RowActions => ({
      onType,
      onPaste,
      onOpen,
      goTo,
      onLeave: (index) => void (latest.current = index),
      enrol(index, cell) {
        cells.current.set(index, cell);
        if (awaited.current === index) goTo(index);
        return () => cells.current.delete(index);
      },
    }),
    [onType, onPaste, onOpen, goTo],
  );

  useImperativeHandle(ref, () => ({
    goToFirst: (isWanted) => goTo(lines.findIndex(isWanted)),
    goToNext(isWanted) {
      const next = lines.findIndex((line, index) => index > latest.current && isWanted(line));
      goTo(next < 0 ? lines.findIndex(isWanted) : next);
    },
  }));

  const headingAt = (index: number) => headingOver(lines[index]!.item, lines[index - 1]?.item);
  const offsets = [headerHeight];
  for (const [index, line] of lines.entries())
    offsets.push(
      offsets[index]! + rowHeight(remarksOn(line, room), room) + (headingAt(index) ? headingHeight(room) : 0),
    );

  function revealInFooter(part: View): void {
    const scrollTo = (y: number) => list.current?.scrollToOffset({ offset: offsets.at(-1)! + y - space.lg });
    if (footerView.current) part.measureLayout(footerView.current, (_x, y) => scrollTo(y));
  }

  return (
    <FlatList
      ref={list}
      data={lines}
      tabIndex={0}
      keyExtractor={({ item }) => item.id}
      getItemLayout={(_, index) => ({ index, offset: offsets[index]!, length: offsets[index + 1]! - offsets[index]! })}
      renderItem={({ item: line, index }) => (
        <PriceRow
          line={line}
          index={index}
          heading={headingAt(index)}
          isRequired={isRequired(line)}
          room={room}
          actions={actions}
        />
      )}
      ListHeaderComponent={
        <View style={styles.part} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View ref={footerView} style={styles.part}>
          <RevealContext value={revealInFooter}>{footer}</RevealContext>
        </View>
      }
      windowSize={3}
      // Android cannot focus a box that has been clipped.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[shared.column, atDesk && styles.wide]}
    />
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: size.wideColumn },
  part: { gap: space.lg, padding: space.lg },
});
