import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

export interface OverlayProps {
  label: string;
  /** Called for Android's back button, and for Escape on the web. */
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen and centres a dialog on it, for as long as it is rendered. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      backdropOpacity={0.5}
      useNativeDriver
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={shared.fill}>
        <View aria-modal aria-label={label} style={styles.centre}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
});
