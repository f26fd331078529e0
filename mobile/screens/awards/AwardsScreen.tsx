import { savingRules } from '@tender/models';

import { CurrencySection } from '@/components/awards/CurrencySection';
import { PeriodPicker } from '@/components/awards/PeriodPicker';
import { LinkButton } from '@/components/buttons/LinkButton';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Pending, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { useAwardOverview } from '@/hooks/awards/useAwardOverview';

export function AwardsScreen() {
  const { choice, overview, spreadsheet } = useAwardOverview();
  const currencies = overview.data?.currencies;
  return (
    <ScreenShell width="wide">
      <PeriodPicker {...choice} />
      <StaleNote remote={overview} />
      {!currencies && !choice.error && <Pending remote={overview} />}
      {currencies?.length === 0 && (
        <EmptyNotice icon="emoji-events" title="No awards in this period" text="Choose other dates, or All time." />
      )}
      {currencies && currencies.length > 0 && (
        <>
          <LinkButton icon="grid-on" label="Export to Excel" busy={spreadsheet.busy} onPress={spreadsheet.run} />
          {currencies.map((totals) => (
            <CurrencySection key={totals.currency} totals={totals} />
          ))}
          <AppText kind="small" tone="secondary">
            {savingRules.budget} {savingRules.median}
          </AppText>
        </>
      )}
    </ScreenShell>
  );
}
