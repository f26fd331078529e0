import type { ComparedBid, PublishedTender } from '@tender/models';
import { useCallback, useMemo, type ReactNode } from 'react';

import { widthOf } from '@/components/comparison/fitting';
import { CELL_PADDING } from '@/components/data/TableRows';
import { WindowedGrid, type GridSizes } from '@/components/data/WindowedGrid';
import { usePageSize } from '@/components/layout/usePageSize';
import { gridSize, iconSize, size, space } from '@/styles/tokens';
import type { GridRow, ItemRow, Winners } from '@/utils/gridRows';
import { amountText } from '@/utils/numberText';

import { BidHeading, CornerCell, GapCell, ItemCell, SumCell, SumTitle, UnitPriceCell } from './GridCells';

interface ItemGridProps {
  tender: PublishedTender;
  rows: GridRow[];
  bids: ComparedBid[];
  winners: Winners | null;
  above: ReactNode;
  /** These three must keep their identity. */
  onBid: (bid: ComparedBid) => void;
  onItem: (row: ItemRow) => void;
  onPrice: (row: ItemRow, bid: ComparedBid) => void;
}

/** The items by the suppliers. */
export function ItemGrid({ tender, rows, bids, winners, above, onBid, onItem, onPrice }: ItemGridProps) {
  const { width, fontScale } = usePageSize();
  const isNarrow = width < size.column;
  const outcome = tender.status === 'evaluating' ? 'Chosen' : 'Won';

  const sizes = useMemo((): GridSizes => {
    // A unit price has two decimals more than a total, and a sign may stand beside it.
    const longest = `${amountText(Math.max(...bids.map(({ price }) => price)))}00`;
    const textWidth = Math.max(widthOf(longest, fontScale) + iconSize.sm, gridSize.price * fontScale);
    const columnWidth = textWidth + 2 * CELL_PADDING;
    // On a phone, two suppliers fit beside the item, and the edge of a third shows that there are more.
    // A wider page shows as many as leave the items readable.
    const room = isNarrow
      ? width - 2 * columnWidth - space.md
      : Math.max(gridSize.item.readable, width - bids.length * columnWidth - space.lg);
    const hasLongName = bids.some(({ supplier }) => widthOf(supplier.orgName, fontScale) > textWidth);
    return {
      rowHeight: Math.ceil(gridSize.row[isNarrow ? 'narrow' : 'wide'] * fontScale),
      headingHeight: (gridSize.headings + (hasLongName ? space.xl : 0)) * fontScale,
      firstWidth: Math.min(gridSize.item.most, Math.max(gridSize.item.least, room)),
      columnWidth,
    };
  }, [bids, width, isNarrow, fontScale]);
  // Those who priced the most come first: the smallest total of a part bid is only the shortest list.
  const columns = useMemo(
    () => [...bids].sort((a, b) => Number(b.counts) - Number(a.counts) || (b.pricedItems ?? 0) - (a.pricedItems ?? 0)),
    [bids],
  );

  const cell = useCallback(
    (row: GridRow, bid?: ComparedBid): ReactNode => {
      if (row.kind !== 'item') return bid ? <SumCell row={row} bid={bid} /> : <SumTitle row={row} />;
      const winnerId = winners?.[row.id];
      if (!bid) {
        const from = winners ? (bids.find(({ id }) => id === winnerId)?.supplier.orgName ?? null) : undefined;
        return <ItemCell row={row} from={from} isNarrow={isNarrow} onOpen={onItem} />;
      }
      const price = row.prices.find(({ bidId }) => bidId === bid.id);
      if (!price) return <GapCell />;
      return (
        <UnitPriceCell
          row={row}
          bid={bid}
          price={price}
          outcome={winnerId === bid.id ? outcome : undefined}
          onPress={onPrice}
        />
      );
    },
    [bids, winners, outcome, isNarrow, onItem, onPrice],
  );

  return (
    <WindowedGrid
      label="Prices by item"
      rows={rows}
      columns={columns}
      sizes={sizes}
      cell={cell}
      heading={(bid) => (bid ? <BidHeading bid={bid} onOpen={onBid} /> : <CornerCell currency={tender.currency} />)}
      above={above}
    />
  );
}
