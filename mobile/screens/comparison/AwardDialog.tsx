import {
  counted,
  isComparable,
  isPartBid,
  moneyDifference,
  offerAmong,
  bidderName,
  partCoverage,
  sortBids,
  valueCost,
  type ComparedBid,
} from '@tender/models';

import { BothOffers } from '@/components/comparison/BothOffers';
import { FlagNotes, SupplierNote } from '@/components/comparison/FlagNotes';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAward } from '@/hooks/comparison/useAward';
import type { Navigation } from '@/navigation/routes';
import { amountText, moneyText, signedAmountText } from '@/utils/numberText';

import { AwardFields } from './AwardFields';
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
  bid: chosen,
  navigation,
  onClose,
}: Opened & { bid: ComparedBid; navigation: Navigation; onClose: () => void }) {
  // Its marks change if another device sets a bid aside meanwhile.
  const { offer: bid = chosen, standing = chosen } = offerAmong(bids, chosen.id) ?? {};
  const entry = useAward(tender.id, { bidId: bid.id }, () => {
    onClose();
    navigation.popTo('Compare', { id: tender.id }, { merge: true });
  });
  const [lowest = bid] = sortBids(bids, { sort: 'price', dayValue: 0 });

  return (
    <ConfirmDialog
      icon="emoji-events"
      title={`Award to ${bidderName(bid)}?`}
      confirmLabel="Award"
      task={entry}
      onClose={onClose}
    >
      <AppText centred>
        <AppText bold>{moneyText(bid.price, tender.currency)}</AppText>, delivered in {counted(bid.deliveryDays, 'day')}
        . This cannot be undone.
      </AppText>
      {standing !== bid && (
        <Callout tone="amber" icon="replay" title="You are choosing its first offer, not its final one">
          <BothOffers first={bid} last={standing} currency={tender.currency} />
        </Callout>
      )}
      {isPartBid(bid) && (
        <Callout
          tone="amber"
          title={`Covers ${partCoverage(bid)} items`}
          text="The rest stay unbought. To buy them from others, split the award under Prices by item."
        />
      )}
      {!bid.isLowest && isComparable(bid) && (
        <Callout
          icon="compare-arrows"
          title={differenceText(bid, lowest)}
          text={`Against the lowest ${bids.every(({ counts }) => counts) ? 'bid' : 'remaining bid'}, from ${bidderName(lowest)}.`}
        >
          {bid.adjustments.length + lowest.adjustments.length > 0 && (
            <AppText kind="small" tone="teal" bold>
              With your adjustments: {signedAmountText(moneyDifference(valueCost(bid, 0), valueCost(lowest, 0)))}
            </AppText>
          )}
        </Callout>
      )}
      <SupplierNote bid={bid} />
      <FlagNotes
        bid={bid}
        tender={tender}
        onConfirm={() => navigation.navigate('Thread', { id: tender.id, bidId: bid.id })}
      />
      <AwardFields control={entry.form.control} tender={tender} bids={bids} winners={[bid]} />
    </ConfirmDialog>
  );
}
