import { counted, bidderName } from '@tender/models';

import { FlagNotes, OverBudgetNote, SupplierNote } from '@/components/comparison/FlagNotes';
import { LabelValue } from '@/components/data/LabelValue';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAward } from '@/hooks/comparison/useAward';
import type { Split } from '@/hooks/comparison/useSplit';
import type { Navigation } from '@/navigation/routes';
import { itemNumbersText, type ItemRow } from '@/utils/gridRows';
import { moneyText } from '@/utils/numberText';

import { AwardFields } from './AwardFields';
import type { Opened } from './OpenedBids';

type SplitAwardDialogProps = Opened & { rows: ItemRow[]; split: Split; navigation: Navigation; onClose: () => void };

export function SplitAwardDialog({ tender, bids, rows, split, navigation, onClose }: SplitAwardDialogProps) {
  const { budget, currency } = tender;
  const entry = useAward(tender.id, { items: split.choices }, onClose);
  const rowsOf = (bidId?: string): ItemRow[] => rows.filter(({ id }) => split.winners?.[id] === bidId);
  const winners = split.shares.flatMap(({ bidId, price }) =>
    bids.filter(({ id }) => id === bidId).map((bid) => ({ bid, price, lines: rowsOf(bidId) })),
  );
  const unbought = rowsOf(undefined);
  const farOff = rows.filter(({ id, prices }) =>
    prices.some((price) => price.farOff && price.bidId === split.winners?.[id]),
  );

  return (
    <ConfirmDialog
      icon="emoji-events"
      title={`Award to ${counted(winners.length, 'supplier')}?`}
      confirmLabel="Award"
      task={entry}
      onClose={onClose}
    >
      <AppText centred>
        <AppText bold>{moneyText(split.total, currency)}</AppText> in all. This cannot be undone.
      </AppText>
      {winners.map(({ bid, price, lines }) => (
        <Lines key={bid.id} gap="xs">
          <AppText bold>{bidderName(bid)}</AppText>
          <LabelValue
            small
            label={`${counted(lines.length, 'item')}, in ${counted(bid.deliveryDays, 'day')}`}
            value={moneyText(price, currency)}
          />
          <AppText kind="small" tone="secondary">
            {itemNumbersText(lines)}
          </AppText>
          {/* The budget is held against the whole award below, not against a bid of which only a part is bought. */}
          <FlagNotes
            bid={{ ...bid, overBudget: false }}
            tender={tender}
            onConfirm={() => navigation.navigate('Thread', { id: tender.id, bidId: bid.id })}
          />
          <SupplierNote bid={bid} />
        </Lines>
      ))}
      {unbought.length > 0 && (
        <Callout
          tone="amber"
          title={`${counted(unbought.length, 'item')} left unbought`}
          text={itemNumbersText(unbought)}
        />
      )}
      {farOff.length > 0 && (
        <Callout tone="amber" title="At a price far from the others" text={itemNumbersText(farOff)} />
      )}
      {budget !== null && split.total > budget && (
        <OverBudgetNote price={split.total} budget={budget} currency={currency} />
      )}
      <AwardFields control={entry.form.control} tender={tender} winners={winners.map(({ bid }) => bid)} bids={bids} />
    </ConfirmDialog>
  );
}
