import type { OfferedTender } from '@tender/models';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { carriedBid } from '@/hooks/bids/bidFormValues';

interface CarriedBidNoteProps {
  tender: OfferedTender;
  /** Says which prices are still to be given, if any are. */
  missing: string | false;
  children?: ReactNode;
}

export function CarriedBidNote({ tender, missing, children }: CarriedBidNoteProps) {
  if (!carriedBid(tender)) return null;
  return (
    <Callout
      tone={missing ? 'amber' : 'teal'}
      icon="restore"
      title={`Filled in from your ${tender.followUpKind === 'final_round' ? 'first offer' : 'earlier bid'}`}
      text={missing || 'Check it, then send it.'}
    >
      {children}
    </Callout>
  );
}
