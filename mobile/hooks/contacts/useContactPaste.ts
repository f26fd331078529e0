import { counted, type Contact, type ContactReading } from '@tender/models';
import { useState } from 'react';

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
  takeNameFrom: (columns: number[]) => void;
  save: Task;
}

export function useContactPaste(onSaved: (contacts: Contact[]) => void): ContactPaste {
  const [text, changeText] = useKept<string>(DRAFT, '');
  const settled = useSettled(text, PAUSE);
  // Mending a row keeps her choice. It ends when the first line changes, as the columns may then be others.
  const [choice, setChoice] = useState<{ firstLine: string; columns: number[] }>();
  const [firstLine = ''] = settled.split('\n', 1);
  const paste = { text: settled, nameColumns: choice?.firstLine === firstLine ? choice.columns : undefined };
  const lookup = useLookup(settled && JSON.stringify(paste), () => contactCalls.readPaste(paste));
  const reading = settled === text ? lookup : { ...lookup, data: undefined, failure: undefined };

  async function save(): Promise<Contact[]> {
    const understood = (reading.data?.contacts ?? []).map(({ name, email, note }) => ({ name, email, note }));
    return (await contactCalls.save(understood, { drafts: [drafts.forSending(DRAFT)] })).items;
  }

  return {
    text,
    setText: (typed) => changeText(() => typed),
    reading: text.trim() ? reading : undefined,
    takeNameFrom: (columns) => setChoice({ firstLine, columns }),
    save: useTask(save, { done: ({ length }) => `Saved ${counted(length, 'supplier')}`, onDone: onSaved }),
  };
}
