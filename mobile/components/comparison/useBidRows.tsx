import {
  bidSortLabels,
  canWinWhole,
  hasMustHaves,
  holdsAward,
  outcomeLabels,
  valueCost,
  type ComparedBid,
  type PublishedTenderDetail,
} from '@tender/models';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_PADDING, widthOfAll, type RowDesign, type RowLook, type TableColumn } from '@/components/data/TableRows';
import { usePageSize } from '@/components/layout/usePageSize';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useClock } from '@/hooks/core/useClock';
import { comparisonSize, size, space, typeSize } from '@/styles/tokens';
import { amountText } from '@/utils/numberText';

import { AwardCell } from './AwardCell';
import { DeliveryCell, PriceCell, priceTexts, RatingCell, ValidityCell, ValueCell, valueParts } from './BidCells';
import { BidRemarks, hasRemarks } from './BidRemarks';
import { heightOf, widthOf } from './fitting';
import { SupplierCell, TICK_WIDTH } from './SupplierCell';

export type BidAction = 'openBid' | 'openSupplier' | 'explain' | 'toggleAside' | 'award' | 'pick';

export interface BidRowOptions {
  bids: ComparedBid[];
  tender: PublishedTenderDetail;
  /** Null unless the bids are sorted by Best value. */
  dayValue: number | null;
  /** The ids picked for reading side by side, while picking. */
  picked: string[] | null;
  /** Must keep its identity. */
  onAction: (action: BidAction, bid: ComparedBid) => void;
}

function lookOf(bid: ComparedBid): RowLook {
  if (holdsAward(bid)) return 'chosen';
  if (!bid.counts) return 'muted';
  return bid.isLowest ? 'highlighted' : 'plain';
}

/** How the comparison draws a bid. It does not depend on their order, so that sorting redraws no row. */
export function useBidRows({ bids, tender, dayValue, picked, onAction }: BidRowOptions): RowDesign<ComparedBid> {
  const { width, fontScale } = usePageSize();
  const hasBand = useClock((now) => bids.some((bid) => hasRemarks(bid, tender, now)));

  return useMemo(() => {
    const fit = (...texts: string[]): number =>
      Math.max(...texts.map((text) => widthOf(text, fontScale))) + 2 * CELL_PADDING;
    const isNarrow = width < size.column;
    const priceWidth = fit('Lowest price', ...bids.flatMap((bid) => priceTexts(bid, tender)));
    const deliveryWidth = fit('365 days');
    const worth = dayValue ?? 0;
    const showsValue = dayValue !== null && (worth > 0 || bids.some((bid) => bid.adjustments.length > 0));
    const valued = showsValue ? bids : [];
    const valueWidth = Math.max(
      fit('Best value ↑', ...valued.map((bid) => amountText(valueCost(bid, worth)))),
      ...valued
        .flatMap((bid) => valueParts(bid, worth))
        .map((part) => Math.ceil((fit(part) * typeSize.xs) / typeSize.sm)),
    );
    const unlessPicking = (action: BidAction, bid: ComparedBid) => () => onAction(picked ? 'pick' : action, bid);
    const priceCell = (bid: ComparedBid) => (
      <Tappable accessibilityHint="Opens the bid" onPress={unlessPicking('openBid', bid)} style={styles.figure}>
        <PriceCell bid={bid} tender={tender} />
      </Tappable>
    );
    const valueCell = (bid: ComparedBid) => (
      <Tappable accessibilityHint="Shows the sum" onPress={unlessPicking('explain', bid)} style={styles.figure}>
        <ValueCell bid={bid} dayValue={worth} />
      </Tappable>
    );

    const figures: TableColumn<ComparedBid>[] = [
      { key: 'Price', width: priceWidth, alignRight: true, cell: priceCell },
      ...(showsValue ? [{ key: bidSortLabels.value, width: valueWidth, alignRight: true, cell: valueCell }] : []),
      { key: 'Delivery', width: deliveryWidth, alignRight: true, cell: (bid) => <DeliveryCell bid={bid} /> },
      {
        key: 'Validity',
        width: fit('28 May 2027.'),
        // Set to the left, its first letters show at a phone's edge.
        alignRight: !isNarrow,
        cell: (bid) => <ValidityCell bid={bid} />,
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
        width: fit('Awarded ...', ...bids.map(({ outcome }) => outcomeLabels[outcome])),
        alignRight: true,
        cell: (bid) => (
          <View style={canWinWhole(bid) && styles.award}>
            <AwardCell bid={bid} onAward={() => onAction('award', bid)} />
          </View>
        ),
      },
    ];

    // The supplier gets what is left of a phone by two columns of figures and an edge of the next.
    // A wider page keeps all the columns in view for as long as the names stay readable.
    const room = isNarrow
      ? width - priceWidth - (showsValue ? valueWidth : deliveryWidth) - space.xxl
      : Math.max(comparisonSize.supplier.readable * fontScale, width - widthOfAll(figures) - space.lg);
    const nameWidth = Math.min(comparisonSize.supplier.most, Math.max(comparisonSize.supplier.least, room));
    const textWidth = nameWidth - 2 * CELL_PADDING - (picked ? TICK_WIDTH : 0);
    const nameLines = bids.some(({ supplier }) => widthOf(supplier.orgName, fontScale) > textWidth) ? 2 : 1;
    const underName = hasMustHaves(tender) ? 2 : 1;
    const height = Math.max(heightOf(nameLines, underName, fontScale), heightOf(1, 2, fontScale));

    const supplierCell = (bid: ComparedBid) => (
      <SupplierCell
        bid={bid}
        tender={tender}
        textWidth={textWidth}
        picked={bid.counts ? picked?.includes(bid.id) : undefined}
        onPress={unlessPicking('openSupplier', bid)}
      />
    );
    const columns = [{ key: 'Supplier', width: nameWidth, isPinned: true, cell: supplierCell }, ...figures];
    const remarks = (bid: ComparedBid) => (
      <BidRemarks
        bid={bid}
        tender={tender}
        onExplain={unlessPicking('explain', bid)}
        onToggleAside={() => onAction('toggleAside', bid)}
      />
    );
    const onPress = (bid: ComparedBid): void => onAction(picked ? 'pick' : 'openBid', bid);
    return { columns, height, under: hasBand ? remarks : undefined, look: lookOf, onPress };
  }, [bids, tender, width, fontScale, dayValue, picked, onAction, hasBand]);
}

const styles = StyleSheet.create({
  // Brings the button's words near the first line of the figures.
  award: { marginTop: -space.sm },
  figure: { alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'flex-start' },
});
