import { counted, type OwnTenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';

export function FreedItemsNote({ tender, onAward }: { tender: OwnTenderDetail; onAward: () => void }) {
  const { length } = tender.freedItemIds;
  if (length === 0) return null;
  return (
    <Callout
      tone="amber"
      title={`${counted(length, 'item')} without a supplier`}
      text="An award fell through. Its items can go to another bid until you complete the last order."
    >
      <LinkButton icon="emoji-events" tone="amber" label="Award the freed items" onPress={onAward} />
    </Callout>
  );
}
