import { counted, ratingText, type Rating } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palette, space } from '@/styles/tokens';

/** A supplier's rating, wherever it is shown. */
export function RatingLabel({ rating, large }: { rating: Rating; large?: boolean }) {
  const isRated = rating.ratingCount > 0;
  const count = counted(rating.ratingCount, 'review');
  return (
    <View
      role="img"
      accessible
      aria-label={isRated ? `${ratingText(rating)} of 5 stars, ${count}` : ratingText(rating)}
      style={styles.rating}
    >
      <Icon
        name={isRated ? 'star' : 'star-outline'}
        size={large ? 'lg' : 'sm'}
        color={isRated ? palette.star : palette.secondaryText}
      />
      <AppText kind={large && isRated ? 'figure' : 'small'} bold={isRated} tone={isRated ? undefined : 'grey'}>
        {ratingText(rating)}
      </AppText>
      {isRated && (
        <AppText kind="small" tone="grey">
          {large ? ` from ${count}` : `(${rating.ratingCount})`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
