import { offersFor, openLines } from '@tender/models';
import { useMemo, useState } from 'react';

import { Contender } from '@/components/comparison/Contender';
import { Panel } from '@/components/data/Panel';
import { Pending } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import { usePriceGrid } from '@/hooks/comparison/usePriceGrid';
import type { Navigation } from '@/navigation/routes';
import { EnterQuote } from '@/screens/quotes/EnterQuote';
import { itemNamesText, type ItemRow } from '@/utils/gridRows';

import { FurtherAwardDialog } from './FurtherAwardDialog';
import type { Opened } from './OpenedBids';

type OpenItemsProps = Opened & { navigation: Navigation };

const kinds = {
  freed: { title: 'Freed items', awardTo: (name: string) => `Award the freed items to ${name}` },
  unbought: { title: 'Unbought items', awardTo: (name: string) => `Award the unbought items to ${name}` },
};

type OffersProps = OpenItemsProps & { rows: ItemRow[]; kind: keyof typeof kinds };

function Offers({ tender, bids, rows, kind, navigation }: OffersProps) {
  const [takerId, setTakerId] = useState<string>();
  const open = useMemo(() => openLines(tender, rows)[kind], [tender, rows, kind]);
  const offers = useMemo(() => offersFor(open, bids), [open, bids]);
  const taken = offers.find(({ bid }) => bid.id === takerId);
  if (open.length === 0) return null;

  return (
    <Panel title={kinds[kind].title}>
      <AppText kind="small" numberOfLines={3}>
        {itemNamesText(open)}
      </AppText>
      <AppText kind="small" tone="secondary">
        {offers.length > 0
          ? 'A bid takes those that it priced, as a new order. The other awards stand.'
          : 'No bid that can still win has priced them.'}
      </AppText>
      {offers.map(({ bid, price, lines }) => (
        <Contender
          key={bid.id}
          bid={bid}
          tender={tender}
          offer={{ price, pricedItems: lines.length, itemCount: open.length }}
          spokenLabel={kinds[kind].awardTo(bid.supplier.orgName)}
          onAward={() => setTakerId(bid.id)}
        />
      ))}
      {kind === 'freed' && <EnterQuote tender={tender} navigation={navigation} />}
      {taken && (
        <FurtherAwardDialog
          tender={tender}
          bids={bids}
          offer={taken}
          navigation={navigation}
          onClose={() => setTakerId(undefined)}
        />
      )}
    </Panel>
  );
}

/** The items that no standing award holds, and the bids that can take them. */
export function OpenItems(props: OpenItemsProps) {
  const grid = usePriceGrid(props.tender, props.bids);
  if (!grid.data) return <Pending remote={grid} />;
  return (
    <>
      <Offers {...props} rows={grid.data.rows} kind="freed" />
      <Offers {...props} rows={grid.data.rows} kind="unbought" />
    </>
  );
}
