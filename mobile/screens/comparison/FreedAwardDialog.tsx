import { counted, moneySum, nameAndCity, type PublishedTenderDetail } from '@tender/models';

import { FlagNotes, OverBudgetNote, SupplierNote } from '@/components/comparison/FlagNotes';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAward } from '@/hooks/comparison/useAward';
import type { Navigation } from '@/navigation/routes';
import type { FreedOffer } from '@/utils/freedItems';
import { itemNamesText, itemNumbersText } from '@/utils/gridRows';
import { moneyText } from '@/utils/numberText';

import { AwardFields } from './AwardFields';

interface FreedAwardDialogProps {
  tender: PublishedTenderDetail;
  offer: FreedOffer;
  navigation: Navigation;
  onClose: () => void;
}

export function FreedAwardDialog({ tender, offer: { bid, rows, price }, navigation, onClose }: FreedAwardDialogProps) {
  const { id, awards, budget, currency } = tender;
  const items = rows.map(({ itemId }) => ({ itemId, bidId: bid.id }));
  const entry = useAward(id, { items }, onClose, 'Awarded. The supplier has been told.');
  const total = moneySum([price, ...awards.map((award) => award.price)]);
  const farOff = rows.filter(({ prices }) => prices.some((line) => line.farOff && line.bidId === bid.id));

  return (
    <ConfirmDialog
      icon="emoji-events"
      title={`Award ${counted(rows.length, 'item')} to ${nameAndCity(bid.supplier)}?`}
      confirmLabel="Award"
      task={entry}
      onClose={onClose}
    >
      <AppText centred>
        <AppText bold>{moneyText(price, currency)}</AppText>
        {bid.status === 'awarded' && ' on top of its order'}, delivered in {counted(bid.deliveryDays, 'day')}. Your
        awards then come to {moneyText(total, currency)}.
      </AppText>
      <AppText kind="small" tone="secondary">
        {itemNamesText(rows)}
      </AppText>
      {farOff.length > 0 && (
        <Callout tone="amber" title="At a price far from the others" text={itemNumbersText(farOff)} />
      )}
      {budget !== null && total > budget && <OverBudgetNote price={total} budget={budget} currency={currency} />}
      <SupplierNote bid={bid} />
      <FlagNotes
        canBeAwarded
        bid={{ ...bid, overBudget: false }}
        tender={tender}
        onConfirm={() => navigation.navigate('Thread', { id, bidId: bid.id })}
      />
      <AwardFields control={entry.form.control} tender={tender} winners={[bid]} hasLosers={false} />
    </ConfirmDialog>
  );
}
