import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/styles/tokens';

/** A short value stands at the right of its label, and a long one drops below it. Without a value, nothing shows. */
export function LabelValue({
  label,
  value,
  small,
}: {
  label: string;
  value: string | null | undefined | false;
  small?: boolean;
}) {
  if (!value) return null;
  const kind = small ? 'small' : 'body';
  return (
    <View style={styles.row}>
      <AppText kind={kind} tone="secondary">
        {label}
      </AppText>
      <AppText kind={kind} selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  value: { maxWidth: '100%' },
});
