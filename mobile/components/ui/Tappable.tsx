import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, size } from '@/styles/tokens';

type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & { style?: StyleProp<ViewStyle>; onPress: () => void };

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ style, role = 'button', onPress, ...pressable }: TappableProps) {
  // The web build answers Space only on a button, but people expect it to work a checkbox, a radio or a switch too.
  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...{ onKeyDown }}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
});
