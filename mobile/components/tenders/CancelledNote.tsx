import { DECIDED_ELSEWHERE, type TenderDetail } from '@tender/models';

import { Callout } from '@/components/ui/Callout';

/** A round that lost to the other one has a note of its own. */
export function CancelledNote({ tender: { cancelReason, viewer } }: { tender: TenderDetail }) {
  if (cancelReason === DECIDED_ELSEWHERE) return null;
  if (cancelReason)
    return <Callout tone="grey" icon="cancel" title="Tender cancelled" text={`Reason: ${cancelReason}`} />;
  return (
    viewer === 'supplier' && (
      <Callout tone="grey" icon="cancel" title="Tender cancelled" text="The buyer will award no bid." />
    )
  );
}
