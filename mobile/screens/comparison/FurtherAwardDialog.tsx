import {
  counted,
  holdsAward,
  moneySum,
  bidderName,
  type ComparedBid,
  type LinesOffer,
  type PublishedTenderDetail,
} from '@tender/models';

import { FlagNotes, OverBudgetNote, SupplierNote } from '@/components/comparison/FlagNotes';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAward } from '@/hooks/comparison/useAward';
import type { Navigation } from '@/navigation/routes';
import { itemNamesText, itemNumbersText, type ItemRow } from '@/utils/gridRows';
import { moneyText } from '@/utils/numberText';

import { AwardFields } from './AwardFields';

interface FurtherAwardDialogProps {
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
  offer: LinesOffer<ItemRow>;
  navigation: Navigation;
  onClose: () => void;
}

export function FurtherAwardDialog({ tender, bids, offer, navigation, onClose }: FurtherAwardDialogProps) {
  const { bid, lines: rows, price } = offer;
  const { id, awards, budget, currency } = tender;
  const items = rows.map(({ itemId }) => ({ itemId, bidId: bid.id }));
  const entry = useAward(id, { items }, onClose, 'Awarded. The supplier has been told.');
  const total = moneySum([price, ...awards.map((award) => award.price)]);
  const farOff = rows.filter(({ prices }) => prices.some((line) => line.farOff && line.bidId === bid.id));

  return (
    <ConfirmDialog
      icon="emoji-events"
      title={`Award ${counted(rows.length, 'item')} to ${bidderName(bid)}?`}
      confirmLabel="Award"
      task={entry}
      onClose={onClose}
    >
      <AppText centred>
        <AppText bold>{moneyText(price, currency)}</AppText>, delivered in {counted(bid.deliveryDays, 'day')}. Your
        awards then come to {moneyText(total, currency)}.
      </AppText>
      <AppText kind="small" tone="secondary">
        {itemNamesText(rows)}
      </AppText>
      {holdsAward(bid) && <Callout text="This is a further order, with its own number and delivery date." />}
      {farOff.length > 0 && (
        <Callout tone="amber" title="At a price far from the others" text={itemNumbersText(farOff)} />
      )}
      {budget !== null && total > budget && <OverBudgetNote price={total} budget={budget} currency={currency} />}
      <SupplierNote bid={bid} />
      <FlagNotes
        bid={{ ...bid, overBudget: false }}
        tender={tender}
        onConfirm={() => navigation.navigate('Thread', { id, bidId: bid.id })}
      />
      <AwardFields control={entry.form.control} tender={tender} bids={bids} winners={[bid]} />
    </ConfirmDialog>
  );
}
