import type { Contact } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { ContactCard } from '@/components/contacts/ContactCard';
import { CardFeed } from '@/components/data/CardFeed';
import { SearchBox } from '@/components/form/SearchBox';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useSearch } from '@/hooks/core/useSearch';

import { AddContacts } from './AddContacts';
import { EditContactDialog } from './ContactDialogs';

export function AddressBook({ header, onSupplier }: { header: ReactNode; onSupplier: (id: string) => void }) {
  const search = useSearch();
  const [editing, setEditing] = useState<Contact>();
  return (
    <>
      <CardFeed
        source={useContacts(search.q)}
        header={
          <>
            {header}
            <SearchBox label="Search by name, address or note" {...search} />
            <AddContacts onSaved={() => search.setTyped('')} />
          </>
        }
        empty={
          <EmptyNotice
            icon="contacts"
            title={search.q ? 'None of your suppliers match' : 'Keep your own suppliers here'}
            text="Paste them from a spreadsheet or a mail, and invite them to any tender. They need no account yet."
          />
        }
        renderItem={(contact) => (
          <ContactCard contact={contact} onEdit={() => setEditing(contact)} onSupplier={onSupplier} />
        )}
      />
      {editing && <EditContactDialog contact={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
