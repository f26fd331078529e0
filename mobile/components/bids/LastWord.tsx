import { isolated, type OfferedTender } from '@tender/models';

import { Callout } from '@/components/ui/Callout';

import { bidTotalText } from './OfferList';

/** What counts, now that the bids are opened and nothing more can arrive. `isHeld` says that the form shows just that. */
export function LastWord({ tender: { myBid, currency }, isHeld }: { tender: OfferedTender; isHeld: boolean }) {
  if (!myBid) return <Callout tone="red" title="Bidding has ended" text="You have no bid on this tender." />;
  const files = myBid.attachments.map(({ fileName }) => isolated(fileName)).join(', ') || 'no files';
  const counts = `Your bid of ${bidTotalText(myBid, currency)} counts, with ${files}.`;
  return (
    <Callout
      live
      tone={isHeld ? 'green' : 'amber'}
      title="Bidding has ended"
      text={
        isHeld ? counts : `The deadline has passed, and the changes in this form were not received in time. ${counts}`
      }
    />
  );
}
