import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import { isNamed } from '@/utils/errorKinds';
import { reportUnless } from '@/utils/report';

import type { GlyphProps } from './Glyph';

// The web build cuts both imports down to the icons in styles/icons.ts.
const face = new FontFace('icons', `url("${font}")`, { display: 'block' });
document.fonts.add(face);
// Left to itself, the browser would wait for the first icon, and the connection may be gone by then.
face.load().catch(reportUnless(isNamed('NetworkError')));

export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <span style={{ color, font: `${size}px/1 icons`, userSelect: 'none' }}>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
