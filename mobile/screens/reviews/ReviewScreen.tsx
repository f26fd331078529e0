import { isolated, MAX_COMMENT, type OwnTenderDetail } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { RestoredNote } from '@/components/form/RestoredNote';
import { TextField } from '@/components/form/TextField';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { StarsField } from '@/components/reviews/StarsField';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useReviewForm } from '@/hooks/reviews/useReviews';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';

function ReviewForm({ tender, onLeave }: { tender: OwnTenderDetail; onLeave: () => void }) {
  const entry = useReviewForm(tender.id, onLeave);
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
      <Panel title={`How did ${isolated(tender.award?.supplierName ?? '')} do?`}>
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
  const { id } = route.params;
  const leave = (): void => navigation.popTo('Tender', { id });
  return (
    <Loaded remote={useTender<OwnTenderDetail>(id)}>
      {(tender) =>
        tender.need === 'review' ? (
          <ReviewForm tender={tender} onLeave={leave} />
        ) : (
          <ScreenShell>
            <EmptyNotice
              icon="star"
              title={tender.review ? 'You have already reviewed this tender' : 'Complete the tender first'}
              text="A completed tender takes one review."
              action={{ label: 'Back to the tender', onPress: leave }}
            />
          </ScreenShell>
        )
      }
    </Loaded>
  );
}
