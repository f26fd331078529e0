import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, size, space, tones } from '@/styles/tokens';

import { offscreenRow, PinnedCell, type Pinning } from './pinning';

export const CELL_PADDING = space.sm;

export interface TableColumn<Row> {
  key: string;
  /** The least width. Spare room is shared out. */
  width: number;
  /** Its share of the spare room, 1 unless given. */
  grow?: number;
  /** Its share of what is missing, in a table that does not scroll sideways. */
  shrink?: number;
  /** For the first column: it stays at the left edge. */
  isPinned?: boolean;
  alignRight?: boolean;
  cell: (row: Row) => ReactNode;
}

export const widthOfAll = (columns: { width: number }[]): number => columns.reduce((sum, { width }) => sum + width, 0);

export const cellStyle = <Row,>({
  width,
  grow = 1,
  shrink = 0,
  alignRight,
}: TableColumn<Row>): StyleProp<ViewStyle> => [
  styles.cell,
  { width, flexGrow: grow, flexShrink: shrink },
  alignRight && styles.right,
];

const fills = { plain: palette.card, highlighted: palette.highlight[0], chosen: tones.teal.tint, muted: palette.page };
export type RowLook = keyof typeof fills;

export interface RowDesign<Row> {
  columns: TableColumn<Row>[];
  /** The least height of every row's cells. */
  height?: number;
  /** Bands across the row, over and under its cells. They stay in view while the cells scroll. */
  over?: (row: Row) => ReactNode;
  under?: (row: Row) => ReactNode;
  look?: (row: Row) => RowLook;
  onPress?: (row: Row) => void;
}

interface CellsProps<Row> {
  columns: TableColumn<Row>[];
  pinned?: Pinning['pinned'];
  role: 'cell' | 'columnheader';
  fill: string;
  content: (column: TableColumn<Row>) => ReactNode;
}

function Cells<Row>({ columns, pinned, role, fill, content }: CellsProps<Row>) {
  return columns.map((column) => {
    const Cell = column.isPinned ? PinnedCell : View;
    const style = [cellStyle(column), column.isPinned && [styles.pinned, pinned, { backgroundColor: fill }]];
    return (
      <Cell key={column.key} role={role} style={style}>
        {content(column)}
      </Cell>
    );
  });
}

type HeadingRowProps<Row> = Pick<CellsProps<Row>, 'columns' | 'pinned'> & {
  heading: CellsProps<Row>['content'];
  style?: StyleProp<ViewStyle>;
};

export function HeadingRow<Row>({ columns, pinned, heading, style }: HeadingRowProps<Row>) {
  return (
    <View role="row" style={[styles.cells, styles.headings, style]}>
      <Cells columns={columns} pinned={pinned} role="columnheader" fill={palette.card} content={heading} />
    </View>
  );
}

interface BodyRowProps<Row> {
  row: Row;
  design: RowDesign<Row>;
  pinned: Pinning['pinned'];
  viewWidth: number;
}

// A tap anywhere on a row is a shortcut; keyboards and screen readers use the buttons inside it.
function PlainBodyRow<Row>({ row, design, pinned, viewWidth }: BodyRowProps<Row>) {
  const { columns, height, over, under, onPress } = design;
  const look = design.look?.(row) ?? 'plain';
  const band = (content: ReactNode, role: 'rowheader' | 'cell') => (
    <PinnedCell role={role} style={[styles.band, pinned, { maxWidth: viewWidth }]}>
      {content}
    </PinnedCell>
  );
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress?.(row)}
      style={[styles.row, offscreenRow, { backgroundColor: fills[look] }]}
    >
      {look === 'highlighted' && (
        <LinearGradient
          aria-hidden
          colors={palette.highlight}
          locations={[0.7, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {over && band(over(row), 'rowheader')}
      <View style={[styles.cells, !under && styles.last, { minHeight: height }]}>
        <Cells columns={columns} pinned={pinned} role="cell" fill={fills[look]} content={({ cell }) => cell(row)} />
      </View>
      {under && band(under(row), 'cell')}
      {look === 'chosen' && <View style={styles.outline} />}
    </Pressable>
  );
}
export const BodyRow = memo(PlainBodyRow) as typeof PlainBodyRow;

const styles = StyleSheet.create({
  row: { paddingTop: space.sm, borderBottomWidth: size.line, borderColor: palette.divider },
  headings: { borderBottomWidth: size.line, borderColor: palette.outline, backgroundColor: palette.card },
  cells: { flexDirection: 'row' },
  last: { marginBottom: space.sm },
  cell: { alignItems: 'flex-start', paddingHorizontal: CELL_PADDING },
  right: { alignItems: 'flex-end' },
  pinned: { zIndex: 1 },
  band: { paddingHorizontal: CELL_PADDING },
  outline: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    pointerEvents: 'none',
    borderWidth: 2 * size.line,
    borderColor: palette.teal,
  },
});
