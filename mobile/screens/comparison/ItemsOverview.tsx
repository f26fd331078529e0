import type { ComparedBid } from '@tender/models';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { BasketList } from '@/components/grid/BasketList';
import { Pending } from '@/components/layout/Loaded';
import { usePriceGrid, type PricedList } from '@/hooks/comparison/usePriceGrid';
import { useSplit } from '@/hooks/comparison/useSplit';

import type { Opened } from './OpenedBids';

type ItemsOverviewProps = Opened & { onAward: (bid: ComparedBid) => void; onOpenGrid: () => void };

function Baskets({ tender, bids, rows, baskets, onAward, onOpenGrid }: ItemsOverviewProps & PricedList) {
  const split = useSplit(tender, bids, rows);
  return (
    <BasketList
      tender={tender}
      bids={bids}
      rows={rows}
      baskets={baskets}
      current={baskets.find(split.matches)}
      onAward={onAward}
      onFill={(basket) => {
        split.fill(basket);
        onOpenGrid();
      }}
    />
  );
}

/** Over the table of totals: the baskets, and the way to the grid. */
export function ItemsOverview(props: ItemsOverviewProps) {
  const grid = usePriceGrid(props.tender, props.bids);
  return (
    <Panel title="Cheapest ways to buy it all">
      {grid.data ? <Baskets {...props} {...grid.data} /> : <Pending remote={grid} />}
      <ButtonRow>
        <PushButton icon="table-chart" label="Prices by item" onPress={props.onOpenGrid} />
      </ButtonRow>
    </Panel>
  );
}
