import dayjs from 'dayjs';
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import { shared } from '@/styles/shared';
import { fonts, palette, size, space, typeSize } from '@/styles/tokens';

import type { MomentInputProps } from './MomentInput';

const minuteInput = { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm', max: '9999-12-31T23:59', time: '' };
// A date without a time would be read as UTC.
const dayInput = { type: 'date', format: 'YYYY-MM-DD', max: '9998-12-31', time: 'T00:00' };

export function MomentInput({ label, value, invalid, dayOnly, onChange }: MomentInputProps) {
  const [focused, setFocused] = useState(false);
  const { type, format, max, time } = dayOnly ? dayInput : minuteInput;
  return (
    <View style={[shared.control, focused && shared.focused, invalid && shared.invalid]}>
      <input
        type={type}
        aria-label={label}
        aria-invalid={invalid}
        max={max}
        value={value ? dayjs(value).format(format) : ''}
        onChange={({ target }) => onChange(target.value ? new Date(target.value + time) : null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={style}
      />
    </View>
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.touch,
  marginRight: space.md,
  border: 'none',
  outline: 'none',
  background: 'none',
  font: `${typeSize.md}px ${fonts.drawn}`,
  color: palette.text,
};
