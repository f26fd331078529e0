import { counted, starWords, type Review } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette } from '@/styles/tokens';
import { dayText, monthText } from '@/utils/timeText';

export interface ReviewCardProps {
  review: Review;
  title?: string;
  onReply?: () => void;
  /** With this, the card names its tender and buyer to those who may know them. */
  onOpenTender?: (tenderId: string) => void;
}

export function ReviewCard({ review, title, onReply, onOpenTender }: ReviewCardProps) {
  const { stars, comment, reply, createdAt, tenderId, tender } = review;
  return (
    <Panel title={title}>
      <Across spread wrap>
        <Across>
          <View role="img" accessible aria-label={counted(stars, 'star')} style={styles.stars}>
            {starWords.map((word, index) => (
              <Icon key={word} name={index < stars ? 'star' : 'star-outline'} size="sm" color={palette.star} />
            ))}
          </View>
          <AppText kind="small" bold>
            {starWords[stars - 1]}
          </AppText>
        </Across>
        <AppText kind="small" tone="secondary">
          {tenderId ? dayText(createdAt) : monthText(createdAt)}
        </AppText>
      </Across>
      {onOpenTender && tenderId && tender && (
        <Tappable accessibilityHint="Opens the tender" onPress={() => onOpenTender(tenderId)}>
          <AppText kind="small" tone="teal" bold>
            {tender.title}
          </AppText>
          <AppText kind="small" tone="secondary">
            {tender.buyerName}
          </AppText>
        </Tappable>
      )}
      {comment ? <AppText>{comment}</AppText> : null}
      {reply !== null && <Callout tone="grey" icon="reply" title="The supplier's reply" text={reply} />}
      {reply === null && onReply && <LinkButton label="Reply" icon="reply" onPress={onReply} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
