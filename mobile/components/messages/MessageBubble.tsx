import type { Message } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import { shared } from '@/styles/shared';
import { space, tones } from '@/styles/tokens';
import { momentText } from '@/utils/timeText';

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  otherName: string;
}

export function MessageBubble({ message, isOwn, otherName }: MessageBubbleProps) {
  return (
    <View style={[shared.card, styles.bubble, isOwn && styles.own]}>
      <AppText kind="tiny" tone="teal" bold>
        {isOwn ? 'You' : otherName}
      </AppText>
      <LinkedText text={message.text} />
      <AppText kind="tiny" tone="grey">
        {momentText(message.createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', maxWidth: '85%', gap: space.xs, padding: space.md },
  own: { alignSelf: 'flex-end', backgroundColor: tones.teal.tint },
});
