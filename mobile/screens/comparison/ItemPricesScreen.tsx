import type { ComparedBid } from '@tender/models';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/form/FilterChips';
import { SearchBox } from '@/components/form/SearchBox';
import { BasketList } from '@/components/grid/BasketList';
import { ItemGrid } from '@/components/grid/ItemGrid';
import { RankingDialog } from '@/components/grid/RankingDialog';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/ChipRow';
import { useBidSorting } from '@/hooks/comparison/useComparison';
import { useGridFilter } from '@/hooks/comparison/useGridFilter';
import { usePriceGrid, type PricedList } from '@/hooks/comparison/usePriceGrid';
import { useSplit } from '@/hooks/comparison/useSplit';
import { useSteadyCallback } from '@/hooks/core/useSteadyCallback';
import type { StackProps } from '@/navigation/routes';
import { space } from '@/styles/tokens';
import type { ItemRow } from '@/utils/gridRows';

import { AwardDialog } from './AwardDialog';
import { OpenedBids, type Opened } from './OpenedBids';
import { SplitAwardDialog } from './SplitAwardDialog';
import { SplitFooter } from './SplitFooter';

/** A shorter list is read faster than searched. */
const SEARCH_FROM = 30;

type PricesProps = Opened & StackProps<'ItemPrices'>;

function Prices({ tender, bids, list, navigation, route }: PricesProps & { list: PricedList }) {
  const { rows, baskets } = list;
  const { sorted } = useBidSorting(bids, tender.currency, route.params, navigation.setParams);
  const split = useSplit(tender, bids, rows);
  const filter = useGridFilter(rows, split.winners);
  const [line, setLine] = useState<ItemRow>();
  const [awarding, setAwarding] = useState<ComparedBid | 'split'>();
  const closeAward = (): void => setAwarding(undefined);

  const openBid = useSteadyCallback((bid: ComparedBid) =>
    navigation.navigate('OpenedBid', { ...route.params, bidId: bid.id }),
  );
  const { move } = split;
  const isSplitting = split.isOpen && split.winners !== null;
  const onPrice = useCallback(
    (row: ItemRow, bid: ComparedBid) => (isSplitting && bid.canWin ? move(row.id, bid.id) : setLine(row)),
    [isSplitting, move],
  );
  const chooseForLine = (row: ItemRow) => (bidId?: string) => {
    move(row.id, bidId);
    setLine(undefined);
  };

  const above = (
    <View style={styles.above}>
      <AppText kind="heading" numberOfLines={2}>
        {tender.title}
      </AppText>
      <BasketList
        {...list}
        tender={tender}
        bids={bids}
        current={baskets.find(split.matches)}
        onFill={split.fill}
        onAward={setAwarding}
      />
      {rows.length >= SEARCH_FROM && (
        <SearchBox label="Search the items" typed={filter.typed} setTyped={filter.setTyped} />
      )}
      <ChipRow>
        <FilterChips choices={filter.choices} chosen={filter.chosen} onChange={filter.choose} />
      </ChipRow>
      <AppText kind="tiny" tone="grey">
        {filter.shown.length === 0 ? 'No item matches.' : 'Select an item for its ranked prices and notes.'}
        {isSplitting && ' Select a price to buy the line there.'}
      </AppText>
    </View>
  );
  const footer = split.winners && (
    <SplitFooter tender={tender} list={list} split={split} onAward={() => setAwarding('split')} />
  );

  return (
    <ScreenShell fixed width="full" footer={footer}>
      <ItemGrid
        tender={tender}
        rows={filter.shown}
        bids={sorted}
        winners={split.winners}
        above={above}
        onBid={openBid}
        onItem={setLine}
        onPrice={onPrice}
      />
      {line && (
        <RankingDialog
          row={line}
          bids={bids}
          winners={split.winners}
          onChoose={split.isOpen ? chooseForLine(line) : undefined}
          onClose={() => setLine(undefined)}
        />
      )}
      {awarding === 'split' ? (
        <SplitAwardDialog
          tender={tender}
          bids={bids}
          rows={rows}
          split={split}
          navigation={navigation}
          onClose={closeAward}
        />
      ) : (
        awarding && (
          <AwardDialog tender={tender} bids={bids} bid={awarding} navigation={navigation} onClose={closeAward} />
        )
      )}
    </ScreenShell>
  );
}

function ListedPrices(props: PricesProps) {
  return <Loaded remote={usePriceGrid(props.tender, props.bids)}>{(list) => <Prices {...props} list={list} />}</Loaded>;
}

export function ItemPricesScreen({ navigation, route }: StackProps<'ItemPrices'>) {
  const { id } = route.params;
  return (
    <OpenedBids tenderId={id}>
      {(opened) =>
        opened.tender.itemCount > 0 ? (
          <ListedPrices {...opened} navigation={navigation} route={route} />
        ) : (
          <ScreenShell>
            <EmptyNotice
              icon="table-chart"
              title="This tender has no item list"
              text="Each bid gives one price."
              action={{ label: 'Compare bids', onPress: () => navigation.popTo('Compare', { id }) }}
            />
          </ScreenShell>
        )
      }
    </OpenedBids>
  );
}

const styles = StyleSheet.create({
  above: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
});
