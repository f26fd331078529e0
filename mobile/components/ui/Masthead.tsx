import { Image, StyleSheet, View } from 'react-native';

import mark from '@/assets/mark.png';
import { radius, size, space } from '@/styles/tokens';

import { AppText } from './AppText';

/** The centred mark and title that open the screens before sign-in. */
export function Masthead({ title, text }: { title: string; text?: string }) {
  return (
    <View style={styles.masthead}>
      <Image aria-hidden source={mark} style={styles.mark} />
      <AppText kind="title" centred>
        {title}
      </AppText>
      {text ? (
        <AppText tone="secondary" centred>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  mark: { width: size.mark, height: size.mark, borderRadius: radius.round, marginBottom: space.sm },
});
