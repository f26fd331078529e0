import type { ReactNode } from 'react';

import { CategoryFilter } from '@/components/form/CategoryFilter';
import { FilterChips } from '@/components/form/FilterChips';
import { SearchBox } from '@/components/form/SearchBox';
import { Toolbar } from '@/components/layout/Toolbar';
import { ChipRow } from '@/components/ui/ChipRow';
import type { SupplierDirectory } from '@/hooks/suppliers/useSuppliers';

const ratingChoices = [3, 4, 4.5].map((value) => ({ value, label: `${value}+ stars` }));

export function DirectoryFilters({
  directory: { search, category, minRating, filter },
  children,
}: {
  directory: SupplierDirectory;
  /** Chips to stand before the directory's own. */
  children?: ReactNode;
}) {
  return (
    <Toolbar search={<SearchBox label="Search by name, category or city" {...search} />}>
      <ChipRow scrolls>
        {children}
        <CategoryFilter category={category} onChange={(chosen) => filter({ category: chosen })} />
        <FilterChips choices={ratingChoices} chosen={minRating} onChange={(rating) => filter({ minRating: rating })} />
      </ChipRow>
    </Toolbar>
  );
}
