import { canAssess, isChoiceOpen, isSetAside, unboughtCount, type ComparedBid } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { PushButton } from '@/components/buttons/PushButton';
import { BidTable } from '@/components/comparison/BidTable';
import { PriceChart } from '@/components/comparison/PriceChart';
import { PriceSummary } from '@/components/comparison/PriceSummary';
import { useSideBySideLayout } from '@/components/comparison/SideBySideTable';
import type { BidAction } from '@/components/comparison/useBidRows';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useAsideToggle } from '@/hooks/comparison/useAssessment';
import { dayValueOf, useBidSorting } from '@/hooks/comparison/useComparison';
import { usePicking } from '@/hooks/comparison/usePicking';
import { useRecord } from '@/hooks/comparison/useRecord';
import { useSteadyCallback } from '@/hooks/core/useSteadyCallback';
import type { StackProps } from '@/navigation/routes';
import { EnterQuote } from '@/screens/quotes/EnterQuote';
import { QuotePrompts } from '@/screens/quotes/QuoteNotes';
import { AskFinalOffers } from '@/screens/rounds/AskFinalOffers';
import { RoundResult } from '@/screens/rounds/RoundResult';
import { OnwardNotes } from '@/screens/tenders/PartNotes';

import { AwardDialog } from './AwardDialog';
import { ItemsOverview } from './ItemsOverview';
import { OpenedBids, type Opened } from './OpenedBids';
import { OpenItems } from './OpenItems';
import { RemarksDialog } from './RemarksDialog';
import { RunnerUpPanel } from './RunnerUpPanel';
import { SortControls } from './SortControls';

function Comparison({ tender, bids, navigation, route: { params } }: Opened & StackProps<'Compare'>) {
  const { id } = tender;
  const sorting = useBidSorting(bids, tender.currency, params, navigation.setParams);
  const dayValue = dayValueOf(params, tender.currency);
  const record = useRecord(tender, sorting.order);
  const asideToggle = useAsideToggle(tender);
  const { room } = useSideBySideLayout(bids, tender, dayValue);
  const picking = usePicking(bids, room);
  const { picked } = picking;
  const [explainedId, setExplainedId] = useState<string>();
  const explained = bids.find((bid) => bid.id === explainedId);
  const [awarding, setAwarding] = useState<ComparedBid>();

  const openBid = (bid: ComparedBid): void => navigation.navigate('OpenedBid', { ...params, bidId: bid.id });
  const actions: Record<BidAction, (bid: ComparedBid) => void> = {
    openBid,
    // A quote and a deleted supplier have no profile.
    openSupplier: (bid) =>
      bid.supplierId && !bid.supplier.deleted ? navigation.navigate('Supplier', { id: bid.supplierId }) : openBid(bid),
    explain: (bid) => setExplainedId(bid.id),
    toggleAside: asideToggle.run,
    award: setAwarding,
    pick: picking.toggle,
  };
  const onAction = useSteadyCallback((action: BidAction, bid: ComparedBid) => actions[action](bid));

  const howMany = room > 2 ? `2 to ${room}` : '2';
  const footer = picked && (
    <ButtonRow>
      <PushButton kind="secondary" label="Done" onPress={picking.stop} />
      <PushButton
        label={picked.length < 2 ? `Pick ${howMany} bids` : `Show ${picked.length} side by side`}
        blocked={picked.length < 2 ? `Select ${howMany} bids first.` : null}
        onPress={() => {
          picking.stop();
          navigation.navigate('SideBySide', { ...params, bids: picked.join() });
        }}
      />
    </ButtonRow>
  );

  const above = (
    <>
      <AppText kind="heading" numberOfLines={2}>
        {tender.title}
      </AppText>
      <OnwardNotes tender={tender} navigation={navigation} />
      {tender.status === 'cancelled' && (
        <Callout tone="grey" icon="block" text="This tender was cancelled, so no bid can be awarded." />
      )}
      {tender.status === 'evaluating' && bids.every(isSetAside) && bids.some((bid) => canAssess(bid, tender)) && (
        <Callout tone="amber" text="Every bid is set aside. Bring one back to award it, or cancel the tender." />
      )}
      <QuotePrompts tender={tender} navigation={navigation} />
      <RunnerUpPanel tender={tender} bids={sorting.sorted} onAward={setAwarding} />
      {tender.freedItemIds.length + unboughtCount(tender) > 0 && (
        <OpenItems tender={tender} bids={bids} navigation={navigation} />
      )}
      <RoundResult tender={tender} bids={bids} />
      <PriceSummary bids={bids} budget={tender.budget} />
      {tender.itemCount > 0 && (
        <ItemsOverview
          tender={tender}
          bids={bids}
          onAward={setAwarding}
          onOpenGrid={() => navigation.navigate('ItemPrices', params)}
        />
      )}
      <LinkRow>
        {bids.filter(({ counts }) => counts).length > 1 && (
          <LinkButton icon="view-column" label="Side by side" onPress={picked ? picking.stop : picking.start} />
        )}
        <LinkButton icon="print" label="Print record" busy={record.print.busy} onPress={record.print.run} />
        <LinkButton
          icon="grid-on"
          label="Excel"
          spokenLabel="Export to Excel"
          busy={record.spreadsheet.busy}
          onPress={record.spreadsheet.run}
        />
        <AskFinalOffers tender={tender} bids={bids} navigation={navigation} />
        {tender.status === 'evaluating' && <EnterQuote tender={tender} navigation={navigation} />}
      </LinkRow>
      <SortControls sorting={sorting} currency={tender.currency} />
    </>
  );
  const below = (
    <>
      <AppText kind="tiny" tone="secondary">
        Select a row for the bid and its files
        {isChoiceOpen(tender) && ', and to ask its supplier, adjust it or set it aside'}.
      </AppText>
      <PriceChart bids={bids} budget={tender.budget} />
    </>
  );

  return (
    <ScreenShell fixed width="full" footer={footer}>
      <BidTable
        bids={bids}
        sorted={sorting.sorted}
        tender={tender}
        order={sorting.order}
        onSort={sorting.setSort}
        picked={picked}
        onAction={onAction}
        above={above}
        below={below}
      />
      {explained && (
        <RemarksDialog
          tender={tender}
          bid={explained}
          dayValue={dayValue}
          onOpenBid={() => openBid(explained)}
          onOpenThread={() => navigation.navigate('Thread', { id, bidId: explained.id })}
          onClose={() => setExplainedId(undefined)}
        />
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
  const quotes = (tender: Opened['tender']) => (
    <>
      <QuotePrompts tender={tender} navigation={navigation} />
      <EnterQuote tender={tender} navigation={navigation} />
    </>
  );
  return (
    <OpenedBids tenderId={route.params.id} beside={quotes}>
      {(opened) => <Comparison {...opened} navigation={navigation} route={route} />}
    </OpenedBids>
  );
}
