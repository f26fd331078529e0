import type { ListedSupplier, Page, Suggestion, SupplierFilter, SupplierProfile } from '@tender/models';

import { at, source } from '@/services/core/calls';

export const supplierCalls = {
  search: (filter: Partial<SupplierFilter>) => source<Page<ListedSupplier>>('/suppliers', filter),
  profile: (id: string) => source<SupplierProfile>(at`/suppliers/${id}`),
  suggested: (tenderId: string) => source<Page<Suggestion>>(at`/tenders/${tenderId}/suggestions`),
};
