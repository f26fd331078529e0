import type { Contact } from '@tender/models';

import { CellLink } from '@/components/data/CellLink';
import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { Icon } from '@/components/ui/Icon';
import { linkTo } from '@/navigation/linkTo';
import { listSize } from '@/styles/tokens';

const { count, long, title } = listSize.column;

export const contactColumns: FeedColumn<Contact>[] = [
  {
    key: 'Supplier',
    ...title,
    cell: ({ name, email }) => <CellText bold text={name} note={email !== name && email} />,
  },
  { key: 'Note', ...title, cell: ({ note }) => <CellText text={note} /> },
  {
    key: 'Stands for',
    ...long,
    hasControls: true,
    cell: ({ supplier }) =>
      supplier && <CellLink to={linkTo('Supplier', { id: supplier.id })} label={supplier.orgName} />,
  },
  { key: 'Edit', ...count, alignRight: true, cell: () => <Icon name="edit" /> },
];
