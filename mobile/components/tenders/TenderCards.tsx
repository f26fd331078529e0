import { nameAndCity, type BrowsedTender, type OwnTender } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { Across, Lines } from '@/components/layout/Lines';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';

import { DeadlineFact } from './DeadlineFact';
import {
  browsedPills,
  FINAL_ROUND,
  needWords,
  offersText,
  quantityText,
  referenceText,
  tenderPillOf,
  titleOf,
  winnerText,
} from './wording';

export function OwnTenderCard({ tender, onPress }: { tender: OwnTender; onPress: () => void }) {
  const isSealed = tender.bidCount > 0 && tender.openedAt === null;
  return (
    <ItemCard title={titleOf(tender)} aside={<Pill {...tenderPillOf(tender)} />} onPress={onPress}>
      <Fact icon={tender.visibility === 'open' ? 'public' : 'group'} text={referenceText(tender)} />
      <DeadlineFact tender={tender} />
      {tender.status !== 'draft' && <Fact icon={isSealed ? 'lock' : 'inbox'} text={offersText(tender)} />}
      {tender.winner && (
        <Fact
          icon="emoji-events"
          text={`${winnerText(tender.winner)} · ${moneyText(tender.winner.total, tender.currency)}`}
        />
      )}
      {tender.need && <Fact icon="arrow-forward" tone="teal" text={needWords[tender.need]} />}
    </ItemCard>
  );
}

export function BrowsedTenderCard({ tender, onPress }: { tender: BrowsedTender; onPress: () => void }) {
  const pills = (
    <Lines gap="xs">
      {browsedPills(tender).map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Lines>
  );
  return (
    <ItemCard title={tender.title} aside={pills} onPress={onPress}>
      <Fact icon="business" text={nameAndCity(tender.buyer)} />
      {tender.isFinalRound && <Fact icon="replay" tone="teal" text={FINAL_ROUND} />}
      <Across wrap gap="md">
        <Fact icon="category" text={tender.category} />
        <Fact icon="inventory-2" text={quantityText(tender) ?? ''} />
      </Across>
      <DeadlineFact tender={tender} />
    </ItemCard>
  );
}
