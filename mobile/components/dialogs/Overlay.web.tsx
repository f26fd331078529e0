import { useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { palette, space } from '@/styles/tokens';

import type { OverlayProps } from './Overlay';

const FIELDS = 'input, textarea, [role="checkbox"], [role="radio"]';

/** react-native-modal listens for Android's back button, which on the web logs an error. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const backdrop = useRef<View & HTMLElement>(null);
  const atDesk = useAtDesk();
  // Modal gives the focus back too, but notes who had it only after a field with `autoFocus` has taken it.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  function focusFirstField(): void {
    // On a phone, the keyboard would cover what the dialog says.
    if (atDesk) backdrop.current?.querySelector<HTMLElement>(FIELDS)?.focus({ preventScroll: true });
  }

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose} onShow={focusFirstField}>
      <View ref={backdrop} style={styles.backdrop}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.backdrop,
  },
});
