import { isolated, type Award, type OwnTenderDetail } from '@tender/models';
import { View } from 'react-native';

import { BidLines } from '@/components/bids/BidLines';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { AwardPanel, awaitsReview } from '@/components/tenders/AwardPanel';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { useBid } from '@/hooks/bids/useBids';
import { useItems } from '@/hooks/items/useItems';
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
  const [list, bid] = [useItems(tender), useBid(award.bidId)];
  const won = new Set(award.itemIds);
  const prices = bid.data?.prices?.filter(({ itemId }) => won.has(itemId));
  return (
    <>
      {list.data && prices ? (
        <BidLines items={list.data.items} prices={prices} atFirst={FIRST_LINES} />
      ) : (
        <FailureNote failure={bid.failure ?? list.failure} onRetry={bid.reload} />
      )}
      <OrderButtons tender={tender} bidId={award.bidId} />
    </>
  );
}

/** One award with its review. The steps of a tender's only award stand in its top card instead. */
export function AwardSection({ tender, award, navigation, onComplete, onReview, onFallThrough }: AwardSectionProps) {
  const { supplierId, supplierName, deliveredAt, review } = award;
  const isSplit = tender.awards.length > 1;
  return (
    <>
      <AwardPanel tender={tender} award={award} onSupplier={() => navigation.navigate('Supplier', { id: supplierId })}>
        {tender.itemCount > 0 && <Order tender={tender} award={award} />}
        {isSplit && !review && (
          <ButtonRow>
            {!deliveredAt && (
              <PushButton
                icon="done-all"
                label="Complete"
                spokenLabel={`Complete ${supplierName}`}
                onPress={onComplete}
              />
            )}
            {awaitsReview(award) && (
              <PushButton icon="star" label="Review" spokenLabel={`Review ${supplierName}`} onPress={onReview} />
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
              spokenLabel={isSplit ? `The award fell through: ${supplierName}` : undefined}
              onPress={onFallThrough}
            />
          </View>
        )}
      </AwardPanel>
      {review && (
        <ReviewCard title={isSplit ? `Your review of ${isolated(supplierName)}` : 'Your review'} review={review} />
      )}
    </>
  );
}
