import { counted, unboughtCount, type OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Callout } from '@/components/ui/Callout';
import { useCompletionWithout } from '@/hooks/tenders/useTenderSteps';

function DoWithoutDialog({ id, onClose }: { id: string; onClose: () => void }) {
  return (
    <ConfirmDialog
      icon="done-all"
      title="Complete without the freed items?"
      text="They stay unbought, and can no longer be awarded on this tender."
      confirmLabel="Complete"
      task={useCompletionWithout(id, onClose)}
      onClose={onClose}
    />
  );
}

/** The ways on for items that no standing award holds. */
export function OpenItemsNote({ tender, onAward }: { tender: OwnTenderDetail; onAward: () => void }) {
  const [asking, setAsking] = useState(false);
  const { length } = tender.freedItemIds;
  if (length === 0)
    return unboughtCount(tender) > 0 && <LinkButton icon="add" label="Award the unbought items" onPress={onAward} />;
  return (
    <Callout
      tone="amber"
      title={`${counted(length, 'item')} without a supplier`}
      text="An award fell through. The tender is completed once its items are bought elsewhere, or you do without them."
    >
      <LinkButton icon="emoji-events" tone="amber" label="Award the freed items" onPress={onAward} />
      {tender.awards.every(({ deliveredAt }) => deliveredAt) && (
        <LinkButton icon="done-all" tone="amber" label="Complete without them" onPress={() => setAsking(true)} />
      )}
      {asking && <DoWithoutDialog id={tender.id} onClose={() => setAsking(false)} />}
    </Callout>
  );
}
