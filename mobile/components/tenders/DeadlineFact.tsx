import { DAY, HOUR, type SharedTender } from '@tender/models';

import { CellText } from '@/components/data/CellText';
import { Fact } from '@/components/data/Fact';
import { useClock } from '@/hooks/core/useClock';
import type { Tone } from '@/styles/tokens';
import { clockText, dayText, momentText, timeLeftText } from '@/utils/timeText';

type Timed = Pick<SharedTender, 'status' | 'deadline'>;

function useCountdown(deadline: string): { left: string; tone?: Tone } {
  const left = useClock((now) => timeLeftText(Date.parse(deadline) - now));
  const isSoon = useClock((now) => Date.parse(deadline) - now < DAY);
  return { left, tone: isSoon ? 'amber' : undefined };
}

function Countdown({ deadline }: { deadline: string }) {
  const { left, tone } = useCountdown(deadline);
  return <Fact icon="schedule" tone={tone} text={`${left} · ${momentText(deadline)}`} />;
}

function CountdownCell({ deadline }: { deadline: string }) {
  const { left, tone } = useCountdown(deadline);
  return <CellText tone={tone} text={left} note={momentText(deadline)} />;
}

const wasOpened = (status: Timed['status']): boolean => status !== 'draft' && status !== 'cancelled';

/** The deadline in the reader's zone, counting down while bids are taken. */
export function DeadlineFact({ tender: { status, deadline } }: { tender: Timed }) {
  if (deadline === null) return <Fact icon="schedule" text="No deadline yet" />;
  if (status === 'published') return <Countdown deadline={deadline} />;
  return <Fact icon="schedule" text={`${wasOpened(status) ? 'Ended' : 'Deadline'} ${momentText(deadline)}`} />;
}

/** For the foot of a form whose deadline has scrolled away. It shows in the last hour only. */
export function LastHour({ tender: { status, deadline } }: { tender: Timed }) {
  const isNear = useClock((now) => deadline !== null && Date.parse(deadline) - now < HOUR);
  return status === 'published' && deadline !== null && isNear ? <Countdown deadline={deadline} /> : null;
}

/** The deadline in a table. */
export function DeadlineCell({ tender: { status, deadline } }: { tender: Timed }) {
  if (deadline === null) return <CellText text="None yet" />;
  if (status === 'published') return <CountdownCell deadline={deadline} />;
  return <CellText text={dayText(deadline)} note={`${wasOpened(status) ? 'Ended at ' : ''}${clockText(deadline)}`} />;
}
