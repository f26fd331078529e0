import { isolated, quoted, type Contact, type ContactInput } from '@tender/models';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { LinkButton } from '@/components/buttons/LinkButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmailField, TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { useContactDeletion, useContactEdits, useNewContact, useUnlinking } from '@/hooks/contacts/useContacts';

function ContactFields({ control }: { control: Control<ContactInput> }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        required
        hint="This supplier is shown the name when you invite it."
      />
      <EmailField control={control} name="email" required autoComplete="off" />
      <TextField control={control} name="note" label="Note" multiline hint="Only you see it." />
    </>
  );
}

export function NewContactDialog({
  onSaved,
  onClose,
}: {
  onSaved: (contacts: Contact[]) => void;
  onClose: () => void;
}) {
  const { entry, save, known, keepKnown } = useNewContact(onSaved);
  if (known) {
    const { name, note } = entry.form.getValues();
    return (
      <ConfirmDialog
        icon="contacts"
        title="You already have this address"
        text={`${known.email} is in your list as ${quoted(known.name)}. Update that entry, and name it ${quoted(name.trim())}?`}
        confirmLabel="Update"
        task={{ ...entry, discard: undefined }}
        onClose={keepKnown}
      >
        {note?.trim() && known.note ? (
          <Callout tone="amber" title="Your new note replaces this one" text={known.note} />
        ) : null}
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog title="Add a supplier" confirmLabel="Save" task={save} onClose={onClose}>
      <ContactFields control={entry.form.control} />
    </ConfirmDialog>
  );
}

interface EditContactDialogProps {
  contact: Contact;
  /** Gets the contact as it is now, or nothing if it was deleted. */
  onChanged?: (contact?: Contact) => void;
  onClose: () => void;
}

export function EditContactDialog({ contact, onChanged, onClose }: EditContactDialogProps) {
  const [asking, setAsking] = useState<'delete' | 'unlink'>();
  const back = (): void => setAsking(undefined);
  function finish(changed?: Contact): void {
    onChanged?.(changed);
    onClose();
  }
  const entry = useContactEdits(contact, finish);
  const unlinking = useUnlinking(contact.id, finish);
  const deletion = useContactDeletion(contact.id, () => finish());

  if (asking === 'delete') {
    const text = `${isolated(contact.name)} leaves your list and your drafts. Invitations that have gone out stay.`;
    return (
      <ConfirmDialog
        danger
        icon="delete-outline"
        title="Delete this supplier?"
        text={text}
        confirmLabel="Delete"
        task={deletion}
        onClose={back}
      />
    );
  }
  if (asking === 'unlink') {
    const text = `Your next invitation goes to ${contact.email} as a link. The account keeps the invitations that it has.`;
    return (
      <ConfirmDialog
        icon="link-off"
        title="Unlink this account?"
        text={text}
        confirmLabel="Unlink"
        task={unlinking}
        onClose={back}
      />
    );
  }
  return (
    <ConfirmDialog title="Edit supplier" confirmLabel="Save" task={entry} onClose={onClose}>
      <ContactFields control={entry.form.control} />
      {contact.supplier && (
        <Callout
          icon="link"
          title={`Stands for ${isolated(contact.supplier.orgName)}`}
          text="That account used your link, so invitations go straight to it. Changing the address unlinks it."
        >
          <LinkButton icon="link-off" label="Unlink" onPress={() => setAsking('unlink')} />
        </Callout>
      )}
      <LinkButton tone="red" icon="delete-outline" label="Delete" onPress={() => setAsking('delete')} />
    </ConfirmDialog>
  );
}
