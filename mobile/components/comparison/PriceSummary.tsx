import { summarisePrices, type ComparedBid } from '@tender/models';

import { SummaryStrip } from '@/components/data/SummaryStrip';
import { amountText } from '@/utils/numberText';

export function PriceSummary({ bids, budget }: { bids: ComparedBid[]; budget: number | null }) {
  const summary = summarisePrices(bids, budget);
  if (!summary) return null;
  const { lowest, median, saving } = summary;
  const remaining = bids.filter(({ counts }) => counts).length;
  const count = remaining < bids.length ? `${remaining} of ${bids.length}` : String(remaining);
  const [one, several] = bids.some(({ enteredByBuyer }) => enteredByBuyer) ? ['Offer', 'Offers'] : ['Bid', 'Bids'];
  return (
    <SummaryStrip
      figures={[
        { label: bids.length === 1 ? one : several, value: count },
        { label: 'Lowest', value: amountText(lowest) },
        { label: 'Median', value: amountText(median) },
        ...(saving === null
          ? []
          : [{ label: saving < 0 ? 'Over budget' : 'Under budget', value: amountText(Math.abs(saving)) }]),
      ]}
    />
  );
}
