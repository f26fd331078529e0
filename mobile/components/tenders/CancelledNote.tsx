import type { TenderDetail } from '@tender/models';

import { Callout } from '@/components/ui/Callout';

export function CancelledNote({ tender: { cancelReason, viewer } }: { tender: TenderDetail }) {
  if (cancelReason)
    return <Callout tone="grey" icon="cancel" title="Tender cancelled" text={`Reason: ${cancelReason}`} />;
  return (
    viewer === 'supplier' && (
      <Callout tone="grey" icon="cancel" title="Tender cancelled" text="The buyer will award no bid." />
    )
  );
}
