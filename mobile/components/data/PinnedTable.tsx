import { startTransition, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { usePageSize } from '@/components/layout/usePageSize';
import { AppText } from '@/components/ui/AppText';
import { shared } from '@/styles/shared';
import { palette, radius, size, space } from '@/styles/tokens';

import { PinnedCell, usePinning } from './pinning';
import { BodyRow, HeadingRow, widthOfAll, type RowDesign, type TableColumn } from './TableRows';
import { TwoWayScroll, type ScrollSideways } from './TwoWayScroll';

const FIRST_ROWS = 6;

interface PinnedTableProps<Row> {
  label: string;
  rows: Row[];
  /** While this keeps its identity, sorting redraws no row. */
  design: RowDesign<Row>;
  heading: (column: TableColumn<Row>) => ReactNode;
  /** The key of a column to bring into view. */
  inView?: string;
  caption: string;
  /** Names the columns at each end, for the link that leads there when they do not all fit. */
  ends: { first: string; last: string };
  above: ReactNode;
  below?: ReactNode;
}

/** A page around a table. The headings stay at the top, and what does not fit scrolls sideways under the first column. */
export function PinnedTable<Row extends { id: string }>(props: PinnedTableProps<Row>) {
  const { label, rows, design, heading, inView, caption, ends, above, below } = props;
  const { columns } = design;
  const pinning = usePinning();
  const scrollSideways = useRef<ScrollSideways>(null);
  const screenWidth = usePageSize().width;
  const [frameWidth, setFrameWidth] = useState(screenWidth);
  const [isAtEnd, setAtEnd] = useState(false);
  // A long table shows its first rows at once, and then twice as many whenever there is time.
  const [drawn, setDrawn] = useState(FIRST_ROWS);
  const isWhole = drawn >= rows.length;
  useEffect(() => {
    if (!isWhole) startTransition(() => setDrawn(2 * drawn));
  }, [isWhole, drawn]);

  const width = widthOfAll(columns);
  const hidden = width - frameWidth;
  const isCard = frameWidth >= size.column && hidden + 2 * space.lg <= 0;

  const reveal = useEffectEvent((key?: string) => {
    const end = widthOfAll(columns.slice(0, columns.findIndex((column) => column.key === key) + 1));
    // Whole columns go under the pinned one, so that no figure is left half hidden.
    const stops = columns.map((_, index) => widthOfAll(columns.slice(1, index + 1)));
    scrollSideways.current?.(stops.find((stop) => end - stop <= frameWidth) ?? hidden);
  });
  useEffect(() => reveal(inView), [inView]);

  const pinned = (content: ReactNode) => (
    <PinnedCell style={[pinning.pinned, { maxWidth: frameWidth }]}>
      <View style={styles.page}>{content}</View>
    </PinnedCell>
  );

  return (
    <View onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width || screenWidth)} style={shared.fill}>
      <TwoWayScroll
        label={label}
        rowCount={rows.length + 1}
        width={width}
        pinning={pinning}
        sideways={scrollSideways}
        onMove={({ x }) => x !== undefined && setAtEnd(x > Math.max(0, hidden - space.lg))}
        above={pinned(
          <>
            <View style={styles.above}>{above}</View>
            <View style={styles.caption}>
              <AppText kind="tiny" tone="grey">
                {caption}
              </AppText>
              {hidden > 0 && (
                <LinkButton
                  label={isAtEnd ? `‹ ${ends.first}` : `${ends.last} ›`}
                  spokenLabel={`Scroll to the ${isAtEnd ? 'first' : 'last'} columns`}
                  onPress={() => scrollSideways.current?.(isAtEnd ? 0 : width)}
                />
              )}
            </View>
          </>,
        )}
        headings={
          <View style={isCard && styles.page}>
            <View style={isCard ? [styles.card, styles.cardTop] : styles.edge}>
              <HeadingRow columns={columns} pinned={pinning.pinned} heading={heading} />
            </View>
          </View>
        }
        below={isWhole && pinned(<View style={styles.below}>{below}</View>)}
      >
        <View role="rowgroup" style={isCard && styles.page}>
          <View style={isCard && [styles.card, styles.cardBottom]}>
            {rows.slice(0, drawn).map((row) => (
              <BodyRow key={row.id} row={row} design={design} pinned={pinning.pinned} viewWidth={frameWidth} />
            ))}
          </View>
        </View>
      </TwoWayScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg },
  above: { gap: space.sm, paddingTop: space.lg },
  below: { gap: space.lg, paddingVertical: space.lg },
  caption: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  edge: { borderTopWidth: size.line, borderColor: palette.divider },
  card: { overflow: 'hidden', borderLeftWidth: size.line, borderRightWidth: size.line, borderColor: palette.divider },
  cardTop: { borderTopWidth: size.line, borderTopLeftRadius: radius.sm, borderTopRightRadius: radius.sm },
  cardBottom: { borderBottomLeftRadius: radius.sm, borderBottomRightRadius: radius.sm },
});
