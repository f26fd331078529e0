import { bidSortLabels, isSetAside, valueCost, type ComparedBid, type PublishedTender } from '@tender/models';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CELL_PADDING, type RowDesign, type RowLook, type TableColumn } from '@/components/data/TableRows';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useClock } from '@/hooks/core/useClock';
import { comparisonSize, size, space, typeSize } from '@/styles/tokens';
import { hasMustHaves } from '@/utils/bidRemarks';
import { amountText } from '@/utils/numberText';

import { AwardCell } from './AwardCell';
import { DeliveryCell, PriceCell, priceTexts, RatingCell, ValidityCell, ValueCell, valueParts } from './BidCells';
import { BidRemarks, hasRemarks } from './BidRemarks';
import { heightOf, widthOf } from './fitting';
import { SupplierCell, TICK_WIDTH } from './SupplierCell';

export type BidTableActions = Record<
  'openBid' | 'openSupplier' | 'explain' | 'toggleAside' | 'award' | 'pick',
  (bid: ComparedBid) => void
>;

export interface BidRowOptions {
  bids: ComparedBid[];
  tender: PublishedTender;
  /** Null unless the bids are sorted by Best value. */
  dayValue: number | null;
  /** The ids picked for reading side by side, while picking. */
  picked: string[] | null;
  /** Must keep its identity. */
  actions: BidTableActions;
}

function lookOf(bid: ComparedBid): RowLook {
  if (bid.status === 'awarded') return 'chosen';
  if (isSetAside(bid)) return 'muted';
  return bid.isLowest ? 'highlighted' : 'plain';
}

/** How the comparison draws a bid. It does not depend on their order, so that sorting redraws no row. */
export function useBidRows({ bids, tender, dayValue, picked, actions }: BidRowOptions): RowDesign<ComparedBid> {
  const { width, fontScale } = useWindowDimensions();
  const hasBand = useClock((now) => bids.some((bid) => hasRemarks(bid, tender, now)));

  return useMemo(() => {
    const fit = (...texts: string[]): number =>
      Math.max(...texts.map((text) => widthOf(text, fontScale))) + 2 * CELL_PADDING;
    const isNarrow = width < size.column;
    const priceWidth = fit('Lowest price', ...bids.flatMap((bid) => priceTexts(bid, tender)));
    const deliveryWidth = fit('365 days');
    // The supplier gets what is left of a phone by the price, the delivery and an edge of the next column.
    const room = Math.min(width, size.wideColumn) - priceWidth - deliveryWidth - space.xxl;
    const nameWidth = Math.min(comparisonSize.supplier.most, Math.max(comparisonSize.supplier.least, room));
    const textWidth = nameWidth - 2 * CELL_PADDING - (picked ? TICK_WIDTH : 0);
    const nameLines = bids.some(({ supplier }) => widthOf(supplier.orgName, fontScale) > textWidth) ? 2 : 1;
    const underName = hasMustHaves(tender) ? 2 : 1;
    const height = Math.max(heightOf(nameLines, underName, fontScale), heightOf(1, 2, fontScale));

    const unlessPicking = (action: (bid: ComparedBid) => void, bid: ComparedBid) => () =>
      (picked ? actions.pick : action)(bid);
    const supplierCell = (bid: ComparedBid) => (
      <SupplierCell
        bid={bid}
        tender={tender}
        textWidth={textWidth}
        picked={isSetAside(bid) ? undefined : picked?.includes(bid.id)}
        onPress={unlessPicking(actions.openSupplier, bid)}
      />
    );
    const priceCell = (bid: ComparedBid) => (
      <Tappable accessibilityHint="Opens the bid" onPress={unlessPicking(actions.openBid, bid)} style={styles.figure}>
        <PriceCell bid={bid} tender={tender} />
      </Tappable>
    );
    const valueColumn = (worth: number): TableColumn<ComparedBid> => ({
      key: bidSortLabels.value,
      width: Math.max(
        fit('Best value ↑', ...bids.map((bid) => amountText(valueCost(bid, worth)))),
        ...bids.flatMap((bid) => valueParts(bid, worth)).map((part) => (fit(part) * typeSize.xs) / typeSize.sm),
      ),
      alignRight: true,
      cell: (bid) => (
        <Tappable accessibilityHint="Shows the sum" onPress={unlessPicking(actions.explain, bid)} style={styles.figure}>
          <ValueCell bid={bid} dayValue={worth} />
        </Tappable>
      ),
    });
    const differsFromPrice = dayValue !== null && (dayValue > 0 || bids.some((bid) => bid.adjustments.length > 0));

    const columns: TableColumn<ComparedBid>[] = [
      { key: 'Supplier', width: nameWidth, isPinned: true, cell: supplierCell },
      { key: 'Price', width: priceWidth, alignRight: true, cell: priceCell },
      ...(differsFromPrice ? [valueColumn(dayValue)] : []),
      { key: 'Delivery', width: deliveryWidth, alignRight: true, cell: (bid) => <DeliveryCell bid={bid} /> },
      {
        key: 'Validity',
        width: fit('28 May 2027.'),
        // Set to the left, its first letters show at a phone's edge.
        alignRight: !isNarrow,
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
        alignRight: true,
        cell: (bid) => (
          <View>
            <AwardCell bid={bid} tender={tender} onAward={actions.award} />
          </View>
        ),
      },
    ];
    const remarks = (bid: ComparedBid) => (
      <BidRemarks
        bid={bid}
        tender={tender}
        onExplain={unlessPicking(actions.explain, bid)}
        onToggleAside={() => actions.toggleAside(bid)}
      />
    );
    const onPress = picked ? actions.pick : actions.openBid;
    return { columns, height, under: hasBand ? remarks : undefined, look: lookOf, onPress };
  }, [bids, tender, width, fontScale, dayValue, picked, actions, hasBand]);
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'flex-start' },
});
