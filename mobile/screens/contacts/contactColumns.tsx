import type { Contact } from '@tender/models';

import { CellLink } from '@/components/data/CellLink';
import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { Icon } from '@/components/ui/Icon';
import { linkTo } from '@/navigation/linkTo';
import { listSize } from '@/styles/tokens';

const { count, medium, long, title } = listSize.column;

export const contactColumns: FeedColumn<Contact>[] = [
  { key: 'Name', ...long, cell: ({ name }) => <CellText bold text={name} /> },
  { key: 'Email', ...long, cell: ({ email }) => <CellText text={email} /> },
  { key: 'Note', ...title, cell: ({ note }) => <CellText text={note} /> },
  {
    key: 'Stands for',
    ...medium,
    hasControls: true,
    cell: ({ supplier }) =>
      supplier && <CellLink to={linkTo('Supplier', { id: supplier.id })} label={supplier.orgName} />,
  },
  { key: 'Edit', ...count, alignRight: true, cell: () => <Icon name="edit" /> },
];
