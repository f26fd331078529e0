import type { Contact } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { ContactCard } from '@/components/contacts/ContactCard';
import { TableFeed } from '@/components/data/TableFeed';
import { SearchBox } from '@/components/form/SearchBox';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Toolbar } from '@/components/layout/Toolbar';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useSearch } from '@/hooks/core/useSearch';

import { AddContacts } from './AddContacts';
import { contactColumns } from './contactColumns';
import { EditContactDialog } from './ContactDialogs';

export function AddressBook({ header, onSupplier }: { header: ReactNode; onSupplier: (id: string) => void }) {
  const search = useSearch();
  const [editing, setEditing] = useState<Contact>();
  return (
    <>
      <TableFeed
        source={useContacts(search.q)}
        header={
          <>
            {header}
            <Toolbar search={<SearchBox label="Search by name, address or note" {...search} />}>
              <AddContacts onSaved={() => search.setTyped('')} />
            </Toolbar>
          </>
        }
        empty={
          <EmptyNotice
            icon="contacts"
            title={search.q ? 'None of your suppliers match' : 'Keep your own suppliers here'}
            text="Paste them from a spreadsheet or a mail, and invite them to any tender. They need no account yet."
          />
        }
        label="My suppliers"
        columns={contactColumns}
        actionOf={(contact) => ({ name: `Edit ${contact.name}`, onPress: () => setEditing(contact) })}
        renderCard={(contact, edit) => <ContactCard contact={contact} onEdit={edit} onSupplier={onSupplier} />}
      />
      {editing && <EditContactDialog contact={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
