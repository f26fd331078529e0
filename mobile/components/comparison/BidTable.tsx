import { bidSortLabels, type BidOrder, type BidSort, type ComparedBid } from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedTable } from '@/components/data/PinnedTable';
import type { TableColumn } from '@/components/data/TableRows';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { size } from '@/styles/tokens';

import { useBidRows, type BidRowOptions } from './useBidRows';

interface BidTableProps extends Omit<BidRowOptions, 'dayValue'> {
  /** `bids`, in the order to show. */
  sorted: ComparedBid[];
  order: BidOrder;
  onSort: (sort: BidSort) => void;
  above: ReactNode;
  below: ReactNode;
}

const sortOfColumn = new Map(Object.entries(bidSortLabels).map(([sort, label]) => [label, sort as BidSort]));

export function BidTable({ sorted, order, onSort, above, below, ...options }: BidTableProps) {
  const { tender } = options;
  const design = useBidRows({ ...options, dayValue: order.sort === 'value' ? order.dayValue : null });
  const sortedColumn = design.columns.find(({ key }) => key === bidSortLabels[order.sort]);

  const heading = ({ key }: TableColumn<ComparedBid>) => {
    const sort = sortOfColumn.get(key);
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
      <View style={styles.heading}>{words}</View>
    );
  };

  return (
    <PinnedTable
      label="Bids"
      rows={sorted}
      design={design}
      heading={heading}
      inView={sortedColumn?.key}
      caption="Totals before tax, delivered."
      ends={{
        first: 'Price and delivery',
        last: tender.status === 'evaluating' ? 'Rating and Award' : 'Rating and result',
      }}
      above={above}
      below={below}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, justifyContent: 'center' },
});
