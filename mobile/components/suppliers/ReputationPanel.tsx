import { counted, type SupplierProfile } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Bar } from '@/components/ui/Bar';
import { palette, space } from '@/styles/tokens';
import { percentText } from '@/utils/numberText';

import { RatingLabel } from './RatingLabel';
import { timesText } from './wording';

export function ReputationPanel({ profile }: { profile: SupplierProfile }) {
  const { ratingCount, starCounts, onTimeShare, backedOutCount = 0 } = profile;
  const spread = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Panel>
      <RatingLabel rating={profile} large />
      {ratingCount > 0 && (
        <Lines gap="xs">
          {spread.map(({ stars, count }) => (
            <View
              key={stars}
              role="img"
              accessible
              aria-label={`${counted(stars, 'star')}: ${counted(count, 'review')}`}
              style={styles.line}
            >
              <AppText kind="small" style={styles.number}>
                {stars} ★
              </AppText>
              <Bar share={count / ratingCount} color={palette.star} />
              <AppText kind="small" tone="secondary" style={styles.number}>
                {count}
              </AppText>
            </View>
          ))}
        </Lines>
      )}
      <LabelValue label="Reviewed by" value={ratingCount > 0 && counted(profile.reviewerCount, 'buyer')} />
      <LabelValue label="Tenders completed" value={String(profile.completedCount)} />
      <LabelValue label="Delivered on time" value={onTimeShare !== null && percentText(onTimeShare)} />
      <LabelValue label="Backed out of an award" value={backedOutCount > 0 && timesText(backedOutCount)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { minWidth: space.huge },
});
