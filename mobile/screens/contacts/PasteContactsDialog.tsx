import { counted, type Contact } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { NameChoices } from '@/components/contacts/NameChoices';
import { PasteReading } from '@/components/contacts/PasteReading';
import { Dialog } from '@/components/dialogs/Dialog';
import { Labelled } from '@/components/form/Labelled';
import { TextBox } from '@/components/form/TextBox';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { Spinner } from '@/components/ui/Spinner';
import { useContactPaste } from '@/hooks/contacts/useContactPaste';

const LABEL = 'Names and addresses';

export function PasteContactsDialog({
  onSaved,
  onClose,
}: {
  onSaved: (contacts: Contact[]) => void;
  onClose: () => void;
}) {
  const { text, setText, reading, takeNameFrom, save } = useContactPaste(onSaved);
  const count = reading?.data?.contacts.length ?? 0;
  return (
    <Dialog
      tall
      title="Paste a list"
      closeLabel="Back"
      onClose={onClose}
      notice={
        reading?.failure ? (
          <FailureNote failure={reading.failure} onRetry={reading.reload} />
        ) : (
          count > 0 && <FailureNote failure={save.failure} onRetry={save.run} />
        )
      }
      buttons={
        count > 0 && <PushButton label={`Save ${counted(count, 'supplier')}`} busy={save.busy} onPress={save.run} />
      }
    >
      <Labelled
        label={LABEL}
        hint="Rows of a spreadsheet, or the To line of a mail. Each supplier is shown the name that you give it. Only you see the notes."
      >
        <TextBox
          aria-label={LABEL}
          placeholder="Hull Mill <sales@mill.example>; yard@steel.example"
          multiline
          numberOfLines={4}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Labelled>
      {!reading && <AppText tone="secondary">What is understood shows here, before anything is saved.</AppText>}
      {reading?.data?.nameChoices && <NameChoices choices={reading.data.nameChoices} onChoose={takeNameFrom} />}
      {reading?.data ? <PasteReading reading={reading.data} /> : reading && !reading.failure && <Spinner />}
    </Dialog>
  );
}
