import {
  isOnOffer,
  markedName,
  moneyDifference,
  type Basket,
  type ComparedBid,
  type PublishedTender,
} from '@tender/models';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { gridSize, palette, radius, size, space, tones } from '@/styles/tokens';
import { itemNamesText, itemNumbersText, type ItemRow } from '@/utils/gridRows';
import { amountText } from '@/utils/numberText';

const COUNTS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

/** "One supplier: 12,780.00." and then "Two: 12,604.40, saving 175.60." */
function basketText(basket: Basket, first: Basket): string {
  const { length } = basket.bidIds;
  const [word, total] = [COUNTS[length - 1], amountText(basket.total)];
  const count = word && basket !== first ? word : `${word ?? length} ${length === 1 ? 'supplier' : 'suppliers'}`;
  if (basket === first) return `${count}: ${total}.`;
  return `${count}: ${total}, saving ${amountText(moneyDifference(first.total, basket.total))}.`;
}

function hintText({ status, partialBids }: PublishedTender, baskets: Basket[]): string | null {
  if (status !== 'evaluating') return null;
  if (partialBids) return 'Select one to fill in that award. You can then move single lines.';
  return baskets.length > 1 ? 'This tender did not allow part bids, so only one supplier can be awarded.' : null;
}

interface BasketListProps {
  tender: PublishedTender;
  bids: ComparedBid[];
  rows: ItemRow[];
  baskets: Basket[];
  /** The one that the award, or the choice so far, comes to. */
  current?: Basket;
  /** Where the tender allows a split. */
  onFill: (basket: Basket) => void;
  /** Where it does not. */
  onAward: (bid: ComparedBid) => void;
}

/** The cheapest ways to buy the list, in plain words. */
export function BasketList({ tender, bids, rows, baskets, current, onFill, onAward }: BasketListProps) {
  const unpriced = useMemo(() => rows.filter((row) => !isOnOffer(row)), [rows]);
  const suspect = useMemo(() => {
    const used = new Set(baskets.flatMap(({ bidIds }) => bidIds));
    return rows.filter(({ prices }) => prices.some(({ bidId, farOff }) => farOff === 'low' && used.has(bidId)));
  }, [rows, baskets]);
  const hint = hintText(tender, baskets);

  const card = (basket: Basket) => {
    const members = bids.filter(({ id }) => basket.bidIds.includes(id));
    const isOffered = tender.status === 'evaluating' && (tender.partialBids || members.length === 1);
    const style = [styles.basket, isOffered && styles.offered, basket === current && styles.current];
    const words = (
      <>
        <View style={styles.words}>
          <AppText bold>{basketText(basket, baskets[0] ?? basket)}</AppText>
          <AppText kind="small" tone="grey" numberOfLines={1}>
            {members.map((bid) => markedName(bid, bid.supplier.orgName)).join(', ')}
          </AppText>
        </View>
        {basket === current ? <Icon name="check-circle" /> : isOffered && <Icon name="chevron-right" />}
      </>
    );
    return isOffered ? (
      <Tappable
        key={basket.total}
        onPress={() => (tender.partialBids ? onFill(basket) : members.forEach(onAward))}
        style={style}
      >
        {words}
      </Tappable>
    ) : (
      <View key={basket.total} style={style}>
        {words}
      </View>
    );
  };

  return (
    <Lines>
      <View style={styles.baskets}>{baskets.map(card)}</View>
      {hint && (
        <AppText kind="tiny" tone="grey">
          {hint}
        </AppText>
      )}
      {suspect.length > 0 && (
        <AppText kind="small" tone="amber" bold numberOfLines={2}>
          Check the prices far below the others: {itemNumbersText(suspect)}.
        </AppText>
      )}
      {unpriced.length > 0 && (
        <Callout
          tone="amber"
          text={`These totals leave out what ${bids.every(({ counts }) => counts) ? 'nobody' : 'no remaining bid'} priced:`}
        >
          <AppText kind="small" tone="amber" bold numberOfLines={3}>
            {itemNamesText(unpriced)}
          </AppText>
        </Callout>
      )}
    </Lines>
  );
}

const styles = StyleSheet.create({
  baskets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  basket: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: gridSize.basket,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: size.line,
    borderColor: palette.divider,
    borderRadius: radius.sm,
    backgroundColor: palette.card,
  },
  offered: { borderColor: palette.teal },
  current: { borderColor: palette.teal, backgroundColor: tones.teal.tint },
  words: { flex: 1 },
});
