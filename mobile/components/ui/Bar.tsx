import { StyleSheet, View } from 'react-native';

import { palette, radius, size } from '@/styles/tokens';

/** A bar filled to `share`, from 0 to 1. With a label, it is a progress bar. */
export function Bar({ share, label, color = palette.teal }: { share: number; label?: string; color?: string }) {
  const percent = Math.round(share * 100);
  return (
    <View
      {...(label && { role: 'progressbar', accessible: true, 'aria-label': label, 'aria-valuenow': percent })}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    height: size.bar,
    borderRadius: radius.xs,
    overflow: 'hidden',
    backgroundColor: palette.divider,
  },
  fill: { height: size.bar },
});
