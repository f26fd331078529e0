import { valueCost, type BidOrder, type BidSort, type ComparedBid, type PublishedTender } from '@tender/models';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CELL_PADDING, PinnedTable, TABLE_BLEED, type TableColumn } from '@/components/data/PinnedTable';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { size, space } from '@/styles/tokens';
import { amountText } from '@/utils/numberText';

import { AwardCell } from './AwardCell';
import { DeliveryCell, PriceCell, RatingCell, ValidityCell } from './BidCells';
import { widthOf } from './fitting';
import { SupplierCell } from './SupplierCell';

export interface BidTableActions {
  openBid: (bid: ComparedBid) => void;
  openSupplier: (bid: ComparedBid) => void;
  explainFlags: (bid: ComparedBid) => void;
  award: (bid: ComparedBid) => void;
  pick: (bid: ComparedBid) => void;
}

interface BidTableProps {
  bids: ComparedBid[];
  tender: PublishedTender;
  order: BidOrder;
  onSort: (sort: BidSort) => void;
  /** The ids picked for reading side by side, while picking. */
  picked: string[] | null;
  /** Must keep its identity. */
  actions: BidTableActions;
}

const SUPPLIER_WIDTH = { least: 108, most: 280 };
const isLowest = (bid: ComparedBid): boolean => bid.isLowest;
const sortOfColumn: Partial<Record<string, BidSort>> = { Price: 'price', Delivery: 'delivery', Rating: 'rating' };

export function BidTable({ bids, tender, order, onSort, picked, actions }: BidTableProps) {
  const { width, fontScale } = useWindowDimensions();
  const dayValue = order.sort === 'value' ? order.dayValue : 0;
  const dearest = bids.reduce((most, bid) => Math.max(most, valueCost(bid, dayValue)), 0);

  const columns = useMemo((): TableColumn<ComparedBid>[] => {
    const fit = (...texts: string[]): number =>
      Math.max(...texts.map((text) => widthOf(text, fontScale))) + 2 * CELL_PADDING;
    const [priceWidth, deliveryWidth] = [fit(amountText(dearest), 'Lowest price'), fit('365 days')];
    // The supplier gets what the price and the delivery leave, so that all three show on a phone.
    const room = Math.min(width, size.wideColumn) - 2 * (space.lg - TABLE_BLEED) - priceWidth - deliveryWidth;
    const nameWidth = Math.min(SUPPLIER_WIDTH.most, Math.max(SUPPLIER_WIDTH.least, room));
    const supplierCell = (bid: ComparedBid) => (
      <SupplierCell
        bid={bid}
        tender={tender}
        textWidth={nameWidth - 2 * CELL_PADDING}
        picked={picked?.includes(bid.id)}
        onName={() => (picked ? actions.pick : actions.openSupplier)(bid)}
        onFlags={() => actions.explainFlags(bid)}
      />
    );
    const priceCell = (bid: ComparedBid) => (
      <Tappable
        accessibilityHint="Opens the bid"
        onPress={() => (picked ? actions.pick : actions.openBid)(bid)}
        style={styles.price}
      >
        <PriceCell bid={bid} tender={tender} />
        {dayValue > 0 && (
          <AppText kind="tiny" tone="teal" bold style={styles.right}>
            {amountText(valueCost(bid, dayValue))} with days
          </AppText>
        )}
      </Tappable>
    );
    return [
      { key: 'Supplier', width: nameWidth, cell: supplierCell },
      { key: 'Price', width: priceWidth, alignRight: true, cell: priceCell },
      { key: 'Delivery', width: deliveryWidth, alignRight: true, cell: (bid) => <DeliveryCell bid={bid} /> },
      {
        key: 'Validity',
        width: fit('to 28 May 2027'),
        alignRight: true,
        cell: (bid) => <ValidityCell bid={bid} tender={tender} />,
      },
      {
        key: 'Documents',
        width: fit('Documents'),
        alignRight: true,
        cell: (bid) => <AppText kind="small">{bid.documentCount}</AppText>,
      },
      { key: 'Rating', width: fit('★ 5.0 (1000) '), alignRight: true, cell: (bid) => <RatingCell bid={bid} /> },
      {
        key: 'Result',
        width: fit(tender.status === 'cancelled' ? 'Tender cancelled' : 'Awarded ...'),
        cell: (bid) => <AwardCell bid={bid} tender={tender} onAward={actions.award} />,
      },
    ];
  }, [tender, width, fontScale, dearest, dayValue, picked, actions]);

  const heading = ({ key }: TableColumn<ComparedBid>) => {
    const sort = sortOfColumn[key];
    const title = key === 'Price' ? `Price, ${tender.currency}` : key;
    const words = (
      <AppText kind="tiny" tone={sort ? 'teal' : 'grey'} bold>
        {title}
        {sort === order.sort && (sort === 'rating' ? '\u00a0↓' : '\u00a0↑')}
      </AppText>
    );
    return sort ? (
      <Tappable aria-label={`Sort by ${title}`} onPress={() => onSort(sort)}>
        {words}
      </Tappable>
    ) : (
      words
    );
  };

  return (
    <PinnedTable
      label="Bids"
      rows={bids}
      columns={columns}
      heading={heading}
      isHighlighted={isLowest}
      onRowPress={picked ? actions.pick : actions.openBid}
    />
  );
}

const styles = StyleSheet.create({
  price: { alignSelf: 'stretch', alignItems: 'flex-end' },
  right: { textAlign: 'right' },
});
