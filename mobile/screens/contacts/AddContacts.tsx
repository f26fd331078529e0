import type { Contact } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';

import { NewContactDialog } from './ContactDialogs';
import { PasteContactsDialog } from './PasteContactsDialog';

/** The two ways into the address book. */
export function AddContacts({ onSaved }: { onSaved: (contacts: Contact[]) => void }) {
  const [dialog, setDialog] = useState<'paste' | 'one'>();
  const close = (): void => setDialog(undefined);
  function finish(contacts: Contact[]): void {
    close();
    onSaved(contacts);
  }
  return (
    <>
      <ButtonRow>
        <PushButton kind="secondary" icon="content-paste" label="Paste a list" onPress={() => setDialog('paste')} />
        <PushButton kind="secondary" icon="person-add-alt" label="Add one" onPress={() => setDialog('one')} />
      </ButtonRow>
      {dialog === 'paste' && <PasteContactsDialog onSaved={finish} onClose={close} />}
      {dialog === 'one' && <NewContactDialog onSaved={finish} onClose={close} />}
    </>
  );
}
