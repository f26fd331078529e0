import { isolated, type Award, type OwnTenderDetail } from '@tender/models';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { AwardPanel, awaitsReview } from '@/components/tenders/AwardPanel';
import type { Navigation } from '@/navigation/routes';

interface AwardSectionProps {
  tender: OwnTenderDetail;
  award: Award;
  navigation: Navigation;
  onComplete: () => void;
  onReview: () => void;
}

/** One award with its review. The steps of a tender's only award stand in its top card instead. */
export function AwardSection({ tender, award, navigation, onComplete, onReview }: AwardSectionProps) {
  const { supplierId, supplierName, deliveredAt, review } = award;
  const isSplit = tender.awards.length > 1;
  return (
    <>
      <AwardPanel tender={tender} award={award} onSupplier={() => navigation.navigate('Supplier', { id: supplierId })}>
        {isSplit && !review && (
          <ButtonRow>
            {!deliveredAt && (
              <PushButton icon="done-all" label="Complete" spokenLabel={`Complete ${supplierName}`} onPress={onComplete} />
            )}
            {awaitsReview(award) && (
              <PushButton icon="star" label="Review" spokenLabel={`Review ${supplierName}`} onPress={onReview} />
            )}
          </ButtonRow>
        )}
      </AwardPanel>
      {review && <ReviewCard title={isSplit ? `Your review of ${isolated(supplierName)}` : 'Your review'} review={review} />}
    </>
  );
}
