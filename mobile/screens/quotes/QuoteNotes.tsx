import { ENTERED_BY_YOU, type OwnTenderDetail } from '@tender/models';

import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { useQuotes } from '@/hooks/quotes/useQuotes';
import type { Navigation } from '@/navigation/routes';
import { momentText } from '@/utils/timeText';

import { needsDecision, QuoteActions, QuotePrompt } from './QuoteActions';

interface NotesProps {
  tender: OwnTenderDetail;
  navigation: Navigation;
}

/** Over the comparison: the quotes that it leaves out, or that count a supplier twice. */
export function QuotePrompts({ tender, navigation }: NotesProps) {
  const asking = useQuotes(tender).data?.filter(needsDecision);
  return asking?.map((quote) => <QuotePrompt key={quote.id} quote={quote} navigation={navigation} />);
}

/** On a quote's page, where a bid has its receipt. */
export function QuoteOrigin({ tender, quoteId, navigation }: NotesProps & { quoteId: string }) {
  const quote = useQuotes(tender).data?.find(({ id }) => id === quoteId);
  const toComparison = (): void => navigation.popTo('Compare', { id: tender.id }, { merge: true });
  return (
    <Panel title={ENTERED_BY_YOU}>
      <AppText kind="small" tone="secondary">
        This offer reached you outside the app. It was not sealed, and no supplier sees it.
      </AppText>
      {quote && (
        <>
          <LabelValue small label="Entered" value={momentText(quote.enteredAt)} />
          <LabelValue
            small
            label="Last changed"
            value={quote.updatedAt !== quote.enteredAt && momentText(quote.updatedAt)}
          />
          <LabelValue small label="The bids opened" value={tender.openedAt && momentText(tender.openedAt)} />
          <QuoteActions quote={quote} navigation={navigation} onRemoved={toComparison} />
        </>
      )}
    </Panel>
  );
}
