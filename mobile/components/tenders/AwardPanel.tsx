import { nameAndCity, type OwnTenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { moneyText } from '@/utils/numberText';

import { ContactDetails } from './ContactDetails';

interface AwardPanelProps {
  tender: OwnTenderDetail;
  award: NonNullable<OwnTenderDetail['award']>;
  onSupplier: () => void;
}

export function AwardPanel({ tender, award, onSupplier }: AwardPanelProps) {
  const name = nameAndCity({ orgName: award.supplierName, city: award.supplierCity });
  return (
    <Panel title="Awarded to">
      {award.supplierDeleted ? (
        <AppText bold>{name}</AppText>
      ) : (
        <LinkButton icon="emoji-events" label={name} onPress={onSupplier} />
      )}
      <LabelValue label="Price" value={moneyText(award.price, tender.currency)} />
      <LabelValue label="Validity" value={award.acceptedExpired && 'Expired, and accepted as such'} />
      <ContactDetails tender={tender} />
      <LabelValue label="Delivered" value={award.onTime !== null && (award.onTime ? 'On time' : 'Late')} />
      <LabelValue label="Your private reason" value={award.reason} />
      <LabelValue label="Message to the others" value={award.messageToOthers} />
    </Panel>
  );
}
