import { nameAndCity, type OwnTenderDetail } from '@tender/models';

import { bidTotalText } from '@/components/bids/OfferList';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';

/** Whom a final round asks. */
export function FinalistsPanel({ tender: { finalists, currency } }: { tender: OwnTenderDetail }) {
  return (
    <Panel title="Finalists and their first offers">
      {finalists.map((first) => (
        <LabelValue key={first.bidId} small label={nameAndCity(first)} value={bidTotalText(first, currency)} />
      ))}
    </Panel>
  );
}
