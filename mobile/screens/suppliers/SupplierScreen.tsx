import { counted } from '@tender/models';

import { CardFeed } from '@/components/data/CardFeed';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { FilterChips } from '@/components/form/FilterChips';
import { IntroducedList } from '@/components/layout/Columns';
import { Lines } from '@/components/layout/Lines';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { DealingsPanel } from '@/components/suppliers/DealingsPanel';
import { ReputationPanel } from '@/components/suppliers/ReputationPanel';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { ChipRow } from '@/components/ui/ChipRow';
import { LinkedText } from '@/components/ui/LinkedText';
import { useUser } from '@/hooks/account/useUser';
import { useReviews } from '@/hooks/reviews/useReviews';
import { useSupplierProfile } from '@/hooks/suppliers/useSuppliers';
import type { StackProps } from '@/navigation/routes';
import { ReceivedReview } from '@/screens/reviews/ReceivedReview';
import { monthText } from '@/utils/timeText';

const starChoices = [5, 4, 3, 2, 1].map((value) => ({ value, label: counted(value, 'star') }));

export function SupplierScreen({ navigation, route }: StackProps<'Supplier'>) {
  const { id } = route.params;
  const { feed, stars, setStars } = useReviews(id);
  const isOwn = useUser()?.id === id;
  const openTender = (tenderId: string): void => navigation.navigate('Tender', { id: tenderId });
  const Card = isOwn ? ReceivedReview : ReviewCard;

  return (
    <Loaded remote={useSupplierProfile(id)}>
      {(profile) => (
        <ScreenShell fixed>
          <IntroducedList
            introduction={
              <>
                {isOwn && (
                  <Callout
                    icon="visibility"
                    text="This is how buyers see you. You can reply once to each review, in public."
                  />
                )}
                <Panel title={profile.orgName}>
                  {profile.description ? <LinkedText text={profile.description} /> : null}
                  <Fact icon="category" text={profile.categories.join(', ')} />
                  <Fact icon="place" text={profile.city} />
                  <Fact icon="event" text={`Member since ${monthText(profile.createdAt)}`} />
                </Panel>
                <ReputationPanel profile={profile} />
                {profile.dealings && <DealingsPanel dealings={profile.dealings} onOpen={openTender} />}
              </>
            }
          >
            {(header) => (
              <CardFeed
                source={feed}
                header={
                  <Lines gap="md">
                    {header}
                    <AppText kind="heading">What buyers say</AppText>
                    {profile.ratingCount > 0 && (
                      <ChipRow scrolls>
                        <FilterChips choices={starChoices} chosen={stars} onChange={setStars} />
                      </ChipRow>
                    )}
                  </Lines>
                }
                empty={
                  <AppText tone="secondary" centred>
                    {stars
                      ? `No review gives ${counted(stars, 'star')}.`
                      : 'Reviews appear here once a buyer completes a tender.'}
                  </AppText>
                }
                renderItem={(review) => <Card review={review} onOpenTender={openTender} />}
              />
            )}
          </IntroducedList>
        </ScreenShell>
      )}
    </Loaded>
  );
}
