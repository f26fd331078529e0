import { isolated, type Award, type OwnTenderDetail } from '@tender/models';
import { View } from 'react-native';

import { BidLines } from '@/components/bids/BidLines';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { AwardPanel, awaitsReview, isSoleAward } from '@/components/tenders/AwardPanel';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { useBid } from '@/hooks/bids/useBids';
import { useItems } from '@/hooks/items/useItems';
import { useTender } from '@/hooks/tenders/useTender';
import type { Navigation } from '@/navigation/routes';
import { OrderButtons } from '@/screens/bids/OrderButtons';

/** Few, so that every award's next step is near the top of the page. */
const FIRST_LINES = 3;

interface AwardSectionProps {
  tender: OwnTenderDetail;
  award: Award;
  navigation: Navigation;
  onComplete: () => void;
  onReview: () => void;
  onFallThrough: () => void;
}

function Order({ tender, award }: Pick<AwardSectionProps, 'tender' | 'award'>) {
  const bid = useBid(award.bidId);
  const round = useTender(bid.data?.tenderId);
  const [list, roundList] = [useItems(tender), useItems(round.data)];
  const [items, won] = [roundList.data?.items, new Set(award.itemIds)];
  // Both rounds have one list in one order, but a round that an earlier release stored has ids of its own for it.
  const wonIds = new Set(list.data?.items.map(({ id }, place) => won.has(id) && items?.[place]?.id));
  const prices = bid.data?.prices?.filter(({ itemId }) => wonIds.has(itemId));
  return (
    <>
      {list.data && items && prices ? (
        <BidLines items={items} prices={prices} atFirst={FIRST_LINES} />
      ) : (
        <FailureNote failure={bid.failure ?? round.failure ?? list.failure ?? roundList.failure} onRetry={bid.reload} />
      )}
      <OrderButtons award={award} />
    </>
  );
}

/** One award with its review. The steps of a tender's only award stand in its top card instead. */
export function AwardSection({ tender, award, navigation, onComplete, onReview, onFallThrough }: AwardSectionProps) {
  const { supplierId, supplierName, deliveredAt, review } = award;
  const isSplit = !isSoleAward(tender);
  const held = tender.awards.filter((each) =>
    supplierId ? each.supplierId === supplierId : each.bidId === award.bidId,
  );
  const name = held.length > 1 ? `${supplierName}, ${award.number}` : supplierName;
  const profile =
    supplierId && !award.supplierDeleted ? () => navigation.navigate('Supplier', { id: supplierId }) : undefined;
  return (
    <>
      <AwardPanel tender={tender} award={award} onSupplier={profile}>
        {tender.itemCount > 0 && <Order tender={tender} award={award} />}
        {isSplit && (!deliveredAt || awaitsReview(award)) && (
          <ButtonRow>
            {!deliveredAt && (
              <PushButton icon="done-all" label="Complete" spokenLabel={`Complete ${name}`} onPress={onComplete} />
            )}
            {awaitsReview(award) && (
              <PushButton icon="star" label="Review" spokenLabel={`Review ${name}`} onPress={onReview} />
            )}
          </ButtonRow>
        )}
        {!deliveredAt && (
          <View>
            <AppText kind="small" tone="secondary">
              If this supplier will not deliver:
            </AppText>
            <LinkButton
              icon="link-off"
              label="The award fell through"
              spokenLabel={isSplit ? `The award fell through: ${name}` : undefined}
              onPress={onFallThrough}
            />
          </View>
        )}
      </AwardPanel>
      {review && award === held.at(-1) && (
        <ReviewCard title={isSplit ? `Your review of ${isolated(supplierName)}` : 'Your review'} review={review} />
      )}
    </>
  );
}
