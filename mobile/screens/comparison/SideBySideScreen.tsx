import { counted, type ComparedBid } from '@tender/models';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OpeningBar } from '@/components/attachments/FileRow';
import { SideBySideTable } from '@/components/comparison/SideBySideTable';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBid } from '@/hooks/bids/useBids';
import { dayValueOf, useBidSorting } from '@/hooks/comparison/useComparison';
import type { StackProps } from '@/navigation/routes';
import type { FileOpening } from '@/utils/fileState';

import { AwardDialog } from './AwardDialog';
import { NoSuchBid } from './NoSuchBid';
import { OpenedBids, type Opened } from './OpenedBids';

function BidFiles({ bid: { id, documentCount }, opening }: { bid: ComparedBid; opening: FileOpening }) {
  const files = useBid(documentCount > 0 ? id : undefined).data?.attachments ?? [];
  if (files.length === 0)
    return <AppText kind="small">{documentCount > 0 ? counted(documentCount, 'file') : 'None'}</AppText>;
  return files.map((file) => (
    <Tappable key={file.id} aria-label={`Open ${file.fileName}`} onPress={() => opening.open(file)} style={styles.file}>
      <AppText kind="small" tone="teal" bold>
        {file.fileName}
      </AppText>
      <OpeningBar file={file} opening={opening} />
    </Tappable>
  ));
}

function SideBySide({ tender, bids, navigation, route: { params } }: Opened & StackProps<'SideBySide'>) {
  const { sorted } = useBidSorting(bids, tender.currency, params, navigation.setParams);
  const opening = useOpenFile(bids);
  const [awarding, setAwarding] = useState<ComparedBid>();
  const ids = new Set(params.bids.split(','));
  const picked = sorted.filter(({ id }) => ids.has(id));
  if (picked.length === 0) return <NoSuchBid tenderId={tender.id} navigation={navigation} />;

  const above = (
    <>
      <AppText kind="heading" numberOfLines={2}>
        {tender.title}
      </AppText>
      {picked.length < ids.size && (
        <Callout
          tone="amber"
          text={`This address names ${counted(ids.size - picked.length, 'bid')} that the tender does not have.`}
        />
      )}
    </>
  );
  return (
    <ScreenShell fixed>
      <SideBySideTable
        bids={picked}
        tender={tender}
        dayValue={dayValueOf(params, tender.currency)}
        above={above}
        files={(bid) => <BidFiles bid={bid} opening={opening} />}
        onAward={setAwarding}
      />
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

export function SideBySideScreen({ navigation, route }: StackProps<'SideBySide'>) {
  return (
    <OpenedBids tenderId={route.params.id}>
      {(opened) => <SideBySide {...opened} navigation={navigation} route={route} />}
    </OpenedBids>
  );
}

const styles = StyleSheet.create({
  file: { alignSelf: 'stretch' },
});
