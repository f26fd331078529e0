import { useMemo, useState } from 'react';

import { Contender } from '@/components/comparison/Contender';
import { Panel } from '@/components/data/Panel';
import { Pending } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import { usePriceGrid } from '@/hooks/comparison/usePriceGrid';
import type { Navigation } from '@/navigation/routes';
import { freedOffers } from '@/utils/freedItems';
import { itemNamesText, type ItemRow } from '@/utils/gridRows';

import { FreedAwardDialog } from './FreedAwardDialog';
import type { Opened } from './OpenedBids';

type FreedItemsProps = Opened & { navigation: Navigation };

function Offers({ tender, bids, rows, navigation }: FreedItemsProps & { rows: ItemRow[] }) {
  const [takerId, setTakerId] = useState<string>();
  const { freed, offers } = useMemo(() => {
    const ids = new Set(tender.freedItemIds);
    const freedRows = rows.filter(({ id }) => ids.has(id));
    return { freed: freedRows, offers: freedOffers(tender, bids, freedRows) };
  }, [tender, bids, rows]);
  const taken = offers.find(({ bid }) => bid.id === takerId);

  return (
    <>
      <AppText kind="small" numberOfLines={3}>
        {itemNamesText(freed)}
      </AppText>
      <AppText kind="small" tone="secondary">
        {offers.length > 0
          ? 'A bid takes those that it priced. The other awards stand.'
          : 'No bid can take them: the others did not price them, are set aside, or have been delivered.'}
      </AppText>
      {offers.map(({ bid, price, rows: priced }) => (
        <Contender
          key={bid.id}
          bid={bid}
          tender={tender}
          offer={{ price, pricedItems: priced.length, itemCount: freed.length }}
          spokenLabel={`Award the freed items to ${bid.supplier.orgName}`}
          onAward={() => setTakerId(bid.id)}
        />
      ))}
      {taken && (
        <FreedAwardDialog tender={tender} offer={taken} navigation={navigation} onClose={() => setTakerId(undefined)} />
      )}
    </>
  );
}

/** The items of a struck award in a split, and the bids that can take them. */
export function FreedItemsPanel(props: FreedItemsProps) {
  const grid = usePriceGrid(props.tender, props.bids);
  return (
    <Panel title="Freed items">
      {grid.data ? <Offers {...props} rows={grid.data.rows} /> : <Pending remote={grid} />}
    </Panel>
  );
}
