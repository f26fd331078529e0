import { useMemo, useState, useSyncExternalStore } from 'react';

import { drafts } from '@/services/core/writes';
import type { Clash, Edit, Fields, Merged } from '@/utils/drafts';
import { plainText, type FieldRules } from '@/utils/fieldRules';
import type { ClashChoice, DraftPart } from '@/utils/viewState';

export interface LaidDraft extends DraftPart {
  /** The draft as it is now, laid over what the server holds. It keeps its identity until either changes. */
  read: () => Merged;
  edit: (edits: Edit[], context?: Fields) => void;
}

function choiceOf(first: Clash, { labelOf, textOf }: FieldRules): Omit<ClashChoice, 'count' | 'choose' | 'chooseAll'> {
  const { name, mine, theirs, source } = first;
  const text = (value: unknown): string => (plainText(value) && textOf?.(name, value)) ?? plainText(value);
  return { label: labelOf?.(name, mine ?? theirs), mine: text(mine), theirs: text(theirs), source };
}

/** A draft over what the server holds. A key does not draw the caller again: only what there is to say of the draft does. */
export function useDraft(name: string | undefined, held: Fields, rules: FieldRules): LaidDraft {
  const read = useMemo(() => drafts.reader(name, held, rules), [name, held, rules]);
  const [isTypedHere, setTypedHere] = useState(false);
  const hasChanges = useSyncExternalStore(drafts.subscribe, () => read().changed.length > 0);
  useSyncExternalStore(drafts.subscribe, () => JSON.stringify([read().clashes[0], read().clashes.length]));
  const { clashes } = read();
  const [first] = clashes;

  return {
    read,
    isRestored: hasChanges && !isTypedHere,
    clash:
      name && first
        ? {
            ...choiceOf(first, rules),
            count: clashes.length,
            choose: (side) => drafts.choose(name, held, [first], side),
            chooseAll: (side) => drafts.choose(name, held, read().clashes, side),
          }
        : undefined,
    discard: () => name && drafts.discard(name),
    edit(edits, context) {
      if (!name) return;
      if (read().changed.length === 0) setTypedHere(true);
      drafts.edit(name, held, edits, context);
    },
  };
}
