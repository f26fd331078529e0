import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { space, type Tone } from '@/styles/tokens';

/** A teal icon and a line of text. Without text, nothing is drawn. */
export function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }) {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      <Icon name={icon} size="sm" />
      <AppText kind="small" tone={tone} bold={tone !== undefined}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
