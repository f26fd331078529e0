import { counted, type PublishedTenderDetail } from '@tender/models';

import { Callout } from '@/components/ui/Callout';
import { useClock } from '@/hooks/core/useClock';
import { timeLeftText } from '@/utils/timeText';

/** All that a buyer may know of the bids before they are opened. */
export function SealedPanel({ tender: { bidCount, status, deadline, replaced } }: { tender: PublishedTenderDetail }) {
  const left = useClock((now) => timeLeftText(Date.parse(deadline) - now));
  const never = replaced
    ? 'The tender was replaced before its deadline, so they are never opened.'
    : 'The tender was cancelled before its deadline, so they are never opened.';
  const text =
    status === 'cancelled'
      ? never
      : `${left}. Names, prices and files stay hidden until the deadline, when they open by themselves.`;
  return <Callout icon="lock" title={counted(bidCount, 'sealed bid')} text={text} />;
}
