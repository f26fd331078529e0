import { counted, type Sum } from '@tender/models';
import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Bar } from '@/components/ui/Bar';
import { sumText } from '@/utils/numberText';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

interface TotalsPanelProps {
  title: string;
  rows: { id: string; name: string; tenderCount: number; total: Sum }[];
  /** What each bar is a share of. */
  whole: { total: Sum; currency: string };
}

export function TotalsPanel({ title, rows, whole }: TotalsPanelProps) {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Panel title={title}>
      {rows.slice(0, shown).map(({ id, name, tenderCount, total }) => (
        <View key={id} role="group" accessible>
          <Lines gap="xs">
            <AppText>{name}</AppText>
            <Across spread wrap>
              <AppText kind="small" tone="secondary">
                {counted(tenderCount, 'tender')}
              </AppText>
              <AppText bold selectable>
                {sumText(total, whole.currency)}
              </AppText>
            </Across>
            <Bar share={Number(total) / Number(whole.total) || 0} />
          </Lines>
        </View>
      ))}
      {rows.length > shown && <LinkButton label="Show more" onPress={() => setShown(shown + MORE_ROWS)} />}
    </Panel>
  );
}
