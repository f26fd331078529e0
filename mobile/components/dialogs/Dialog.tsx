import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { SubmitContext } from '@/components/form/SubmitContext';
import { RevealingScroll } from '@/components/layout/RevealingScroll';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { UnconfirmedNotes } from '@/components/ui/UnconfirmedNotes';
import { palette, radius, shadow, size, space } from '@/styles/tokens';

import { Overlay } from './Overlay';

export interface DialogProps {
  title: string;
  icon?: IconName;
  iconColor?: string;
  onClose: () => void;
  closeLabel?: string;
  /** What Enter does in its fields. */
  onSubmit?: () => void;
  /** Stays in view above the scrolling content. */
  top?: ReactNode;
  /** Stays in view above the buttons. */
  notice?: ReactNode;
  /** Buttons to stand beside the one that closes. */
  buttons?: ReactNode;
  /** For content with columns. */
  wide?: boolean;
  /** Keeps its height while its content changes, so that a box does not jump while typing. A search's always does. */
  tall?: boolean;
  children: ReactNode;
}

export function Dialog({
  title,
  icon,
  iconColor,
  onClose,
  closeLabel = 'Close',
  onSubmit,
  top,
  notice,
  buttons,
  wide,
  tall = Boolean(top),
  children,
}: DialogProps) {
  // Read here, since a modal is a window of its own, in which a SafeAreaView finds no insets.
  const insets = useSafeAreaInsets();
  // A link, an alert or the browser's Forward can put another screen in front.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[
          styles.dialog,
          wide && styles.wide,
          tall && styles.tall,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <RevealingScroll
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={top ? [0] : undefined}
          contentContainerStyle={styles.content}
        >
          <View style={styles.head}>
            {icon && (
              <View style={styles.icon}>
                <Icon name={icon} size="huge" color={iconColor} />
              </View>
            )}
            <AppText kind="heading" centred>
              {title}
            </AppText>
            {top}
          </View>
          <SubmitContext value={onSubmit}>{children}</SubmitContext>
        </RevealingScroll>
        <View style={styles.foot}>
          <UnconfirmedNotes />
          {notice}
          <ButtonRow>
            <PushButton kind="secondary" label={closeLabel} onPress={onClose} />
            {buttons}
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: size.narrowColumn,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.card,
    boxShadow: shadow.raised,
  },
  wide: { maxWidth: size.column },
  tall: { height: '85%' },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xs },
  head: { gap: space.sm, paddingTop: space.xl, backgroundColor: palette.card },
  icon: { alignItems: 'center' },
  foot: { gap: space.sm, padding: space.xl, paddingTop: space.md },
});
