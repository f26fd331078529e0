import { LinearGradient } from 'expo-linear-gradient';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';

import { offscreenRow, PinnedCell, SidewaysScroll, usePinning, type Pinning } from './pinning';

const FIRST_ROWS = 6;

export interface TableColumn<Row> {
  key: string;
  /** The least width. Spare room is shared out. */
  width: number;
  alignRight?: boolean;
  alignTop?: boolean;
  cell: (row: Row) => ReactNode;
}

interface PinnedTableProps<Row> {
  label: string;
  rows: Row[];
  /** The first is pinned. While this and the two functions below keep their identity, sorting redraws no row. */
  columns: TableColumn<Row>[];
  isHighlighted?: (row: Row) => boolean;
  onRowPress?: (row: Row) => void;
  heading: (column: TableColumn<Row>) => ReactNode;
}

interface CellsProps<Row> {
  columns: TableColumn<Row>[];
  pinned: Pinning['pinned'];
  role: 'cell' | 'columnheader';
  background: string;
  content: (column: TableColumn<Row>) => ReactNode;
}

function Cells<Row>({ columns, pinned, role, background, content }: CellsProps<Row>) {
  return columns.map((column, index) => {
    const Cell = index === 0 ? PinnedCell : View;
    const style = [
      styles.cell,
      { width: column.width },
      column.alignRight && styles.right,
      column.alignTop && styles.top,
      role === 'columnheader' && !column.alignTop && styles.heading,
      index === 0 && [styles.first, pinned, { backgroundColor: background }],
    ];
    return (
      <Cell key={column.key} role={role} style={style}>
        {content(column)}
      </Cell>
    );
  });
}

type BodyRowProps<Row> = Pick<PinnedTableProps<Row>, 'columns' | 'onRowPress'> & {
  row: Row;
  highlighted: boolean;
  pinned: Pinning['pinned'];
};

// A tap anywhere on a row is a shortcut; keyboards and screen readers use the buttons inside it.
function PlainBodyRow<Row>({ row, columns, highlighted, pinned, onRowPress }: BodyRowProps<Row>) {
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={() => onRowPress?.(row)}
      style={[styles.row, offscreenRow]}
    >
      {highlighted && (
        <LinearGradient
          aria-hidden
          colors={palette.highlight}
          start={{ x: 0.4, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Cells
        columns={columns}
        pinned={pinned}
        role="cell"
        background={highlighted ? palette.highlight[0] : palette.card}
        content={({ cell }) => cell(row)}
      />
    </Pressable>
  );
}
const BodyRow = memo(PlainBodyRow) as typeof PlainBodyRow;

/** A table driven by its column definitions. What does not fit scrolls sideways, under the first column. */
export function PinnedTable<Row extends { id: string }>({
  label,
  rows,
  columns,
  heading,
  isHighlighted,
  onRowPress,
}: PinnedTableProps<Row>) {
  const { onScroll, pinned } = usePinning();
  const isNarrow = useWindowDimensions().width < size.column;
  // A long table shows its first rows at once, and the rest, which are out of view, when there is time.
  const isWhole = useDeferredValue(true, false);
  return (
    <View style={[shared.card, styles.frame, isNarrow && styles.bleeding]}>
      <SidewaysScroll
        horizontal
        bounces={false}
        onScroll={onScroll}
        scrollEventThrottle={1}
        contentContainerStyle={styles.grow}
      >
        <View role="table" aria-label={label} style={styles.grow}>
          <View role="row" style={styles.headings}>
            <Cells columns={columns} pinned={pinned} role="columnheader" background={palette.card} content={heading} />
          </View>
          {(isWhole ? rows : rows.slice(0, FIRST_ROWS)).map((row) => (
            <BodyRow
              key={row.id}
              row={row}
              columns={columns}
              pinned={pinned}
              highlighted={isHighlighted?.(row) ?? false}
              onRowPress={onRowPress}
            />
          ))}
        </View>
      </SidewaysScroll>
    </View>
  );
}

export const CELL_PADDING = space.sm;
/** On a phone, which has no width to spare, the table reaches this far into the page's margin. */
export const TABLE_BLEED = space.md;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  bleeding: { marginHorizontal: -TABLE_BLEED },
  grow: { flexGrow: 1 },
  headings: { flexDirection: 'row' },
  row: { flexDirection: 'row', borderTopWidth: size.line, borderColor: palette.divider },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space.sm,
  },
  right: { alignItems: 'flex-end' },
  top: { justifyContent: 'flex-start' },
  heading: { justifyContent: 'center', minHeight: size.touch, paddingVertical: 0 },
  first: { zIndex: 1, borderRightWidth: size.line, borderColor: palette.divider },
});
