import type { AwardOverview } from '@tender/models';
import { useState } from 'react';

import { useWorkbook } from '@/hooks/core/useExports';
import { useRemote } from '@/hooks/core/useRemote';
import { serverNow } from '@/services/core/serverClock';
import { awardCalls } from '@/services/entities/awards';
import { isBackwards, periodOf, periodPresets, type Days, type PeriodChoice, type PeriodPreset } from '@/utils/periods';
import type { Remote, Task } from '@/utils/viewState';

const daysOf = (preset: PeriodPreset): Days & { preset?: PeriodPreset } => ({
  preset,
  ...periodPresets[preset](serverNow()),
});

function usePeriodChoice(): PeriodChoice {
  const [chosen, setChosen] = useState(() => daysOf('Last 12 months'));
  return {
    ...chosen,
    error: isBackwards(chosen) ? 'The period ends before it starts.' : undefined,
    choose: (preset) => setChosen(daysOf(preset)),
    setDays: (days) => setChosen(({ first, last }) => ({ first, last, ...days })),
  };
}

export function useAwardOverview(): { choice: PeriodChoice; overview: Remote<AwardOverview>; spreadsheet: Task } {
  const choice = usePeriodChoice();
  const period = periodOf(choice);
  return {
    choice,
    overview: useRemote(choice.error ? null : awardCalls.overview(period)),
    spreadsheet: useWorkbook('Awards', (timeZone) => awardCalls.workbook({ ...period, timeZone })),
  };
}
