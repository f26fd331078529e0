import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { Sender } from '@/hooks/bids/sender';

interface CarriedBidNoteProps {
  sender: Sender;
  /** Says which prices are still to be given, if any are. */
  missing: string | false;
  children?: ReactNode;
}

export function CarriedBidNote({ sender: { carried }, missing, children }: CarriedBidNoteProps) {
  if (!carried) return null;
  return (
    <Callout tone={missing ? 'amber' : 'teal'} icon="restore" title={carried.title} text={missing || carried.text}>
      {children}
    </Callout>
  );
}
