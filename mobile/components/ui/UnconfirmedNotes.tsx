import { createContext, use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Across } from '@/components/layout/Lines';
import { space } from '@/styles/tokens';
import type { UnsentNews } from '@/utils/viewState';

import { Callout } from './Callout';

export const UnconfirmedContext = createContext<UnsentNews>({ writes: [], isUnkept: false });

/** Every screen and dialog shows these, so leaving the one that sent a write does not hide it. */
export function UnconfirmedNotes({ style }: { style?: StyleProp<ViewStyle> }) {
  const { writes, isUnkept } = use(UnconfirmedContext);
  if (writes.length === 0 && !isUnkept) return null;
  return (
    <View style={[styles.notes, style]}>
      {isUnkept && (
        <Callout
          tone="red"
          text="This device cannot keep your latest changes, as its storage is full. Send them before you close the app."
        />
      )}
      {writes.map(({ id, name, busy, retry, dismiss }) => (
        <Callout
          key={id}
          live
          tone="amber"
          icon="hourglass-top"
          title={`${name} is not confirmed yet.`}
          text="The app keeps checking. Retry cannot do it twice."
        >
          <Across gap="lg">
            <LinkButton label="Retry" icon="refresh" tone="amber" busy={busy} onPress={retry} />
            <LinkButton label="Dismiss" tone="amber" onPress={dismiss} />
          </Across>
        </Callout>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.sm } });
