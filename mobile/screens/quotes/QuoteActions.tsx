import { isolated, type Quote } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Callout } from '@/components/ui/Callout';
import { useQuoteRemoval } from '@/hooks/quotes/useQuotes';
import type { Navigation } from '@/navigation/routes';
import { MissingFilesNote } from '@/screens/attachments/MissingFilesNote';
import type { Tone } from '@/styles/tokens';

interface QuoteProps {
  quote: Quote;
  navigation: Navigation;
  onRemoved?: () => void;
}

function RemoveLink({ quote, tone, onRemoved }: Omit<QuoteProps, 'navigation'> & { tone: Tone }) {
  const [asking, setAsking] = useState(false);
  const removal = useQuoteRemoval(quote, () => {
    setAsking(false);
    onRemoved?.();
  });
  return (
    <>
      <LinkButton
        tone={tone}
        icon="delete-outline"
        label="Remove"
        spokenLabel={`Remove the quote from ${quote.supplierName}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          icon="delete-outline"
          title={`Remove the quote from ${isolated(quote.supplierName)}?`}
          text="Its prices and files are deleted. Nobody is told."
          confirmLabel="Remove quote"
          closeLabel="Keep it"
          task={removal}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const formOf =
  ({ quote, navigation }: QuoteProps) =>
  () =>
    navigation.navigate('QuoteForm', { id: quote.tenderId, quoteId: quote.id });

export const needsDecision = ({ isFixed, alsoBidId, needsConfirming }: Quote): boolean =>
  !isFixed && (Boolean(alsoBidId) || needsConfirming);

/** What the buyer has to decide about a quote that `needsDecision`. */
export function QuotePrompt(props: QuoteProps) {
  const { supplierName, alsoBidId } = props.quote;
  const name = isolated(supplierName);
  if (alsoBidId)
    return (
      <Callout
        tone="amber"
        title={`${name} also sent a bid`}
        text="Remove the quote that you entered, unless it is another offer."
      >
        <RemoveLink {...props} tone="amber" />
      </Callout>
    );
  return (
    <Callout
      tone="amber"
      title={`Confirm the quote from ${name}`}
      text="The terms changed after you entered it. It is not compared until you confirm it."
    >
      <LinkRow>
        <LinkButton
          tone="amber"
          icon="edit"
          label="Check and confirm"
          spokenLabel={`Check and confirm the quote from ${supplierName}`}
          onPress={formOf(props)}
        />
        <RemoveLink {...props} tone="amber" />
      </LinkRow>
    </Callout>
  );
}

/** All that can be done with a quote. */
export function QuoteActions(props: QuoteProps) {
  const { quote } = props;
  if (quote.isFixed) return null;
  const isAsked = needsDecision(quote);
  return (
    <>
      <MissingFilesNote of="quote" formId={quote.id} attached={quote.attachments} onAdd={formOf(props)} />
      {isAsked && <QuotePrompt {...props} />}
      {(!quote.needsConfirming || quote.alsoBidId) && (
        <LinkRow>
          <LinkButton
            icon="edit"
            label="Change"
            spokenLabel={`Change the quote from ${quote.supplierName}`}
            onPress={formOf(props)}
          />
          {!isAsked && <RemoveLink {...props} tone="red" />}
        </LinkRow>
      )}
    </>
  );
}
