import { counted, isolated, pickedFileRefusal, type Attachment } from '@tender/models';
import { useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { pickFiles, prepareDocuments, type FileSource } from '@/services/device/pickers';
import type { LocalFile } from '@/services/device/types';
import {
  changeFiles,
  contentOf,
  countOf,
  fileChangesOf,
  forgetFiles,
  isMissing,
  pickedFile,
  stillToDo,
  withCarried,
  type FileChanges,
} from '@/stores/unsentFiles';
import { useUnsentForms } from '@/stores/unsentForms';
import type { DroppedFile, QueuedFile } from '@/utils/fileState';
import type { Task } from '@/utils/viewState';

import { useFileSaving, type FileSave } from './useFileSaving';

type Discard = (() => void) | undefined;

export interface FileQueue {
  attached: Attachment[];
  queued: QueuedFile[];
  /** The attached files that the next Send or Save removes. */
  removedIds: string[];
  /** "2 files to add, 1 file to remove", or nothing. */
  summary: string;
  /** Why the last picked files were not taken. */
  refusals: string[];
  /** The source for which permission was just refused. */
  forbidden: FileSource | null;
  pick: Task<[FileSource | DroppedFile[]]>;
  drop: (key: string) => void;
  toggleRemoval: (id: string) => void;
  /** Extends a form's `discard` to the files that it opened with. */
  discardWith: (discardTyped: Discard) => Discard;
  beginSave: () => FileSave;
}

function summaryOf({ picked, removedIds }: FileChanges): string {
  return Object.entries({ add: picked, remove: removedIds })
    .flatMap(([verb, { length }]) => (length > 0 ? [`${counted(length, 'file')} to ${verb}`] : []))
    .join(', ');
}

/**
 * The files of a tender's form, or of the bid on it. Nothing changes on the server until the form is sent. `carried`
 * are an earlier bid's, which wait to be added like picked ones.
 */
export function useFileQueue(
  tenderId: string | undefined,
  attached: Attachment[],
  carried: Attachment[] = [],
): FileQueue {
  const kept = useUnsentForms((state) => fileChangesOf(tenderId, state));
  const changes = stillToDo(withCarried(kept, carried), attached);
  const [wasRestored, setWasRestored] = useState(countOf(stillToDo(kept, attached)) > 0);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [forbidden, setForbidden] = useState<FileSource | null>(null);
  const { transfers, beginSave } = useFileSaving(tenderId);
  const change = (edit: (now: FileChanges) => Partial<FileChanges>): void =>
    changeFiles(tenderId, (stored) => {
      const now = withCarried(stored, carried);
      return { ...now, ...edit(now) };
    });

  /** Gives the reason if it is not taken. */
  function add(file: LocalFile): string[] {
    const { picked, removedIds } = stillToDo(withCarried(fileChangesOf(tenderId), carried), attached);
    const others = picked.filter((other) => contentOf(other) || other.name !== file.name);
    const refusal = pickedFileRefusal(file, attached.length - removedIds.length + others.length);
    if (refusal) return [`${isolated(file.name)}: ${refusal}`];
    change(() => ({ picked: [...others, pickedFile(file)] }));
    return [];
  }

  const pick = useTask(
    async (source: FileSource | DroppedFile[]) => {
      const isDropped = Array.isArray(source);
      const files = await (isDropped ? prepareDocuments(source) : pickFiles(source));
      setForbidden(files || isDropped ? null : source);
      setRefusals((files ?? []).flatMap(add));
    },
    { readOnly: true },
  );

  return {
    attached,
    queued: changes.picked.map((file) => ({ ...file, ...transfers[file.key], isMissing: isMissing(file) })),
    removedIds: changes.removedIds,
    summary: summaryOf(changes),
    refusals,
    forbidden,
    pick,
    drop: (key) => change(({ picked }) => ({ picked: picked.filter((file) => file.key !== key) })),
    toggleRemoval: (id) =>
      change(({ removedIds }) => ({
        removedIds: removedIds.includes(id) ? removedIds.filter((other) => other !== id) : [...removedIds, id],
      })),
    discardWith(discardTyped) {
      if (!discardTyped && !wasRestored) return undefined;
      return () => {
        discardTyped?.();
        forgetFiles(tenderId);
        setWasRestored(false);
      };
    },
    beginSave() {
      changeFiles(tenderId, (stored) => withCarried(stored, carried));
      return beginSave();
    },
  };
}
