import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactButtonsContext } from '@/components/buttons/ButtonRow';
import { SubmitContext } from '@/components/form/SubmitContext';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { UnconfirmedNotes } from '@/components/ui/UnconfirmedNotes';
import { shared } from '@/styles/shared';
import { palette, size, space, tones } from '@/styles/tokens';

import { RevealingScroll } from './RevealingScroll';
import { useAtDesk } from './useAtDesk';
import { useFocusReturn } from './useFocusReturn';

/** What the Offline banner says, while it shows. */
export const OfflineContext = createContext<string | null>(null);

const widths = { narrow: size.narrowColumn, normal: size.column, wide: size.wideColumn, full: '100%' } as const;

interface ScreenShellProps {
  children: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For a child that scrolls by itself. */
  fixed?: boolean;
  /** `wide` is for two columns, and `full` for a table. Below a desk's width, both are `normal`. */
  width?: keyof typeof widths;
  /** What Enter does in its fields. */
  onSubmit?: () => void;
}

/** The frame of every screen: the Offline banner, a centred column, and room for the keyboard and the home bar. */
export function ScreenShell({ children, footer, fixed, width = 'normal', onSubmit }: ScreenShellProps) {
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const offlineText = use(OfflineContext);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const atDesk = useAtDesk();
  const focusReturn = useFocusReturn();
  const column = [shared.column, { maxWidth: widths[atDesk || width === 'narrow' ? width : 'normal'] }];
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.page}>
      <View
        {...focusReturn}
        style={[
          shared.fill,
          {
            paddingTop: headerHeight > 0 ? 0 : top,
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: footer ? 0 : bottom,
          },
        ]}
      >
        {offlineText !== null && (
          <View role="alert" style={styles.offline}>
            <Icon name="cloud-off" size="sm" color={tones.amber.text} />
            <AppText kind="small" tone="amber" bold>
              {offlineText}
            </AppText>
          </View>
        )}
        <SubmitContext value={onSubmit}>
          {fixed ? (
            children
          ) : (
            <RevealingScroll
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content, width === 'narrow' && styles.centred]}
            >
              {children}
            </RevealingScroll>
          )}
        </SubmitContext>
        <UnconfirmedNotes style={[column, styles.footerContent]} />
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View style={[column, styles.footerContent]}>
              <CompactButtonsContext value={atDesk}>{footer}</CompactButtonsContext>
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: tones.amber.tint,
  },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  centred: { justifyContent: 'center' },
  footer: { borderTopWidth: size.line, borderColor: palette.divider, backgroundColor: palette.card },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
