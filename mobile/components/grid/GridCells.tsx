import { counted, placeOf, type ComparedBid, type GridPrice } from '@tender/models';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverageMark, Detail, Mark } from '@/components/comparison/BidCells';
import { uncountedLabel } from '@/components/comparison/marks';
import { CELL_PADDING } from '@/components/data/TableRows';
import { ItemLabel } from '@/components/items/ItemLabel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, size, space, tones } from '@/styles/tokens';
import type { ItemRow, SumRow } from '@/utils/gridRows';
import { amountText, linePriceText } from '@/utils/numberText';

import { priceMark } from './wording';

export function CornerCell({ currency }: { currency: string }) {
  return (
    <View style={[styles.cell, styles.heading]}>
      <AppText kind="small" bold>
        Item
      </AppText>
      <AppText kind="tiny" tone="grey">
        Unit price over line total, in {currency}
      </AppText>
    </View>
  );
}

interface BidHeadingProps {
  bid: ComparedBid;
  onOpen: (bid: ComparedBid) => void;
}

export const BidHeading = memo(function BidHeading({ bid, onOpen }: BidHeadingProps) {
  return (
    <Tappable
      accessibilityHint="Opens the bid"
      onPress={() => onOpen(bid)}
      style={[styles.cell, styles.heading, styles.right, !bid.counts && styles.aside]}
    >
      <AppText kind="small" tone="teal" bold numberOfLines={2} style={styles.name}>
        {bid.supplier.orgName}
      </AppText>
      <Detail>{placeOf(bid, bid.supplier.city)}</Detail>
      <AppText kind="small" bold>
        {amountText(bid.price)}
      </AppText>
      <Mark bid={bid} mark="isLowest" />
      <CoverageMark coverage={bid} />
      {!bid.counts && (
        <AppText kind="tiny" tone="grey" bold>
          {uncountedLabel(bid)}
        </AppText>
      )}
    </Tappable>
  );
});

interface ItemCellProps {
  row: ItemRow;
  /** The winner's name, null for an item left unbought, and nothing before any choice. */
  from: string | null | undefined;
  isNarrow: boolean;
  onOpen: (row: ItemRow) => void;
}

export const ItemCell = memo(function ItemCell({ row, from, isNarrow, onOpen }: ItemCellProps) {
  return (
    <Tappable
      accessibilityHint="Ranks its prices"
      onPress={() => onOpen(row)}
      style={[styles.cell, !isNarrow && styles.across]}
    >
      <View style={!isNarrow && shared.fill}>
        <ItemLabel item={row.item} number={row.number} lines={2} />
      </View>
      {from !== undefined && (
        <AppText
          kind="tiny"
          tone={from === null ? 'amber' : 'teal'}
          bold
          numberOfLines={isNarrow ? 1 : 3}
          style={!isNarrow && styles.from}
        >
          {from === null ? 'Unbought' : `From ${from}`}
        </AppText>
      )}
    </Tappable>
  );
});

interface UnitPriceCellProps {
  row: ItemRow;
  bid: ComparedBid;
  price: GridPrice;
  outcome: 'Chosen' | 'Won' | undefined;
  onPress: (row: ItemRow, bid: ComparedBid) => void;
}

export const UnitPriceCell = memo(function UnitPriceCell({ row, bid, price, outcome, onPress }: UnitPriceCellProps) {
  const mark = priceMark(price);
  const [each, total] = [linePriceText(price.unitPrice), amountText(price.total)];
  const spoken = [
    `${each} each`,
    total,
    mark?.label,
    price.note && 'has a note',
    !bid.counts && uncountedLabel(bid),
    outcome,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Tappable
      aria-label={`Item ${row.number} from ${bid.supplier.orgName}: ${spoken}`}
      onPress={() => onPress(row, bid)}
      style={[styles.cell, styles.right, mark && styles[mark.tone], !bid.counts && styles.aside]}
    >
      {outcome && <View style={styles.outline} />}
      {(outcome || price.note) && (
        <View style={styles.signs}>
          {outcome && <Icon name={outcome === 'Won' ? 'emoji-events' : 'check-circle'} size="sm" />}
          {price.note ? <Icon name="sticky-note-2" size="sm" color={tones.grey.text} /> : null}
        </View>
      )}
      <AppText kind="small" bold>
        {each}
      </AppText>
      <Detail>{total}</Detail>
      {mark && (
        <AppText kind="tiny" tone={mark.tone} bold numberOfLines={1}>
          {mark.label}
        </AppText>
      )}
    </Tappable>
  );
});

export function GapCell() {
  return (
    <View style={[styles.cell, styles.right]}>
      <AppText kind="tiny" tone="secondary">
        Not priced
      </AppText>
    </View>
  );
}

export function SumTitle({ row }: { row: SumRow }) {
  return (
    <View style={[styles.cell, styles.sum]}>
      <AppText kind="small" bold numberOfLines={2}>
        {row.title}
      </AppText>
      <Detail>
        {row.kind === 'section' && 'Subtotal, '}
        {counted(row.itemCount, 'item')}
      </Detail>
    </View>
  );
}

export function SumCell({ row: { sums, itemCount }, bid }: { row: SumRow; bid: ComparedBid }) {
  const sum = sums().get(bid.id);
  return (
    <View style={[styles.cell, styles.right, styles.sum]}>
      {sum ? (
        <>
          <AppText kind="small" bold>
            {amountText(sum.total)}
          </AppText>
          <CoverageMark coverage={{ pricedItems: sum.pricedItems, itemCount }} />
        </>
      ) : (
        <Detail>Not priced</Detail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: CELL_PADDING },
  heading: { justifyContent: 'flex-start', paddingVertical: space.sm },
  right: { alignItems: 'flex-end' },
  // Not set to the right, where a browser would cut off the ellipsis.
  name: { maxWidth: '100%', textAlign: 'right' },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  from: { maxWidth: '30%', textAlign: 'right' },
  aside: { backgroundColor: palette.page },
  green: { backgroundColor: palette.highlight[0] },
  amber: { backgroundColor: tones.amber.tint },
  sum: { backgroundColor: tones.teal.tint },
  outline: { position: 'absolute', inset: 0, borderWidth: 2 * size.line, borderColor: palette.teal },
  signs: { position: 'absolute', top: space.xs, left: space.xs },
});
