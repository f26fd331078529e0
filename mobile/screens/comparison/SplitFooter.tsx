import { counted, coverageText, isOnOffer, moneyDifference, type PublishedTender } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { AppText } from '@/components/ui/AppText';
import type { PricedList } from '@/hooks/comparison/usePriceGrid';
import type { Split } from '@/hooks/comparison/useSplit';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { gridSize, space } from '@/styles/tokens';
import { amountText, moneyText } from '@/utils/numberText';

interface SplitFooterProps {
  tender: PublishedTender;
  list: PricedList;
  split: Split;
  onAward: () => void;
}

/** What the award comes to, in view while lines are moved. */
export function SplitFooter({ tender, list: { rows, baskets }, split, onAward }: SplitFooterProps) {
  const { total, choices, shares } = split;
  const offline = useOfflineBlock();
  const supplierCount = new Set(shares.map(({ bidId }) => bidId)).size;
  const buysAll = choices.length === rows.filter(isOnOffer).length;
  const extra = buysAll ? moneyDifference(total, baskets.at(-1)?.total ?? total) : 0;
  return (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.sum}>
        <AppText kind="large">
          {split.isOpen ? 'Your award' : 'Awarded'}: {moneyText(total, tender.currency)}
        </AppText>
        <AppText kind="tiny" tone="secondary">
          {coverageText(choices.length, rows.length)} items from {counted(supplierCount, 'supplier')}
          {extra > 0 && `, ${amountText(extra)} above the cheapest`}
        </AppText>
      </View>
      {split.isOpen && (
        <View style={styles.buttons}>
          <ButtonRow>
            <PushButton kind="secondary" label="Clear" onPress={split.clear} />
            <PushButton
              icon="emoji-events"
              label="Award"
              blocked={choices.length === 0 ? 'Choose a supplier for at least one item.' : offline}
              onPress={onAward}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  sum: { flexGrow: 3, flexBasis: gridSize.footerPart },
  buttons: { flexGrow: 1, flexBasis: gridSize.footerPart },
});
