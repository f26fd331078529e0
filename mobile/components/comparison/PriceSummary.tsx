import { summarisePrices, type ComparedBid } from '@tender/models';

import { SummaryStrip } from '@/components/data/SummaryStrip';
import { amountText, medianText } from '@/utils/numberText';

export function PriceSummary({ bids, budget }: { bids: ComparedBid[]; budget: number | null }) {
  const summary = summarisePrices(bids, budget);
  if (!summary) return null;
  const { lowest, median, saving } = summary;
  return (
    <SummaryStrip
      figures={[
        { label: bids.length === 1 ? 'Bid' : 'Bids', value: String(bids.length) },
        { label: 'Lowest', value: amountText(lowest) },
        { label: 'Median', value: medianText(median) },
        ...(saving === null
          ? []
          : [{ label: saving < 0 ? 'Over budget' : 'Under budget', value: amountText(Math.abs(saving)) }]),
      ]}
    />
  );
}
