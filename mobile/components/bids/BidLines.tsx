import { counted, lineTotal, type Item, type LinePrice } from '@tender/models';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { ItemLabel } from '@/components/items/ItemLabel';
import { SectionHeading } from '@/components/items/SectionHeading';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { FoldedText } from '@/components/ui/FoldedText';
import { palette, size, space } from '@/styles/tokens';
import { amountText, linePriceText } from '@/utils/numberText';

const MORE_AT_A_TIME = 100;

interface BidLinesProps {
  /** The tender's whole list, which numbers the lines. */
  items: Item[];
  prices: LinePrice[];
  /** How many lines show before the reader asks for more. */
  atFirst?: number;
}

function BidLine({ item, number, price }: { item: Item; number: number; price: LinePrice }) {
  return (
    <View style={styles.line}>
      <Across top gap="md">
        <Lines fill>
          <ItemLabel item={item} number={number} lines={3} />
        </Lines>
        <View style={styles.figures}>
          <AppText kind="small" bold>
            {amountText(lineTotal(item.quantity, price.unitPrice))}
          </AppText>
          <AppText kind="small" tone="secondary">
            at {linePriceText(price.unitPrice)}
          </AppText>
        </View>
      </Across>
      {price.note ? <FoldedText text={price.note} /> : null}
    </View>
  );
}

/** The items that have one of these prices, under their headings, each with its total. */
export function BidLines({ items, prices, atFirst = 10 }: BidLinesProps) {
  const [shown, setShown] = useState(atFirst);
  const byItem = new Map(prices.map((price) => [price.itemId, price]));
  const lines = items.flatMap((item, index) => {
    const price = byItem.get(item.id);
    return price ? [{ item, number: index + 1, price }] : [];
  });
  const more = Math.min(MORE_AT_A_TIME, lines.length - shown);
  return (
    <Lines>
      {lines.slice(0, shown).map((line, index) => (
        <Fragment key={line.item.id}>
          <SectionHeading item={line.item} previous={lines[index - 1]?.item} />
          <BidLine {...line} />
        </Fragment>
      ))}
      {more > 0 && (
        <LinkButton
          icon="expand-more"
          label={`Show ${counted(more, shown > 0 ? 'more line' : 'line')}`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Lines>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: space.sm, borderTopWidth: size.line, borderColor: palette.divider },
  figures: { alignItems: 'flex-end' },
});
