import { bidMarks, DELETION_GRACE_DAYS, moneyDifference, type ComparedBid, type PublishedTender } from '@tender/models';

import { Callout } from '@/components/ui/Callout';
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

/** What each of a bid's flags means. */
export function FlagNotes({ bid, tender }: { bid: ComparedBid; tender: PublishedTender }) {
  const { until, state } = useValidity(bid, tender);
  const validity = tender.status === 'evaluating' ? validityPills[state] : null;
  const { budget, currency } = tender;
  return (
    <>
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
          text="At least 40% under the median of all bids, or 30% under the next lowest. Check that it covers everything that you asked for."
        />
      )}
      {validity && (
        <Callout
          tone={validity.tone}
          title={validity.label}
          text={`The supplier stands by this price until ${momentText(until)}.`}
        />
      )}
    </>
  );
}
