import { DAY, type SharedTender } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { useClock } from '@/hooks/core/useClock';
import { momentText, timeLeftText } from '@/utils/timeText';

function Countdown({ deadline }: { deadline: string }) {
  const left = useClock((now) => timeLeftText(Date.parse(deadline) - now));
  const isSoon = useClock((now) => Date.parse(deadline) - now < DAY);
  return <Fact icon="schedule" tone={isSoon ? 'amber' : undefined} text={`${left} · ${momentText(deadline)}`} />;
}

/** The deadline in the reader's zone, counting down while bids are taken. */
export function DeadlineFact({ tender: { status, deadline } }: { tender: Pick<SharedTender, 'status' | 'deadline'> }) {
  if (deadline === null) return <Fact icon="schedule" text="No deadline yet" />;
  if (status === 'published') return <Countdown deadline={deadline} />;
  return (
    <Fact
      icon="schedule"
      text={`${status === 'draft' || status === 'cancelled' ? 'Deadline' : 'Ended'} ${momentText(deadline)}`}
    />
  );
}
