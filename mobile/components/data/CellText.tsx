import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space, type Tone } from '@/styles/tokens';

interface CellTextProps {
  text: string | null;
  /** In small type, below. */
  note?: string | false;
  bold?: boolean;
  tone?: Tone;
  /** For a column of numbers, which line up at the right. */
  figure?: boolean;
}

export function CellText({ text, note, bold, tone, figure }: CellTextProps) {
  return (
    <View style={[styles.lines, figure && styles.right]}>
      <AppText
        kind="small"
        tone={tone}
        bold={bold ?? tone !== undefined}
        numberOfLines={2}
        style={figure && styles.figure}
      >
        {text}
      </AppText>
      {note ? (
        <AppText kind="tiny" tone="grey" numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { maxWidth: '100%', alignItems: 'flex-start', paddingVertical: space.xs },
  right: { alignItems: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
