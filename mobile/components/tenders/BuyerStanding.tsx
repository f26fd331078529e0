import { counted, hasPublishedTerms, offerCount, type OwnTenderDetail } from '@tender/models';

import { Callout } from '@/components/ui/Callout';

import { SealedPanel } from './SealedPanel';
import { quotesText } from './wording';

/** Where the tender stands, and what the buyer does next. */
export function BuyerStanding({ tender }: { tender: OwnTenderDetail }) {
  const { status, bidCount, quoteCount, need, openedAt, struckAwards } = tender;
  if (status === 'draft')
    return (
      <Callout
        tone="grey"
        icon="edit"
        title="Only you can see this draft"
        text={
          tender.followUpKind === 'final_round'
            ? 'Next: set its deadline and publish it.'
            : 'Next: finish the terms and publish it.'
        }
      />
    );
  if (hasPublishedTerms(tender) && (status === 'published' || (bidCount > 0 && openedAt === null)))
    return <SealedPanel tender={tender} />;
  // These have notes of their own.
  if (tender.leadId !== tender.id || tender.freedItemIds.length > 0) return null;
  if (status === 'evaluating' && struckAwards.length > 0)
    return (
      <Callout
        tone="amber"
        icon="link-off"
        title="The award fell through"
        text={
          offerCount(tender) > struckAwards.length
            ? 'Next: award another bid, or cancel the tender.'
            : 'Next: duplicate the tender to try again, or cancel it.'
        }
      />
    );
  if (need === 'award')
    return (
      <Callout
        tone="amber"
        icon="lock-open"
        title={
          quoteCount > 0
            ? `${counted(bidCount, 'bid')} opened, ${quotesText(quoteCount)}`
            : `${counted(bidCount, 'bid')} opened`
        }
        text={
          tender.partialBids
            ? 'Next: compare them, and award one or split the list.'
            : 'Next: compare them and award one.'
        }
      />
    );
  if (need === 'complete')
    return (
      <Callout
        icon="local-shipping"
        title="Waiting for delivery"
        text={
          tender.awards.length > 1
            ? 'Next: complete each order below once it has arrived.'
            : 'Next: complete the tender once it has arrived.'
        }
      />
    );
  if (need === 'review')
    return (
      <Callout tone="amber" icon="star" title="Your review is waiting" text="Next: tell other buyers how it went." />
    );
  if (status === 'evaluating')
    return (
      <Callout tone="amber" title="No bids arrived" text="Next: duplicate the tender to try again, or cancel it." />
    );
  return null;
}
