import { counted, isolated, pickedFileRefusal, type Attachment } from '@tender/models';
import { useEffect, useState } from 'react';

import { useKeptValues } from '@/hooks/core/useKept';
import { useTask } from '@/hooks/core/useTask';
import { pickFiles, prepareDocuments, type FileSource } from '@/services/device/pickers';
import type { LocalFile } from '@/services/device/types';
import {
  changeFiles,
  contentOf,
  fileChangesIn,
  fileChangesOf,
  filesName,
  forgetFiles,
  pickedFile,
  useContents,
} from '@/stores/unsentFiles';
import { countOf, stillToDo, withCarried, type FileChanges, type PickedFile } from '@/utils/fileChanges';
import type { DroppedFile, QueuedFile } from '@/utils/fileState';
import { reportError } from '@/utils/report';
import type { DraftPart, Task } from '@/utils/viewState';

import { useFileSaving, type FileSave } from './useFileSaving';

export interface FileQueue extends DraftPart {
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
  beginSave: () => FileSave;
}

function summaryOf({ picked, removedIds }: FileChanges): string {
  return Object.entries({ add: picked, remove: removedIds })
    .flatMap(([verb, { length }]) => (length > 0 ? [`${counted(length, 'file')} to ${verb}`] : []))
    .join(', ');
}

/** Looks for the contents of files that were picked before a restart, or in another tab. */
function useMissing(picked: PickedFile[]): (file: PickedFile) => boolean {
  const contents = useContents();
  useEffect(() => {
    for (const file of picked)
      if (!file.isCopy && !(file.key in useContents.getState())) contentOf(file).catch(reportError);
  }, [picked]);
  return ({ key }) => contents[key] === null;
}

/**
 * The files of a tender's form, a bid's or a quote's. Nothing changes on the server until the form is sent. `carried`
 * are an earlier bid's, which wait to be added like picked ones.
 */
export function useFileQueue(
  formId: string | undefined,
  attached: Attachment[],
  carried: Attachment[] = [],
): FileQueue {
  const kept = fileChangesIn(useKeptValues(filesName(formId)));
  const changes = stillToDo(withCarried(kept, carried), attached);
  const hasChanges = countOf(stillToDo(kept, attached)) > 0;
  const [isChangedHere, setChangedHere] = useState(false);
  const isMissing = useMissing(kept.picked);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [forbidden, setForbidden] = useState<FileSource | null>(null);
  const { transfers, beginSave } = useFileSaving(formId);

  function change(edit: (now: FileChanges) => Partial<FileChanges>): void {
    if (!hasChanges) setChangedHere(true);
    changeFiles(formId, (stored) => {
      const now = withCarried(stored, carried);
      return { ...now, ...edit(now) };
    });
  }

  /** Gives the reason if it is not taken. */
  async function add(file: LocalFile): Promise<string[]> {
    const { picked, removedIds } = stillToDo(withCarried(fileChangesOf(formId), carried), attached);
    const isReplaced = (other: PickedFile): boolean => other.name === file.name && (other.isCopy || isMissing(other));
    const others = picked.filter((other) => !isReplaced(other));
    const refusal = pickedFileRefusal(file, attached.length - removedIds.length + others.length);
    if (refusal) return [`${isolated(file.name)}: ${refusal}`];
    const added = await pickedFile(file);
    change((now) => ({ picked: [...now.picked.filter((other) => !isReplaced(other)), added] }));
    return [];
  }

  const pick = useTask(
    async (source: FileSource | DroppedFile[]) => {
      const isDropped = Array.isArray(source);
      const files = await (isDropped ? prepareDocuments(source) : pickFiles(source));
      setForbidden(files || isDropped ? null : source);
      const reasons: string[] = [];
      for (const file of files ?? []) reasons.push(...(await add(file)));
      setRefusals(reasons);
    },
    { readOnly: true },
  );

  return {
    attached,
    queued: changes.picked.map((file) => ({
      ...file,
      ...transfers[file.key],
      isMissing: isMissing(file),
      isUnkept: !file.isCopy && !file.address,
    })),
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
    isRestored: hasChanges && !isChangedHere,
    discard: () => forgetFiles(formId),
    beginSave() {
      change(() => ({}));
      return beginSave();
    },
  };
}
