import { View } from 'react-native';

import type { IconName } from '@/styles/icons';
import { iconSize, palette } from '@/styles/tokens';

import { Glyph } from './Glyph';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: string;
}

/** Always beside words or inside a labelled control, so screen readers skip it. Its box holds its place while the font loads. */
export function Icon({ name, size = 'md', color = palette.teal }: IconProps) {
  const side = iconSize[size];
  return (
    <View aria-hidden style={{ width: side, height: side }}>
      <Glyph name={name} size={side} color={color} />
    </View>
  );
}
