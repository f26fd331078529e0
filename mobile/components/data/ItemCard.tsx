import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  children: ReactNode;
}

/** One item of a list: a bold title, a pill at top right, and facts below. */
export function ItemCard({ title, aside, onPress, checked, children }: ItemCardProps) {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={[shared.card, styles.card, checked && styles.checked]}
    >
      <Across spread top>
        <AppText kind="large" numberOfLines={3} style={shared.fill}>
          {title}
        </AppText>
        {aside}
      </Across>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderWidth: size.line, borderColor: palette.card },
  checked: { borderColor: palette.teal },
});
