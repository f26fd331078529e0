import {
  contestIdOf,
  hasPublishedTerms,
  isolated,
  takesQuotes,
  type OwnTenderDetail,
  type PublishedTenderDetail,
} from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Callout } from '@/components/ui/Callout';
import { useItems } from '@/hooks/items/useItems';
import { useQuoteSender } from '@/hooks/quotes/useQuoteSender';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { OfferForm } from '@/screens/bids/OfferForm';
import { itemNumbersText } from '@/utils/gridRows';

type ScreenProps = StackProps<'QuoteForm'>;

function Unavailable({ title, navigation }: { title: string } & Pick<ScreenProps, 'navigation'>) {
  return (
    <ScreenShell>
      <EmptyNotice icon="search-off" title={title} action={{ label: 'Go back', onPress: navigation.goBack }} />
    </ScreenShell>
  );
}

function FreedItems({ tender }: { tender: PublishedTenderDetail }) {
  const freed = new Set(tender.freedItemIds);
  const rows = useItems(tender).data?.items.flatMap(({ id }, index) => (freed.has(id) ? [{ number: index + 1 }] : []));
  return rows && <Callout title="Still without a supplier" text={itemNumbersText(rows)} />;
}

function QuoteForm({ tender, navigation, route: { params } }: ScreenProps & { tender: PublishedTenderDetail }) {
  const lead = (
    <>
      {params.contactId && params.name ? <Fact icon="storefront" text={`Quote from ${isolated(params.name)}`} /> : null}
      {tender.freedItemIds.length > 0 && <FreedItems tender={tender} />}
    </>
  );
  return (
    <Loaded remote={useQuoteSender(tender, params)}>
      {({ sender, quote }) => {
        if (!sender) return <Unavailable title="This quote was removed" navigation={navigation} />;
        const isClosed = quote ? quote.isFixed : !takesQuotes(tender);
        const why = quote
          ? 'This quote can no longer change, as the tender is awarded or has ended.'
          : 'No quote can be entered, as the tender is awarded or has ended.';
        const ended = isClosed ? () => <Callout tone="grey" icon="lock" text={why} /> : undefined;
        return <OfferForm sender={sender} lead={lead} ended={ended} onSent={navigation.goBack} />;
      }}
    </Loaded>
  );
}

/** The bid form, for an offer that reached the buyer outside the app. Any id of the purchase leads to its contest. */
export function QuoteFormScreen(props: ScreenProps) {
  const named = useTender<OwnTenderDetail>(props.route.params.id);
  const contestId = named.data && contestIdOf(named.data);
  const isElsewhere = contestId !== named.data?.id;
  const contest = useTender<OwnTenderDetail>(isElsewhere ? contestId : undefined);
  return (
    <Loaded remote={isElsewhere ? contest : named}>
      {(tender) =>
        hasPublishedTerms(tender) && tender.status !== 'draft' ? (
          <QuoteForm {...props} tender={tender} />
        ) : (
          <Unavailable title="Publish the tender before you enter a quote" navigation={props.navigation} />
        )
      }
    </Loaded>
  );
}
