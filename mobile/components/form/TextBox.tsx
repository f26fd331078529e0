import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { Icon, type IconName } from '@/components/ui/Icon';
import { shared } from '@/styles/shared';
import { palette, size, space, typeSize } from '@/styles/tokens';

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  invalid?: boolean;
  /** A button or a unit at the end of the box. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({ icon, invalid, end, onBlur, ...input }: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  const keepsFocus = useAtDesk();
  return (
    <View style={[shared.control, focused && shared.focused, invalid && shared.invalid]}>
      {icon && <Icon name={icon} color={palette.secondaryText} />}
      <TextInput
        placeholderTextColor={palette.secondaryText}
        aria-invalid={invalid}
        // The web build does not know `submitBehavior`.
        blurOnSubmit={keepsFocus ? false : undefined}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.area]}
        {...input}
      />
      {end}
    </View>
  );
}

// The box shows the focus, so the browser's own ring around the text is left out.
const noOutline: TextStyle = { outlineWidth: 0, outlineStyle: 'solid' };

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingRight: space.md,
    fontSize: typeSize.md,
    color: palette.text,
    ...noOutline,
  },
  area: { minHeight: size.textArea, textAlignVertical: 'top' },
});
