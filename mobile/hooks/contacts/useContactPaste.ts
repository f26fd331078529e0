import { counted, type Contact, type ContactReading } from '@tender/models';

import { useKept } from '@/hooks/core/useKept';
import { useLookup } from '@/hooks/core/useLookup';
import { useSettled } from '@/hooks/core/useSettled';
import { useTask } from '@/hooks/core/useTask';
import { drafts } from '@/services/core/writes';
import { contactCalls } from '@/services/entities/contacts';
import type { Remote, Task } from '@/utils/viewState';

const PAUSE = 300;
const DRAFT = 'pasted contacts';

interface ContactPaste {
  text: string;
  setText: (text: string) => void;
  /** What the server makes of the text as it stands, once there is one. */
  reading: Remote<ContactReading> | undefined;
  save: Task;
}

export function useContactPaste(onSaved: (contacts: Contact[]) => void): ContactPaste {
  const [text, changeText] = useKept<string>(DRAFT, '');
  const settled = useSettled(text, PAUSE);
  const lookup = useLookup(settled, contactCalls.readPaste);
  const reading = settled === text ? lookup : { ...lookup, data: undefined, failure: undefined };

  async function save(): Promise<Contact[]> {
    const understood = (reading.data?.contacts ?? []).map(({ name, email, note }) => ({ name, email, note }));
    return (await contactCalls.save(understood, { drafts: [drafts.forSending(DRAFT)] })).items;
  }

  return {
    text,
    setText: (typed) => changeText(() => typed),
    reading: text.trim() ? reading : undefined,
    save: useTask(save, { done: ({ length }) => `Saved ${counted(length, 'supplier')}`, onDone: onSaved }),
  };
}
