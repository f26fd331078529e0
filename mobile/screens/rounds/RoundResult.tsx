import { isolated, roundSaving, roundStage } from '@tender/models';

import { Callout, type CalloutProps } from '@/components/ui/Callout';
import type { Opened } from '@/screens/comparison/OpenedBids';
import { moneyText } from '@/utils/numberText';

function savingNote(saving: number | null, currency: string): CalloutProps {
  if (saving === null) return { title: 'The final offers are opened' };
  if (saving === 0) return { title: 'The final round left the lowest price as it was' };
  const money = moneyText(Math.abs(saving), currency);
  return saving > 0
    ? { tone: 'green', icon: 'savings', title: `The final round took ${money} off the lowest price` }
    : { tone: 'amber', title: `The final round added ${money} to the lowest price` };
}

/** What an opened final round came to, while the buyer chooses. */
export function RoundResult({ tender, bids }: Opened) {
  if (tender.status !== 'evaluating' || roundStage(tender) !== 'opened') return null;
  const silent = tender.finalists.filter(({ bidId }) => bids.some(({ id }) => id === bidId));
  if (silent.length === tender.finalists.length)
    return <Callout icon="replay" title="No final offers arrived" text="The first offers stand." />;
  const names = silent.map(({ orgName }) => isolated(orgName)).join(', ');
  return (
    <Callout
      icon="replay"
      {...savingNote(roundSaving(bids), tender.currency)}
      text={names && `A first offer stands where no final one came: ${names}.`}
    />
  );
}
