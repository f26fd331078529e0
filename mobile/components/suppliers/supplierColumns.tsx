import type { ListedSupplier } from '@tender/models';

import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { listSize } from '@/styles/tokens';

import { RatingLabel } from './RatingLabel';

const { short, medium, title } = listSize.column;

export const supplierColumns: FeedColumn<ListedSupplier>[] = [
  { key: 'Supplier', ...title, cell: ({ orgName }) => <CellText bold text={orgName} /> },
  { key: 'Rating', ...medium, cell: (supplier) => <RatingLabel rating={supplier} /> },
  { key: 'City', ...short, cell: ({ city }) => <CellText text={city} /> },
  { key: 'Categories', ...title, cell: ({ categories }) => <CellText text={categories.join(', ')} /> },
];
