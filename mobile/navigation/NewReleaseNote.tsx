import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { AppText } from '@/components/ui/AppText';
import { useNewRelease } from '@/hooks/core/useNewRelease';
import { shared } from '@/styles/shared';
import { space, tones } from '@/styles/tokens';

export function NewReleaseNote() {
  const release = useNewRelease();
  if (!release) return null;
  return (
    <View role="status" style={styles.note}>
      <View style={shared.fill}>
        <AppText kind="small" tone="teal">
          A new version is ready.
          {release.losesFiles && ' Send the files that you attached first, or you must pick them again.'}
        </AppText>
      </View>
      <LinkButton icon="refresh" label="Update" onPress={release.take} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: tones.teal.tint,
  },
});
