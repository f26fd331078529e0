import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { IconName } from '@/styles/icons';

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps) {
  return <MaterialIcons {...props} />;
}
