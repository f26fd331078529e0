import { isolated, type SharedTender, type TenderStatus, type Visibility } from '@tender/models';

import type { PillProps } from '@/components/ui/Pill';
import { plainNumber } from '@/utils/numberText';

/** In the order of My Tenders. */
export const tenderPills: Record<TenderStatus, PillProps> = {
  evaluating: { label: 'Evaluating', tone: 'amber' },
  published: { label: 'Published', tone: 'blue' },
  awarded: { label: 'Awarded', tone: 'green' },
  draft: { label: 'Draft', tone: 'grey' },
  completed: { label: 'Completed', tone: 'teal' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

export const visibilityWords: Record<Visibility, string> = {
  open: 'Open to all suppliers',
  closed: 'Closed: invited suppliers only',
};

export const titleOf = ({ title }: Pick<SharedTender, 'title'>): string => title || 'Untitled draft';

export function quantityText({ quantity, unit }: Pick<SharedTender, 'quantity' | 'unit'>): string | null {
  return quantity === null ? null : `${plainNumber(quantity)} ${isolated(unit)}`;
}
