import type { OwnTenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { moneyText } from '@/utils/numberText';

import { ContactDetails } from './ContactDetails';

interface AwardPanelProps {
  tender: OwnTenderDetail;
  award: NonNullable<OwnTenderDetail['award']>;
  onSupplier: () => void;
}

export function AwardPanel({ tender, award, onSupplier }: AwardPanelProps) {
  return (
    <Panel title="Awarded to">
      <LinkButton icon="emoji-events" label={award.supplierName} onPress={onSupplier} />
      <LabelValue label="Price" value={moneyText(award.price, tender.currency)} />
      <ContactDetails tender={tender} />
      <LabelValue label="Delivered" value={award.onTime !== null && (award.onTime ? 'On time' : 'Late')} />
      <LabelValue label="Your private reason" value={award.reason} />
      <LabelValue label="Message to the others" value={award.messageToOthers} />
    </Panel>
  );
}
