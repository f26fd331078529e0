import { coverageText, winnerName, type Award, type OwnTenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';

import { ContactDetails } from './ContactDetails';

interface AwardPanelProps {
  tender: OwnTenderDetail;
  award: Award;
  /** Absent where the winner has no profile. */
  onSupplier?: () => void;
  children?: ReactNode;
}

/** A quote earns no review. */
export const lacksReview = ({ enteredByBuyer, review }: Award): boolean => !enteredByBuyer && !review;
export const awaitsReview = (award: Award): boolean => Boolean(award.deliveredAt) && lacksReview(award);

/** One award is all that there is to the tender's result. */
export const isSoleAward = ({ awards, freedItemIds }: OwnTenderDetail): boolean =>
  awards.length === 1 && freedItemIds.length === 0;

export const deliveryPill = ({ deliveredAt }: Pick<Award, 'deliveredAt'>): PillProps =>
  deliveredAt ? { label: 'Delivered', tone: 'green' } : { label: 'Not delivered yet', tone: 'blue' };

export function AwardPanel({ tender, award, onSupplier, children }: AwardPanelProps) {
  const name = winnerName(award);
  return (
    <Panel title="Awarded to" aside={!isSoleAward(tender) && <Pill {...deliveryPill(award)} />}>
      {onSupplier ? (
        <LinkButton icon="emoji-events" label={name} onPress={onSupplier} />
      ) : (
        <AppText bold>{name}</AppText>
      )}
      <LabelValue label="Order" value={tender.itemCount > 0 && award.number} />
      <LabelValue label="Price" value={moneyText(award.price, tender.currency)} />
      <LabelValue label="Items" value={tender.itemCount > 0 && coverageText(award.itemIds.length, tender.itemCount)} />
      <LabelValue label="Validity" value={award.acceptedExpired && 'Expired, and accepted as such'} />
      <ContactDetails award={award} />
      <LabelValue label="Delivered" value={award.onTime !== null && (award.onTime ? 'On time' : 'Late')} />
      <LabelValue label="Your private reason" value={award.reason} />
      <LabelValue label="Message to the others" value={award.messageToOthers} />
      {children}
    </Panel>
  );
}
