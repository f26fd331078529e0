import { counted, type TenderDetail } from '@tender/models';

import { WholeList } from '@/components/items/WholeList';
import { Lines } from '@/components/layout/Lines';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { titleOf } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import { useItems } from '@/hooks/items/useItems';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';

function TenderItems({ tender }: { tender: TenderDetail }) {
  const remote = useItems(tender);
  return (
    <Loaded remote={remote}>
      {({ items }) => (
        <ScreenShell fixed>
          <WholeList
            items={items}
            header={
              <Lines gap="xs">
                <StaleNote remote={remote} />
                <AppText kind="heading">{titleOf(tender)}</AppText>
                <AppText tone="secondary">{counted(items.length, 'item')}</AppText>
              </Lines>
            }
          />
        </ScreenShell>
      )}
    </Loaded>
  );
}

export function ItemsScreen({ route }: StackProps<'Items'>) {
  return <Loaded remote={useTender(route.params.id)}>{(tender) => <TenderItems tender={tender} />}</Loaded>;
}
