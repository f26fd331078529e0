import { Modal, StyleSheet, View } from 'react-native';

import { palette, space } from '@/styles/tokens';

import type { OverlayProps } from './Overlay';

/** react-native-modal listens for Android's back button, which on the web logs an error. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={styles.backdrop}>{children}</View>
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
