import { counted, coverageText, type PublishedTender } from '@tender/models';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { shared } from '@/styles/shared';
import { moneyText } from '@/utils/numberText';
import type { FormLine } from '@/utils/typedLines';

interface RunningTotalProps {
  tender: PublishedTender;
  lines: FormLine[];
  total: number;
  refusal: string | undefined;
  onJump: () => void;
}

export function RunningTotal({ tender: { budget, currency }, lines, total, refusal, onJump }: RunningTotalProps) {
  const priced = lines.filter(({ offered }) => offered).length;
  const wrong = lines.filter(({ problem }) => problem).length;
  const isOverBudget = budget !== null && total > budget;
  return (
    <View>
      <Across spread>
        <View aria-live="polite" style={shared.fill}>
          <AppText kind="large" tone={isOverBudget ? 'amber' : 'teal'}>
            Total {moneyText(total, currency)}
          </AppText>
          <AppText kind="small" tone="secondary">
            {coverageText(priced, lines.length)} priced{isOverBudget && ', above the budget'}
          </AppText>
        </View>
        {wrong > 0 && (
          <LinkButton icon="error-outline" tone="red" label={`Correct ${counted(wrong, 'line')}`} onPress={onJump} />
        )}
        {wrong === 0 && priced < lines.length && (
          <LinkButton icon="arrow-downward" label="Next missing" onPress={onJump} />
        )}
      </Across>
      {wrong === 0 && refusal ? (
        <AppText role="alert" kind="small" tone="red">
          {refusal}
        </AppText>
      ) : null}
    </View>
  );
}
