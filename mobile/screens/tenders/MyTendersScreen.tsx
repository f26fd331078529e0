import { needSchema, type Need, type TenderStatus } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { RoundButton } from '@/components/buttons/RoundButton';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { TableFeed } from '@/components/data/TableFeed';
import { FilterChips } from '@/components/form/FilterChips';
import { SearchBox } from '@/components/form/SearchBox';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Toolbar } from '@/components/layout/Toolbar';
import { OwnTenderCard } from '@/components/tenders/TenderCards';
import { ownTenderColumns } from '@/components/tenders/tenderColumns';
import { tenderPills, titleOf } from '@/components/tenders/wording';
import { ChipRow } from '@/components/ui/ChipRow';
import { useMyTenders } from '@/hooks/tenders/useTenderLists';
import { linkTo } from '@/navigation/linkTo';
import type { TabProps } from '@/navigation/routes';

const statusChoices = Object.entries(tenderPills).map(([value, { label }]) => ({
  value: value as TenderStatus,
  label,
}));

export function MyTendersScreen({ navigation }: TabProps<'MyTenders'>) {
  const { feed, needs, search, status, need, narrow, isFiltered, hasNone, mayHaveAwards } = useMyTenders();
  const create = (): void => navigation.navigate('CreateTender');
  const figureOf = (step: Need) => ({
    label: `To ${step}`,
    value: String(needs?.[step] ?? '–'),
    selected: step === need,
    onPress: () => narrow(step === need ? {} : { need: step }),
  });

  const header = (
    <>
      <SummaryStrip figures={needSchema.options.map(figureOf)} />
      <Toolbar search={<SearchBox label="Search your tenders" {...search} />}>
        <ChipRow scrolls>
          <FilterChips choices={statusChoices} chosen={status} onChange={(chosen) => narrow({ status: chosen })} />
        </ChipRow>
        {mayHaveAwards && (
          <LinkRow>
            <LinkButton icon="bar-chart" label="Awards and savings" onPress={() => navigation.navigate('Awards')} />
          </LinkRow>
        )}
      </Toolbar>
    </>
  );
  const empty = isFiltered ? (
    <EmptyNotice icon="search-off" title="No tenders match" text="Try other words, or turn a filter off." />
  ) : (
    <EmptyNotice
      icon="assignment"
      title="No tenders yet"
      text="Say what you need, and suppliers send sealed bids."
      action={{ label: 'Create', icon: 'add', onPress: create }}
    />
  );

  return (
    <ScreenShell fixed>
      <TableFeed
        source={feed}
        header={!hasNone && header}
        empty={empty}
        groupOf={(tender) => tenderPills[tender.status].label}
        label="My Tenders"
        columns={ownTenderColumns}
        actionOf={(tender) => ({ name: titleOf(tender), to: linkTo('Tender', { id: tender.id }) })}
        renderCard={(tender, open) => <OwnTenderCard tender={tender} onPress={open} />}
      />
      {!hasNone && <RoundButton label="Create a tender" onPress={create} />}
    </ScreenShell>
  );
}
