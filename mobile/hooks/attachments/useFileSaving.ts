import { MAX_FILES, type Attachment, type FileOwner } from '@tender/models';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { WriteOptions } from '@/services/core/writes';
import { attachmentCalls } from '@/services/entities/attachments';
import { changeFiles, contentOf, fileChangesOf } from '@/stores/unsentFiles';
import { asFailure, interrupted } from '@/utils/failure';
import { countOf, isAmong, stillToDo, type FileChanges, type PickedFile } from '@/utils/fileChanges';
import type { QueuedFile } from '@/utils/fileState';

type Transfer = Pick<QueuedFile, 'progress' | 'failure'>;

/** The bid, quote or tender whose files change, as the first call of the Save left it. */
export interface FileTarget extends Pick<WriteOptions, 'replaces' | 'until'> {
  formId: string;
  owner: FileOwner;
  attached: Attachment[];
  onAttached: (attached: Attachment[]) => void;
}

export interface FileSave {
  saveId: string;
  hasWork: boolean;
  /** Makes the changes that the form showed at the start. Says what is left undone, as words to follow "but". */
  finish: (target: FileTarget) => Promise<string | null>;
}

interface Save {
  saveId: string;
  wanted: FileChanges;
  show: (key: string, transfer: Transfer) => void;
}

/** By bid or tender. A Save that waited for an answer stops once a later one, from any form, has taken over. */
const latestSaves = new Map<string, string>();

async function finishSave({ saveId, wanted, show }: Save, target: FileTarget): Promise<string | null> {
  const { formId, owner, replaces, until } = target;
  const options = { replaces, until, saveId };
  latestSaves.set(owner.ownerId, saveId);
  const isLatest = (): boolean => latestSaves.get(owner.ownerId) === saveId;
  let { attached } = target;
  const settle = (now: Attachment[]): void => {
    target.onAttached((attached = now));
    changeFiles(formId, (changes) => ({ ...stillToDo(changes, attached), hasCarried: false }));
  };
  settle(attached);
  const left = fileChangesOf(formId);
  const uploads = left.picked.filter((file) => isAmong(wanted.picked, file));
  const removals = left.removedIds.filter((id) => wanted.removedIds.includes(id));

  async function upload(file: PickedFile): Promise<boolean> {
    const { key } = file;
    const content = file.isCopy ? undefined : await contentOf(file);
    if (!content && !file.isCopy) return false;
    changeFiles(formId, ({ triedBeside }) => ({
      triedBeside: { ...triedBeside, [key]: attached.map(({ id }) => id) },
    }));
    show(key, { progress: 0 });
    try {
      const added = await (content
        ? attachmentCalls.upload(owner, content, key, (progress) => show(key, { progress }), options)
        : attachmentCalls.copy(key, file.name, owner, options));
      changeFiles(formId, ({ picked }) => ({ picked: picked.filter((other) => other.key !== key) }));
      if (isLatest()) settle([...attached, added]);
      return true;
    } catch (error) {
      const failure = asFailure(error);
      if (isLatest()) show(key, failure.kind === 'dropped' ? {} : { failure });
      if (failure.kind === 'dropped') throw failure;
      return false;
    }
  }

  async function uploadAll(): Promise<string | null> {
    let allWent = true;
    for (const file of uploads) {
      if (!isLatest()) throw interrupted();
      if (isAmong(fileChangesOf(formId).picked, file)) allWent = (await upload(file)) && allWent;
    }
    return allWent ? null : 'a file did not upload.';
  }

  async function removeAll(): Promise<string | null> {
    for (const id of removals) {
      if (!isLatest()) throw interrupted();
      if (!fileChangesOf(formId).removedIds.includes(id)) continue;
      const failure = await attachmentCalls.remove(id, options).then(() => null, asFailure);
      if (failure?.kind === 'dropped') throw failure;
      if (failure) return `a file was not removed. ${failure.message}`;
      if (isLatest()) settle(attached.filter((file) => file.id !== id));
    }
    return null;
  }

  // Where there is room, an old file goes only once its replacement is there.
  const [first, second] =
    attached.length + uploads.length > MAX_FILES ? [removeAll, uploadAll] : [uploadAll, removeAll];
  const undone = (await first()) ?? (await second());
  if (!isLatest()) throw interrupted();
  return undone ?? (countOf(fileChangesOf(formId)) > 0 ? 'your later changes to the files are not sent yet.' : null);
}

/** The files' part of a Send or Save, which follows the write of the bid or tender itself. */
export function useFileSaving(formId: string | undefined): {
  transfers: Record<string, Transfer | undefined>;
  beginSave: () => FileSave;
} {
  const [transfers, setTransfers] = useState<Record<string, Transfer>>({});
  const show: Save['show'] = (key, transfer) => setTransfers((all) => ({ ...all, [key]: transfer }));

  function beginSave(): FileSave {
    const save = { saveId: randomUUID(), wanted: fileChangesOf(formId), show };
    setTransfers({});
    return { saveId: save.saveId, hasWork: countOf(save.wanted) > 0, finish: (target) => finishSave(save, target) };
  }

  return { transfers, beginSave };
}
