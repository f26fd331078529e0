import { isolated, moneyDifference, bidderName, quoted, rankedPrices, type ComparedBid } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { uncountedLabel } from '@/components/comparison/marks';
import { Dialog } from '@/components/dialogs/Dialog';
import { Checkbox, Tick } from '@/components/form/Checkbox';
import { itemAmountText } from '@/components/items/wording';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { palette, size, space } from '@/styles/tokens';
import type { ItemRow, Winners } from '@/utils/gridRows';
import { amountText, linePriceText } from '@/utils/numberText';

import { farOffLabels } from './wording';

interface RankingDialogProps {
  row: ItemRow;
  bids: ComparedBid[];
  winners: Winners | null;
  /** While the line can be moved. Without a bid, it stays unbought. */
  onChoose?: (bidId?: string) => void;
  onClose: () => void;
}

/** One item in full, with its prices ranked. */
export function RankingDialog({ row, bids, winners, onChoose, onClose }: RankingDialogProps) {
  const { number, item } = row;
  const remaining = new Map(bids.filter(({ counts }) => counts).map((bid) => [bid.id, bid]));
  const ranked = rankedPrices(row.prices.filter(({ bidId }) => remaining.has(bidId)));
  const winnerId = winners?.[row.id];
  const without = [...remaining.values()].filter(({ id }) => !ranked.some(({ bidId }) => bidId === id));

  const offer = ({ bidId, rank, unitPrice, total, isLowest, farOff, note }: (typeof ranked)[number]) => {
    const bid = remaining.get(bidId);
    if (!bid) return null;
    const isWinner = bidId === winnerId;
    const words = (
      <Lines gap="xs" fill>
        <Across spread top>
          <AppText kind="small" bold>
            {rank}. {bidderName(bid)}
          </AppText>
          <AppText kind="small" bold style={styles.amount}>
            {amountText(total)}
          </AppText>
        </Across>
        <Across wrap gap="xs">
          <AppText kind="small" tone="secondary">
            {linePriceText(unitPrice)} each
            {!isLowest && ` · +${amountText(moneyDifference(total, ranked[0]?.total ?? total))} on the line`}
          </AppText>
          {isLowest && <Pill label="Lowest" tone="green" />}
          {farOff && <Pill label={farOffLabels[farOff]} tone="amber" />}
          {isWinner && !onChoose && <Pill label="Won" tone="teal" />}
        </Across>
        {note ? <AppText kind="small">{quoted(note)}</AppText> : null}
      </Lines>
    );
    return onChoose ? (
      <Tappable key={bidId} role="radio" aria-checked={isWinner} onPress={() => onChoose(bidId)} style={styles.offer}>
        <Tick role="radio" checked={isWinner} />
        {words}
      </Tappable>
    ) : (
      <View key={bidId} style={styles.offer}>
        {words}
      </View>
    );
  };

  return (
    <Dialog title={`Item ${number}`} onClose={onClose}>
      <Lines gap="xs">
        <AppText selectable>{item.description}</AppText>
        <AppText kind="small" tone="secondary">
          {[itemAmountText(item), item.code, item.section].filter(Boolean).join(' · ')}
        </AppText>
      </Lines>
      {ranked.some(({ farOff }) => farOff) && (
        <Callout
          tone="amber"
          text="A unit price is at least five times above or below the usual one. Check its unit and decimal point."
        />
      )}
      <View role={onChoose && 'radiogroup'} aria-label={onChoose && 'Buy from'}>
        {ranked.map(offer)}
        {onChoose && ranked.length > 0 && (
          <Checkbox role="radio" label="Leave unbought" checked={winners !== null && !winnerId} onPress={onChoose} />
        )}
      </View>
      {bids.map((bid) => {
        const price = !bid.counts && row.prices.find(({ bidId }) => bidId === bid.id);
        return (
          price && (
            <AppText key={bid.id} kind="small" tone="secondary">
              {uncountedLabel(bid)}: {bidderName(bid)}, {linePriceText(price.unitPrice)} each
              {price.note ? `. ${quoted(price.note)}` : ''}
            </AppText>
          )
        );
      })}
      {without.length > 0 && (
        <AppText kind="small" tone="secondary">
          {row.prices.length === 0
            ? 'Nobody priced this item.'
            : `Not priced by ${without.map(({ supplier }) => isolated(supplier.orgName)).join(', ')}.`}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: size.line,
    borderColor: palette.divider,
  },
  amount: { flexShrink: 0 },
});
