import { counted, type TenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ListedItem } from '@/components/items/ListedItem';
import { Pending, StaleNote } from '@/components/layout/Loaded';
import { useItems } from '@/hooks/items/useItems';

const FIRST_FEW = 5;

/** The start of a tender's list. Long descriptions are cut off here, so the whole list is offered even for a short one. */
export function ItemsPanel({ tender, onWhole }: { tender: TenderDetail; onWhole: () => void }) {
  const remote = useItems(tender);
  const items = remote.data?.items;
  return (
    <Panel title="Items">
      <StaleNote remote={remote} />
      {items?.slice(0, FIRST_FEW).map((item, index) => (
        <ListedItem key={item.id} item={item} index={index} previous={items[index - 1]} lines={2} />
      ))}
      {items ? (
        <LinkButton
          icon="format-list-numbered"
          label={`See the whole list (${counted(items.length, 'item')})`}
          onPress={onWhole}
        />
      ) : (
        <Pending remote={remote} title="The items cannot be shown" />
      )}
    </Panel>
  );
}
