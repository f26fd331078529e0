import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, space } from '@/styles/tokens';

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" size="large" color={palette.teal} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.huge },
});
