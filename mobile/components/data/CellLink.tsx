import type { NavigationAction } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PageLink } from '@/components/ui/PageLink';
import { size } from '@/styles/tokens';

/** A link that leads elsewhere than its row does. Its column needs `hasControls`. */
export function CellLink({ to, label, spokenLabel }: { to: NavigationAction; label: string; spokenLabel?: string }) {
  return (
    <PageLink to={to} aria-label={spokenLabel} style={styles.link}>
      <AppText kind="small" tone="teal" bold numberOfLines={2}>
        {label}
      </AppText>
    </PageLink>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%', justifyContent: 'center' },
});
