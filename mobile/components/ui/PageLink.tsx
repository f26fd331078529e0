import { useLinkProps, type NavigationAction } from '@react-navigation/native';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/styles/tokens';

type PageLinkProps = Omit<PressableProps, 'style' | 'onPress'> & { to: NavigationAction; style?: StyleProp<ViewStyle> };

/** Leads to a screen. In a browser it is a real link, which can be copied or opened in a new tab. */
export function PageLink({ to, style, ...pressable }: PageLinkProps) {
  const link = useLinkProps({ action: to });
  return <Pressable {...link} {...pressable} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
});
