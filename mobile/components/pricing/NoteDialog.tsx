import { countCharacters, MAX_LINE_NOTE } from '@tender/models';

import { Dialog } from '@/components/dialogs/Dialog';
import { Labelled } from '@/components/form/Labelled';
import { TextBox } from '@/components/form/TextBox';
import { ItemLabel } from '@/components/items/ItemLabel';
import type { FormLine } from '@/utils/typedLines';

interface NoteDialogProps {
  line: FormLine;
  number: number;
  onNote: (note: string) => void;
  onClose: () => void;
}

/** An item in full, with the supplier's note on it. */
export function NoteDialog({ line: { item, note }, number, onNote, onClose }: NoteDialogProps) {
  const length = countCharacters(note);
  const counter = `${length} / ${MAX_LINE_NOTE}`;
  const isTooLong = length > MAX_LINE_NOTE;
  return (
    <Dialog title={`Line ${number}`} closeLabel="Done" onClose={onClose}>
      <ItemLabel item={item} number={number} />
      <Labelled
        label="Note on this line"
        hint={`Such as another make, or a pack size. ${counter}`}
        error={isTooLong ? `Too long: ${counter}` : undefined}
      >
        <TextBox aria-label="Note on this line" multiline value={note} invalid={isTooLong} onChangeText={onNote} />
      </Labelled>
    </Dialog>
  );
}
