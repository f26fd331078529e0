import { counted, DECIDED_ELSEWHERE, nameAndCity, type BrowsedTender, type Need, type OwnTender } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { Across, Lines } from '@/components/layout/Lines';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';
import { isFinalRound } from '@/utils/rounds';

import { DeadlineFact } from './DeadlineFact';
import { decidedPill, FINAL_ROUND, quantityText, tenderPills, titleOf, visibilityWords, winnerText } from './wording';

const needWords: Record<Need, string> = {
  award: 'Compare the bids and award',
  complete: 'Complete it once delivered',
  review: 'Review the supplier',
};

const pillOf = ({ status, decidedElsewhere }: OwnTender | BrowsedTender): PillProps =>
  decidedElsewhere ? decidedPill : tenderPills[status];

export function OwnTenderCard({ tender, onPress }: { tender: OwnTender; onPress: () => void }) {
  const isSealed = tender.bidCount > 0 && tender.openedAt === null;
  return (
    <ItemCard title={titleOf(tender)} aside={<Pill {...pillOf(tender)} />} onPress={onPress}>
      <Fact
        icon={tender.visibility === 'open' ? 'public' : 'group'}
        text={`${tender.reference} · ${isFinalRound(tender) ? FINAL_ROUND : visibilityWords[tender.visibility]}`}
      />
      <DeadlineFact tender={tender} />
      {tender.status !== 'draft' && (
        <Fact icon={isSealed ? 'lock' : 'inbox'} text={counted(tender.bidCount, isSealed ? 'sealed bid' : 'bid')} />
      )}
      {tender.winner && (
        <Fact
          icon="emoji-events"
          text={`${winnerText(tender.winner)} · ${moneyText(tender.winner.total, tender.currency)}`}
        />
      )}
      {tender.inFinalRound && tender.status === 'evaluating' && <Fact icon="replay" text="In its final round" />}
      {tender.decidedElsewhere && <Fact icon="flag" text={DECIDED_ELSEWHERE} />}
      {tender.need && <Fact icon="arrow-forward" tone="teal" text={needWords[tender.need]} />}
    </ItemCard>
  );
}

export function BrowsedTenderCard({ tender, onPress }: { tender: BrowsedTender; onPress: () => void }) {
  const { myBidStatus, myInvitationStatus, buyer } = tender;
  const pills = (
    <Lines gap="xs">
      {tender.status !== 'published' && <Pill {...pillOf(tender)} />}
      {myBidStatus && <Pill label="Bid sent" tone="green" />}
      {myInvitationStatus &&
        (myInvitationStatus === 'declined' ? (
          <Pill label="Declined" tone="grey" />
        ) : (
          <Pill label="Invited" tone="blue" />
        ))}
    </Lines>
  );
  return (
    <ItemCard title={tender.title} aside={pills} onPress={onPress}>
      <Fact icon="business" text={nameAndCity(buyer)} />
      {tender.isFinalRound && <Fact icon="replay" tone="teal" text={FINAL_ROUND} />}
      <Across wrap gap="md">
        <Fact icon="category" text={tender.category} />
        <Fact icon="inventory-2" text={quantityText(tender) ?? ''} />
      </Across>
      <DeadlineFact tender={tender} />
    </ItemCard>
  );
}
