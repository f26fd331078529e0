import { resultOf, type ComparedBid, type PublishedTender } from '@tender/models';

import { bidPills, fellThroughPill } from '@/components/bids/bidPills';
import { LinkButton } from '@/components/buttons/LinkButton';
import { decidedPill } from '@/components/tenders/wording';
import { Pill } from '@/components/ui/Pill';
import { canWin } from '@/utils/bidRemarks';

export const canBeAwarded = (bid: ComparedBid, tender: PublishedTender): boolean =>
  tender.status === 'evaluating' && canWin(bid);

/** The Award button while the choice is open, and the result afterwards. */
export function AwardCell({
  bid,
  tender,
  onAward,
}: {
  bid: ComparedBid;
  tender: PublishedTender & { decidedElsewhere?: boolean };
  onAward: (bid: ComparedBid) => void;
}) {
  if (canBeAwarded(bid, tender))
    return (
      <LinkButton
        label="Award"
        spokenLabel={`Award to ${bid.supplier.orgName}`}
        icon="emoji-events"
        onPress={() => onAward(bid)}
      />
    );
  if (bid.fellThrough) return <Pill {...fellThroughPill} />;
  const result = resultOf(bid.status, tender.status);
  if (result === 'cancelled' && tender.decidedElsewhere) return <Pill {...decidedPill} />;
  return result === 'submitted' ? null : <Pill {...bidPills[result]} />;
}
