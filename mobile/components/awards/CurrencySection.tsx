import { counted, nameAndCity, placeOf, type CurrencyTotals } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/data/Panel';
import { Lines } from '@/components/layout/Lines';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { shared } from '@/styles/shared';
import { space, type Tone } from '@/styles/tokens';
import { sumText } from '@/utils/numberText';

import { TotalsPanel } from './TotalsPanel';

interface Figure {
  label: string;
  value: string;
  note: string;
  tone: Tone;
}

function savingFigure(totals: CurrencyTotals, measure: 'budget' | 'median', label: string): Figure {
  const saving = totals[measure];
  const note = `Covers ${saving?.tenderCount ?? 0} of ${counted(totals.tenderCount, 'tender')}`;
  if (!saving) return { label, value: 'Nothing to compare', note, tone: 'grey' };
  return saving.saved.startsWith('-')
    ? { label, value: `${sumText(saving.saved.slice(1), totals.currency)} over`, note, tone: 'amber' }
    : { label, value: `${sumText(saving.saved, totals.currency)} saved`, note, tone: 'green' };
}

export function CurrencySection({ totals }: { totals: CurrencyTotals }) {
  const atDesk = useAtDesk();
  const [group, part] = [[styles.group, atDesk && styles.sideBySide], atDesk && shared.fill];
  const { currency, total, tenderCount, suppliers, categories } = totals;
  const figures: Figure[] = [
    { label: 'Awarded', value: sumText(total, currency), note: counted(tenderCount, 'tender'), tone: 'teal' },
    savingFigure(totals, 'budget', 'Against the budget'),
    savingFigure(totals, 'median', 'Against the median bid'),
  ];
  return (
    <Lines gap="lg">
      <Panel title={`In ${currency}`}>
        <View style={group}>
          {figures.map(({ label, value, note, tone }) => (
            <View key={label} role="group" accessible style={part}>
              <AppText kind="small">{label}</AppText>
              <AppText kind="large" tone={tone} selectable>
                {value}
              </AppText>
              <AppText kind="small" tone="secondary">
                {note}
              </AppText>
            </View>
          ))}
        </View>
      </Panel>
      <View style={group}>
        <View style={part}>
          <TotalsPanel
            title="By supplier"
            whole={totals}
            rows={suppliers.map(({ id, orgName, city, ...tally }) => ({
              ...tally,
              id: id ?? orgName,
              name: nameAndCity({ orgName, city: placeOf({ enteredByBuyer: id === null }, city) }),
            }))}
          />
        </View>
        <View style={part}>
          <TotalsPanel
            title="By category"
            whole={totals}
            rows={categories.map((each) => ({ ...each, id: each.category, name: each.category }))}
          />
        </View>
      </View>
    </Lines>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
});
