import { isolated, MAX_COMMENT, type Award, type OwnTenderDetail } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { RestoredNote } from '@/components/form/RestoredNote';
import { TextField } from '@/components/form/TextField';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { StarsField } from '@/components/reviews/StarsField';
import { awaitsReview } from '@/components/tenders/AwardPanel';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useReviewForm } from '@/hooks/reviews/useReviews';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';

function ReviewForm({ tender, award, onLeave }: { tender: OwnTenderDetail; award: Award; onLeave: () => void }) {
  const entry = useReviewForm(tender.id, award.bidId, onLeave);
  const { control } = entry.form;
  const footer = (
    <FormFooter task={entry}>
      <PushButton kind="secondary" label="Later" onPress={onLeave} />
      <PushButton label="Post review" busy={entry.busy} onPress={entry.run} />
    </FormFooter>
  );
  return (
    <ScreenShell footer={footer}>
      <RestoredNote onDiscard={entry.discard} />
      <Panel title={`How did ${isolated(award.supplierName)} do?`}>
        <AppText kind="small" tone="secondary">
          {tender.title}
        </AppText>
        <StarsField control={control} name="stars" />
        <TextField control={control} name="comment" label="Comment" multiline countTo={MAX_COMMENT} />
      </Panel>
      <Callout
        icon="public"
        text="Your review is public and final. Only the supplier sees that it is yours, and for which tender."
      />
    </ScreenShell>
  );
}

export function ReviewScreen({ navigation, route }: StackProps<'Review'>) {
  const { id, bidId } = route.params;
  const leave = (): void => navigation.popTo('Tender', { id });
  const page = (tender: OwnTenderDetail) => {
    const meant = tender.awards.filter((award) => (bidId ?? award.bidId) === award.bidId);
    const award = meant.find(awaitsReview);
    if (award) return <ReviewForm key={award.bidId} tender={tender} award={award} onLeave={leave} />;
    if (meant.length > 0 && meant.every(({ enteredByBuyer }) => enteredByBuyer))
      return (
        <ScreenShell>
          <EmptyNotice
            icon="star"
            title="A quote takes no review"
            action={{ label: 'Back to the tender', onPress: leave }}
          />
        </ScreenShell>
      );
    const subject = tender.awards.length > 1 ? 'order' : 'tender';
    return (
      <ScreenShell>
        <EmptyNotice
          icon="star"
          title={
            meant.some(({ review }) => review)
              ? `You have already reviewed this ${subject}`
              : `Complete the ${subject} first`
          }
          text={`A completed ${subject} takes one review.`}
          action={{ label: 'Back to the tender', onPress: leave }}
        />
      </ScreenShell>
    );
  };
  return <Loaded remote={useTender<OwnTenderDetail>(id)}>{page}</Loaded>;
}
