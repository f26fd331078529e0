import { bidSortLabels, costOfWaiting, counted, valueCost, type ComparedBid } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { palette, size, space } from '@/styles/tokens';
import { amountText, signedAmountText } from '@/utils/numberText';

function Line({ label, amount, isTotal }: { label: string; amount: string; isTotal?: boolean }) {
  return (
    <View style={[styles.line, isTotal && styles.total]}>
      <AppText kind="small" tone={isTotal ? undefined : 'grey'} bold={isTotal}>
        {label}
      </AppText>
      <AppText kind="small" bold={isTotal} style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

/** Best value, line by line. Where there is no room, an amount drops below its label. */
export function ValueSum({ bid, dayValue }: { bid: ComparedBid; dayValue: number }) {
  return (
    <View style={styles.sum}>
      <Line label="Price" amount={amountText(bid.price)} />
      {bid.adjustments.map(({ label, amount }, index) => (
        <Line key={index} label={label} amount={signedAmountText(amount)} />
      ))}
      {dayValue > 0 && (
        <Line
          label={`${counted(bid.deliveryDays, 'day')} × ${amountText(dayValue)}`}
          amount={signedAmountText(costOfWaiting(bid, dayValue))}
        />
      )}
      <Line label={bidSortLabels.value} amount={amountText(valueCost(bid, dayValue))} isTotal />
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { alignSelf: 'stretch', gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  amount: { marginLeft: 'auto' },
  total: { paddingTop: space.xs, borderTopWidth: size.line, borderColor: palette.outline },
});
