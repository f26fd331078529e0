import { counted, isPartBid, moneyDifference, nameAndCity, sortBids, type ComparedBid } from '@tender/models';

import { FlagNotes } from '@/components/comparison/FlagNotes';
import { useValidity } from '@/components/comparison/marks';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { CheckField } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAward } from '@/hooks/comparison/useAward';
import type { Navigation } from '@/navigation/routes';
import { amountText, moneyText } from '@/utils/numberText';

import type { Opened } from './OpenedBids';

/** "+1,840.00, 18 days sooner". */
function differenceText(bid: ComparedBid, lowest: ComparedBid): string {
  const sooner = lowest.deliveryDays - bid.deliveryDays;
  const delivery =
    sooner === 0 ? 'same delivery time' : `${counted(Math.abs(sooner), 'day')} ${sooner > 0 ? 'sooner' : 'later'}`;
  return `+${amountText(moneyDifference(bid.price, lowest.price))}, ${delivery}`;
}

export function AwardDialog({
  tender,
  bids,
  bid,
  navigation,
  onClose,
}: Opened & { bid: ComparedBid; navigation: Navigation; onClose: () => void }) {
  const entry = useAward(tender.id, bid.id, () => {
    onClose();
    navigation.popTo('Compare', { id: tender.id }, { merge: true });
  });
  const { control } = entry.form;
  const { state } = useValidity(bid, tender);
  const [lowest = bid] = sortBids(bids, { sort: 'price', dayValue: 0 });

  return (
    <ConfirmDialog
      icon="emoji-events"
      title={`Award to ${nameAndCity(bid.supplier)}?`}
      confirmLabel="Award"
      task={entry}
      onClose={onClose}
    >
      <AppText centred>
        <AppText bold>{moneyText(bid.price, tender.currency)}</AppText>, delivered in {counted(bid.deliveryDays, 'day')}
        . This cannot be undone.
      </AppText>
      {!bid.isLowest && !isPartBid(bid) && (
        <Callout
          icon="compare-arrows"
          title={differenceText(bid, lowest)}
          text={`Against the lowest bid, from ${nameAndCity(lowest.supplier)}.`}
        />
      )}
      <FlagNotes bid={bid} tender={tender} />
      {state === 'expired' && (
        <CheckField
          control={control}
          name="acceptExpired"
          label="The supplier has confirmed that this bid still stands"
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        multiline
        hint="Optional and private. It goes into your record."
      />
      {bids.length > 1 && (
        <>
          <TextField
            control={control}
            name="messageToOthers"
            label="Message to the others"
            multiline
            hint="Optional."
          />
          <CheckField control={control} name="shareRank" label="Tell each its own price rank, never a price" />
        </>
      )}
    </ConfirmDialog>
  );
}
