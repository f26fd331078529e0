import { StyleSheet } from 'react-native';

import { palette, radius, shadow, size, space, tones } from './tokens';

/** Styles that several parts of the kit have in common. */
export const shared = StyleSheet.create({
  fill: { flex: 1 },
  card: { backgroundColor: palette.card, borderRadius: radius.sm, boxShadow: shadow.card },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  control: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: size.line,
    borderColor: palette.outline,
    borderRadius: radius.sm,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.teal, boxShadow: `0 0 0 ${size.line}px ${palette.teal}` },
  invalid: { borderColor: tones.red.text },
});
