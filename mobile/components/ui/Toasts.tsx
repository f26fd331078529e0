import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadow, size, space, type Tone } from '@/styles/tokens';

import { Callout } from './Callout';

/** The library's own toast cuts its text to one line, and stays in the page once hidden. */
function toastIn(tone: Tone) {
  return function WholeToast({ text1, isVisible }: ToastConfigParams<unknown>) {
    return isVisible ? (
      <View style={styles.toast}>
        <Callout live tone={tone} text={text1} />
      </View>
    ) : null;
  };
}

const config: ToastConfig = { success: toastIn('green'), error: toastIn('red'), info: toastIn('blue') };

/** Above the tab bar or a form's buttons. At the top it would cover the title and the Offline banner. */
export function Toasts() {
  const offset = useSafeAreaInsets().bottom + size.control + space.huge;
  return <Toast config={config} position="bottom" bottomOffset={offset} />;
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    width: '72%',
    maxWidth: size.narrowColumn,
    borderRadius: radius.sm,
    boxShadow: shadow.raised,
  },
});
