import { takesQuotes, type Invitee, type OwnTenderDetail, type Quote } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { ShortFeed } from '@/components/data/ShortFeed';
import { Dialog } from '@/components/dialogs/Dialog';
import { AppText } from '@/components/ui/AppText';
import { useInvitees } from '@/hooks/invitations/useInvitees';
import { useQuotes } from '@/hooks/quotes/useQuotes';
import type { Navigation } from '@/navigation/routes';

interface EnteringProps {
  tender: OwnTenderDetail;
  navigation: Navigation;
}

/** A quote knows its contact. Of an invitee who is not in the address book, it keeps only the name. */
const isFrom = ({ contactId, name }: Invitee, quote: Quote): boolean =>
  contactId ? quote.contactId === contactId : quote.supplierName === name;

/** Whether an invitee has no offer that is known of, or only a quote that can no longer change. */
export const awaitsQuote = (invitee: Invitee, quotes: Quote[]): boolean =>
  !invitee.hasBid && !quotes.some((quote) => isFrom(invitee, quote) && !quote.isFixed);

function openQuoteForm({ tender: { id }, navigation }: EnteringProps, invitee?: Invitee): void {
  navigation.navigate('QuoteForm', { id, contactId: invitee?.contactId ?? undefined, name: invitee?.name });
}

/** The link on an invitee's row. */
export function EnterTheirQuote({ invitee, ...props }: EnteringProps & { invitee: Invitee }) {
  return (
    <LinkButton
      icon="request-quote"
      label="Enter their quote"
      spokenLabel={`Enter their quote: ${invitee.name}`}
      onPress={() => openQuoteForm(props, invitee)}
    />
  );
}

/** The link under the invitees, for someone who is not among them. */
export function EnterOtherQuote(props: EnteringProps) {
  return <LinkButton icon="add" label="Enter a quote from someone else" onPress={() => openQuoteForm(props)} />;
}

function WhoseQuote(props: EnteringProps) {
  const [asking, setAsking] = useState(false);
  const invitees = useInvitees(props.tender.id);
  const quotes = useQuotes(props.tender).data ?? [];
  const items = invitees.items.filter((invitee) => awaitsQuote(invitee, quotes));
  const isNobodyLeft = invitees.data !== undefined && items.length === 0 && !invitees.hasMore;

  function choose(invitee?: Invitee): void {
    setAsking(false);
    openQuoteForm(props, invitee);
  }

  return (
    <>
      <LinkButton
        icon="request-quote"
        label="Enter a quote"
        onPress={() => (isNobodyLeft ? choose() : setAsking(true))}
      />
      {asking && (
        <Dialog
          icon="request-quote"
          title="Whose quote is it?"
          closeLabel="Back"
          onClose={() => setAsking(false)}
          buttons={<PushButton label="Someone else’s" onPress={() => choose()} />}
        >
          <AppText centred>For an offer that reached you by mail, by phone or on paper.</AppText>
          <ShortFeed
            source={{ ...invitees, items }}
            renderItem={(invitee) => (
              <LinkButton icon="storefront" label={invitee.name} onPress={() => choose(invitee)} />
            )}
          />
        </Dialog>
      )}
    </>
  );
}

/** The way to the form from where no invitee is in view. It first offers those who have made no offer. */
export function EnterQuote(props: EnteringProps) {
  return takesQuotes(props.tender) && <WhoseQuote {...props} />;
}
