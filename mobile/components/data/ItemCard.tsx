import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';

interface ItemCardProps {
  title: string;
  /** Usually a status pill. */
  aside?: ReactNode;
  onPress: () => void;
  /** Makes the card a checkbox. */
  checked?: boolean;
  /** A button of its own at the foot of the card. */
  action?: ReactNode;
  children: ReactNode;
}

/** One item of a list: a bold title, a pill at top right, and facts below. */
export function ItemCard({ title, aside, onPress, checked, action, children }: ItemCardProps) {
  return (
    <View style={[shared.card, styles.card, checked && styles.checked]}>
      <Tappable
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-checked={checked}
        onPress={onPress}
        style={[styles.facts, action ? styles.aboveAction : null]}
      >
        <Across spread top>
          <AppText kind="large" numberOfLines={3} style={shared.fill}>
            {title}
          </AppText>
          {aside}
        </Across>
        {children}
      </Tappable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, padding: space.lg },
  aboveAction: { paddingBottom: 0 },
  action: { paddingHorizontal: space.lg },
  card: { borderWidth: size.line, borderColor: palette.card },
  checked: { borderColor: palette.teal },
});
