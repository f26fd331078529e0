import { nameAndCity, type ComparedBid } from '@tender/models';
import { useMemo, useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { BidTable, type BidTableActions } from '@/components/comparison/BidTable';
import { FlagNotes } from '@/components/comparison/FlagNotes';
import { PriceChart } from '@/components/comparison/PriceChart';
import { PriceSummary } from '@/components/comparison/PriceSummary';
import { Dialog } from '@/components/dialogs/Dialog';
import { Across, Lines } from '@/components/layout/Lines';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useBidSorting } from '@/hooks/comparison/useComparison';
import { useRecord } from '@/hooks/comparison/useRecord';
import type { StackProps } from '@/navigation/routes';

import { AwardDialog } from './AwardDialog';
import { ItemsOverview } from './ItemsOverview';
import { OpenedBids, type Opened } from './OpenedBids';
import { SortControls } from './SortControls';

const MOST_PICKED = 3;

function Comparison({ tender, bids, navigation, route }: Opened & StackProps<'Compare'>) {
  const { id } = tender;
  const sorting = useBidSorting(bids, tender.currency, route.params, navigation.setParams);
  const record = useRecord(tender, sorting.order);
  const [picked, setPicked] = useState<string[] | null>(null);
  const [flagged, setFlagged] = useState<ComparedBid>();
  const [awarding, setAwarding] = useState<ComparedBid>();

  const actions = useMemo((): BidTableActions => {
    const openBid = (bid: ComparedBid): void => navigation.navigate('OpenedBid', { id, bidId: bid.id });
    return {
      openBid,
      // A deleted supplier has no profile.
      openSupplier: (bid) =>
        bid.supplier.deleted ? openBid(bid) : navigation.navigate('Supplier', { id: bid.supplierId }),
      explainFlags: setFlagged,
      award: setAwarding,
      // One more than fits takes the place of the first picked.
      pick: (bid) =>
        setPicked(
          (ids) =>
            ids &&
            (ids.includes(bid.id) ? ids.filter((other) => other !== bid.id) : [...ids, bid.id].slice(-MOST_PICKED)),
        ),
    };
  }, [navigation, id]);

  const footer = picked && (
    <ButtonRow>
      <PushButton kind="secondary" label="Done" onPress={() => setPicked(null)} />
      <PushButton
        label={picked.length < 2 ? 'Pick two or three' : `Show ${picked.length} side by side`}
        blocked={picked.length < 2 ? 'Tap two or three bids first.' : null}
        onPress={() => {
          setPicked(null);
          navigation.navigate('SideBySide', { id, bids: picked.join() });
        }}
      />
    </ButtonRow>
  );

  return (
    <ScreenShell width="wide" footer={footer}>
      <Lines>
        <AppText kind="heading" numberOfLines={2}>
          {tender.title}
        </AppText>
        {tender.status === 'cancelled' && (
          <Callout tone="grey" icon="block" text="This tender was cancelled, so no bid can be awarded." />
        )}
        <PriceSummary bids={bids} budget={tender.budget} />
        {tender.itemCount > 0 && (
          <ItemsOverview
            tender={tender}
            bids={bids}
            onAward={setAwarding}
            onOpenGrid={() => navigation.navigate('ItemPrices', route.params)}
          />
        )}
        <Across wrap gap="lg">
          {bids.length > 1 && (
            <LinkButton icon="view-column" label="Side by side" onPress={() => setPicked(picked ? null : [])} />
          )}
          <LinkButton icon="print" label="Print record" busy={record.print.busy} onPress={record.print.run} />
          <LinkButton
            icon="grid-on"
            label="Excel"
            spokenLabel="Export to Excel"
            busy={record.spreadsheet.busy}
            onPress={record.spreadsheet.run}
          />
        </Across>
        <SortControls sorting={sorting} currency={tender.currency} />
        <BidTable
          bids={sorting.sorted}
          tender={tender}
          order={sorting.order}
          onSort={sorting.setSort}
          picked={picked}
          actions={actions}
        />
        <AppText kind="tiny" tone="secondary">
          Totals before tax, delivered. The table scrolls sideways where it does not fit. Tap a row for the bid and its
          files
          {tender.status === 'evaluating' && ', and to award it'}.
        </AppText>
      </Lines>
      <PriceChart bids={bids} budget={tender.budget} />

      {flagged && (
        <Dialog icon="flag" title={nameAndCity(flagged.supplier)} onClose={() => setFlagged(undefined)}>
          <FlagNotes bid={flagged} tender={tender} />
        </Dialog>
      )}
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

export function CompareScreen({ navigation, route }: StackProps<'Compare'>) {
  return (
    <OpenedBids tenderId={route.params.id}>
      {(opened) => <Comparison {...opened} navigation={navigation} route={route} />}
    </OpenedBids>
  );
}
