import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageSize } from '@/components/layout/usePageSize';
import { shared } from '@/styles/shared';
import { palette, size } from '@/styles/tokens';

import { PinnedCell, usePinning, type Pinning } from './pinning';
import { TwoWayScroll } from './TwoWayScroll';
import { useDrawnSpan } from './useDrawnSpan';

/** Drawn beyond each edge of the view, so that scrolling and the Tab key find them ready. */
const SPARE = { rows: 5, columns: 1 };

interface Identified {
  id: string;
}

/** Every row has the one height. The others are the least, and spare width is shared out. */
export interface GridSizes {
  rowHeight: number;
  headingHeight: number;
  firstWidth: number;
  columnWidth: number;
}

/** Draws a row's pinned cell if it is given no column. */
type DrawCell<Row, Col> = (row: Row, column?: Col) => ReactNode;

interface WindowedGridProps<Row, Col> {
  label: string;
  rows: Row[];
  /** While these three keep their identity, scrolling draws only the cells that come into view. */
  columns: Col[];
  sizes: GridSizes;
  cell: DrawCell<Row, Col>;
  heading: (column?: Col) => ReactNode;
  /** Stands over the headings, and scrolls away upwards. */
  above: ReactNode;
}

type CellsProps<Row, Col> = Pick<WindowedGridProps<Row, Col>, 'columns' | 'sizes' | 'cell'> & {
  row: Row;
  /** From 0. The headings have none. */
  place?: number;
  from: number;
  to: number;
  pinned: Pinning['pinned'];
};

function PlainContent<Row, Col>({ cell, row, column }: { cell: DrawCell<Row, Col>; row: Row; column?: Col }) {
  return cell(row, column);
}
const Content = memo(PlainContent) as typeof PlainContent;

function PlainCells<Row, Col extends Identified>(props: CellsProps<Row, Col>) {
  const { row, place, columns, from, to, sizes, pinned, cell } = props;
  const { rowHeight, headingHeight, firstWidth, columnWidth } = sizes;
  const isHeadings = place === undefined;
  return (
    <View
      role="row"
      aria-rowindex={isHeadings ? 1 : place + 2}
      style={[
        styles.row,
        isHeadings
          ? [styles.headings, { minHeight: headingHeight }]
          : [styles.placed, { top: place * rowHeight, height: rowHeight }],
      ]}
    >
      <PinnedCell
        role={isHeadings ? 'columnheader' : 'rowheader'}
        style={[styles.cell, styles.first, pinned, { width: firstWidth }]}
      >
        <Content cell={cell} row={row} />
      </PinnedCell>
      <View style={{ width: from * columnWidth }} />
      {columns.slice(from, to).map((column, index) => (
        <View
          key={column.id}
          role={isHeadings ? 'columnheader' : 'cell'}
          aria-colindex={from + index + 2}
          style={[styles.cell, { width: columnWidth }]}
        >
          <Content cell={cell} row={row} column={column} />
        </View>
      ))}
      <View style={{ width: Math.max(0, columns.length - to) * columnWidth }} />
    </View>
  );
}
const Cells = memo(PlainCells) as typeof PlainCells;

/** A table that fills the screen, with its headings and first column pinned. It draws only the cells in view. */
export function WindowedGrid<Row, Col extends Identified>(props: WindowedGridProps<Row, Col>) {
  const { label, rows, columns, sizes, cell, heading, above } = props;
  const { rowHeight, headingHeight, firstWidth, columnWidth } = sizes;
  const screen = usePageSize();
  const pinning = usePinning();
  const [frameWidth, setFrameWidth] = useState(screen.width);
  const [aboveHeight, setAboveHeight] = useState(0);
  // Counted in whole rows and columns, so that most scroll events change nothing.
  const [rowsPassed, setRowsPassed] = useState<number>();
  const [columnsPassed, setColumnsPassed] = useState(0);
  const onMove = useCallback(
    ({ x, y }: { x?: number; y?: number }) => {
      if (x !== undefined) setColumnsPassed(Math.floor(x / columnWidth));
      if (y !== undefined) setRowsPassed(Math.floor((y - aboveHeight) / rowHeight));
    },
    [columnWidth, rowHeight, aboveHeight],
  );

  const width = firstWidth + columns.length * columnWidth;
  const topRow = rowsPassed ?? Math.floor(-aboveHeight / rowHeight);
  // One more of each, as the first may be partly out of view.
  const rowsInView = Math.ceil((screen.height - headingHeight) / rowHeight) + 1;
  const columnsInView = Math.ceil((frameWidth - firstWidth) / columnWidth) + 1;
  const down = useDrawnSpan(rows, { from: topRow, to: topRow + rowsInView }, SPARE.rows);
  const sideways = useDrawnSpan(columns, { from: columnsPassed, to: columnsPassed + columnsInView }, SPARE.columns);
  const across = { ...sideways, columns, sizes, pinned: pinning.pinned };

  return (
    <View onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width || screen.width)} style={shared.fill}>
      <TwoWayScroll
        label={label}
        rowCount={rows.length + 1}
        width={width}
        pinning={pinning}
        onMove={onMove}
        above={
          <PinnedCell
            onLayout={({ nativeEvent }) => setAboveHeight(nativeEvent.layout.height)}
            style={[pinning.pinned, { maxWidth: frameWidth }]}
          >
            {above}
          </PinnedCell>
        }
        headings={<Cells {...across} row={null} cell={(_row, column) => heading(column)} />}
      >
        <View role="rowgroup" style={{ height: rows.length * rowHeight }}>
          {rows.slice(down.from, down.to).map((row, index) => (
            // Keyed by place, so that a filter refills the cells that are there.
            <Cells key={down.from + index} {...across} row={row} place={down.from + index} cell={cell} />
          ))}
        </View>
      </TwoWayScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: size.line,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  headings: { borderTopWidth: size.line, borderBottomColor: palette.outline },
  placed: { position: 'absolute', left: 0, right: 0 },
  cell: { flexGrow: 1, borderRightWidth: size.line, borderColor: palette.divider },
  first: { zIndex: 1, backgroundColor: palette.card },
});
