import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

/** A white card. `aside` stands at its top right. */
export function Panel({ title, aside, children }: { title?: string; aside?: ReactNode; children: ReactNode }) {
  return (
    <View style={[shared.card, styles.panel]}>
      {title ? (
        <Across spread>
          <AppText kind="heading">{title}</AppText>
          {aside}
        </Across>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg },
});
