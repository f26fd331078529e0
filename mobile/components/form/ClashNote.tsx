import { ScrollView, StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { palette, radius, size, space } from '@/styles/tokens';
import type { ClashChoice } from '@/utils/viewState';

const words = {
  server: { title: 'This was changed elsewhere too', theirs: 'Saved meanwhile', take: 'Take the saved one' },
  tab: { title: 'This was typed elsewhere too', theirs: 'Typed elsewhere', take: 'Take the other one' },
};

function Version({ heading, text }: { heading: string; text: string }) {
  return (
    <View style={styles.version}>
      <AppText kind="tiny" tone="secondary">
        {heading}
      </AppText>
      <ScrollView tabIndex={0} style={styles.text}>
        <AppText kind="small" tone={text ? undefined : 'secondary'}>
          {text || 'Nothing'}
        </AppText>
      </ScrollView>
    </View>
  );
}

/** Both versions of a field that was changed in two places, one field at a time. It stands by the form's buttons. */
export function ClashNote({ clash }: { clash: ClashChoice | undefined }) {
  if (!clash) return null;
  const { label, mine, theirs, source, count, choose, chooseAll } = clash;
  const { title, take, theirs: heading } = words[source];
  return (
    <Callout live tone="amber" icon="compare-arrows" title={title}>
      {label ? (
        <AppText kind="small" tone="amber" numberOfLines={2}>
          {label}
        </AppText>
      ) : null}
      <View style={styles.versions}>
        <Version heading="In this form" text={mine} />
        <Version heading={heading} text={theirs} />
      </View>
      <LinkRow>
        <LinkButton tone="amber" label="Keep mine" onPress={() => choose('mine')} />
        <LinkButton tone="amber" label={take} onPress={() => choose('theirs')} />
        {count > 1 && <LinkButton tone="amber" label={`Keep all mine (${count})`} onPress={() => chooseAll('mine')} />}
        {count > 1 && (
          <LinkButton tone="amber" label={`Take all the others (${count})`} onPress={() => chooseAll('theirs')} />
        )}
      </LinkRow>
    </Callout>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', gap: space.sm, maxWidth: size.column },
  version: { flex: 1, padding: space.sm, borderRadius: radius.sm, backgroundColor: palette.card },
  text: { maxHeight: size.clashText },
});
