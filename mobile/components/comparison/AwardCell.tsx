import { canWinWhole, type ComparedBid } from '@tender/models';

import { outcomePill } from '@/components/bids/bidPills';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Pill } from '@/components/ui/Pill';

/** The Award button while the choice is open, and the result afterwards. */
export function AwardCell({ bid, onAward }: { bid: ComparedBid; onAward: (bid: ComparedBid) => void }) {
  if (!canWinWhole(bid)) return bid.outcome !== 'submitted' && <Pill {...outcomePill(bid.outcome)} />;
  return (
    <LinkButton
      label="Award"
      spokenLabel={`Award to ${bid.supplier.orgName}`}
      icon="emoji-events"
      onPress={() => onAward(bid)}
    />
  );
}
