import { TableFeed } from '@/components/data/TableFeed';
import { CategoryFilter } from '@/components/form/CategoryFilter';
import { FilterChips } from '@/components/form/FilterChips';
import { SearchBox } from '@/components/form/SearchBox';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Toolbar } from '@/components/layout/Toolbar';
import { BrowsedTenderCard } from '@/components/tenders/TenderCards';
import { browsedTenderColumns } from '@/components/tenders/tenderColumns';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useBrowse } from '@/hooks/tenders/useTenderLists';
import { linkTo } from '@/navigation/linkTo';

const deadlineChoices = [
  { value: 1, label: 'Ends in 24 h' },
  { value: 7, label: 'In 7 days' },
  { value: 30, label: 'In 30 days' },
];

export function BrowseScreen() {
  const { feed, search, category, invited, withinDays, filter } = useBrowse();
  const header = (
    <Toolbar search={<SearchBox label="Search tenders" {...search} />}>
      <ChipRow scrolls>
        <Chip label="Invited" selected={invited} onPress={() => filter({ invited: !invited })} />
        <CategoryFilter category={category} onChange={(chosen) => filter({ category: chosen })} />
        <FilterChips choices={deadlineChoices} chosen={withinDays} onChange={(days) => filter({ withinDays: days })} />
      </ChipRow>
    </Toolbar>
  );
  return (
    <ScreenShell fixed>
      <TableFeed
        source={feed}
        header={header}
        empty={
          <EmptyNotice
            icon="search-off"
            title="No tenders match"
            text="Open tenders, and those that you are invited to, appear here."
          />
        }
        label="Tenders"
        columns={browsedTenderColumns}
        actionOf={({ id, title }) => ({ name: title, to: linkTo('Tender', { id }) })}
        renderCard={(tender, open) => <BrowsedTenderCard tender={tender} onPress={open} />}
      />
    </ScreenShell>
  );
}
