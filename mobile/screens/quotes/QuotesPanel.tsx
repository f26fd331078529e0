import { counted, type OwnTenderDetail, type Quote } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { bidTotalText } from '@/components/bids/OfferList';
import { Panel } from '@/components/data/Panel';
import { Pending } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import type { Navigation } from '@/navigation/routes';
import { palette, size, space } from '@/styles/tokens';
import type { Remote } from '@/utils/viewState';

import { QuoteActions } from './QuoteActions';

function offerText({ price, ...quote }: Quote, currency: string | null): string {
  if (price === null) return 'It needs a new price.';
  return `${bidTotalText({ ...quote, price }, currency)}, in ${counted(quote.deliveryDays, 'day')}`;
}

interface QuotesPanelProps {
  tender: OwnTenderDetail;
  quotes: Remote<Quote[]>;
  navigation: Navigation;
}

/** For a tender that has quotes. */
export function QuotesPanel({ tender, quotes, navigation }: QuotesPanelProps) {
  return (
    <Panel title="Quotes entered by you">
      <AppText kind="small" tone="secondary">
        No supplier sees them.{tender.status === 'published' && ' They are compared with the bids once those open.'}
      </AppText>
      {!quotes.data && <Pending remote={quotes} />}
      {quotes.data?.map((quote) => (
        <View key={quote.id} role="group" aria-label={`Quote from ${quote.supplierName}`} style={styles.row}>
          <AppText bold>{quote.supplierName}</AppText>
          <AppText kind="small">{offerText(quote, tender.currency)}</AppText>
          <QuoteActions quote={quote} navigation={navigation} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: size.line, borderColor: palette.divider },
});
