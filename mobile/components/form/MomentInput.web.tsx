import dayjs from 'dayjs';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

import { shared } from '@/styles/shared';
import { fonts, palette, size, space, typeSize } from '@/styles/tokens';

import type { MomentInputProps } from './MomentInput';

const LOCAL_MINUTE = 'YYYY-MM-DDTHH:mm';

export function MomentInput({ label, value, invalid, onChange }: MomentInputProps) {
  return (
    <View style={[shared.control, invalid && shared.invalid]}>
      <input
        type="datetime-local"
        aria-label={label}
        aria-invalid={invalid}
        max="9999-12-31T23:59"
        value={value ? dayjs(value).format(LOCAL_MINUTE) : ''}
        onChange={({ target }) => onChange(target.value ? new Date(target.value) : null)}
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
  background: 'none',
  font: `${typeSize.md}px ${fonts.drawn}`,
  color: palette.text,
};
