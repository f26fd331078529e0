import type { ComparedBid } from '@tender/models';
import { useState } from 'react';

import { SideBySideTable } from '@/components/comparison/SideBySideTable';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBid } from '@/hooks/bids/useBids';
import type { Navigation, StackProps } from '@/navigation/routes';

import { AwardDialog } from './AwardDialog';
import { NoSuchBid } from './NoSuchBid';
import { OpenedBids, type Opened } from './OpenedBids';

function SideBySide({ tender, bids, ids, navigation }: Opened & { ids: string[]; navigation: Navigation }) {
  const details = [useBid(ids[0]), useBid(ids[1]), useBid(ids[2])];
  const opening = useOpenFile();
  const [awarding, setAwarding] = useState<ComparedBid>();
  const picked = bids
    .filter(({ id }) => ids.includes(id))
    .map((bid) => ({ ...bid, attachments: details[ids.indexOf(bid.id)]?.data?.attachments }));
  if (picked.length === 0) return <NoSuchBid tenderId={tender.id} navigation={navigation} />;
  return (
    <ScreenShell width="wide">
      <AppText kind="heading" numberOfLines={2}>
        {tender.title}
      </AppText>
      <SideBySideTable bids={picked} tender={tender} opening={opening} onAward={setAwarding} />
      {awarding && (
        <AwardDialog
          tender={tender}
          bids={bids}
          bid={awarding}
          navigation={navigation}
          onClose={() => setAwarding(undefined)}
        />
      )}
    </ScreenShell>
  );
}

export function SideBySideScreen({ navigation, route: { params } }: StackProps<'SideBySide'>) {
  return (
    <OpenedBids tenderId={params.id}>
      {(opened) => <SideBySide {...opened} ids={params.bids.split(',')} navigation={navigation} />}
    </OpenedBids>
  );
}
