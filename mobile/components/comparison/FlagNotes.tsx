import {
  bidMarks,
  DELETION_GRACE_DAYS,
  FAILS_MUST_HAVE,
  moneyDifference,
  quoted,
  SET_ASIDE,
  unmetMustHaves,
  type ComparedBid,
  type PublishedTender,
} from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Lines } from '@/components/layout/Lines';
import { backedOutText } from '@/components/suppliers/wording';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { FoldedText } from '@/components/ui/FoldedText';
import { moneyText } from '@/utils/numberText';
import { momentText } from '@/utils/timeText';

import { useValidity, validityPills } from './marks';

export function OverBudgetNote({ price, budget, currency }: { price: number; budget: number; currency: string }) {
  return (
    <Callout
      tone="amber"
      title={bidMarks.overBudget}
      text={`${moneyText(moneyDifference(price, budget), currency)} above your budget of ${moneyText(budget, currency)}.`}
    />
  );
}

export function SupplierNote({ bid: { note, enteredByBuyer } }: { bid: ComparedBid }) {
  if (!note) return null;
  return (
    <Lines gap="xs">
      <AppText kind="small" bold>
        {enteredByBuyer ? 'The quote’s note' : 'The supplier’s note'}
      </AppText>
      <FoldedText text={note} />
    </Lines>
  );
}

interface FlagNotesProps {
  bid: ComparedBid;
  tender: PublishedTender;
  /** Leads to the thread with the supplier of an expired bid. */
  onConfirm: () => void;
}

/** What each of a bid's flags means. */
export function FlagNotes({ bid, tender, onConfirm }: FlagNotesProps) {
  const state = useValidity(bid);
  const validity = validityPills[state];
  const { budget, currency } = tender;
  return (
    <>
      {bid.setAside !== null && (
        <Callout
          tone="grey"
          icon="block"
          title={bid.fellThrough ? 'Its award fell through' : SET_ASIDE}
          text={bid.setAside}
        />
      )}
      {bid.supplier.backedOutCount > 0 && (
        <Callout
          tone="amber"
          title={backedOutText(bid.supplier.backedOutCount)}
          text="After winning a tender, as its buyer recorded. This is not in its stars."
        />
      )}
      {!bid.meetsRequirements && (
        <Callout
          tone="amber"
          title={FAILS_MUST_HAVE}
          text={`The supplier said no to ${unmetMustHaves(bid, tender).map(quoted).join(', ')}.`}
        />
      )}
      {bid.supplier.leaving && (
        <Callout
          tone="amber"
          title="This supplier is leaving"
          text={`It has asked for its account to be deleted. Within ${DELETION_GRACE_DAYS} days its name, contact and files may be gone from here.`}
        />
      )}
      {bid.overBudget && budget !== null && <OverBudgetNote price={bid.price} budget={budget} currency={currency} />}
      {bid.unusuallyLow && (
        <Callout
          tone="amber"
          title={bidMarks.unusuallyLow}
          text="At least 40% under the median of the bids, or 30% under the next lowest. Check that it covers everything that you asked for."
        />
      )}
      {validity && (
        <Callout
          tone={validity.tone}
          title={validity.label}
          text={`The supplier stands by this price until ${momentText(bid.validUntil)}.`}
        >
          {state === 'expired' && !bid.enteredByBuyer && (
            <LinkButton icon="forum" tone={validity.tone} label="Confirm with the supplier" onPress={onConfirm} />
          )}
        </Callout>
      )}
    </>
  );
}
