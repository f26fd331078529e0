import { uploadInput, type Attachment } from '@tender/models';
import { randomUUID } from 'expo-crypto';

import type { LocalFile } from '@/services/device/types';

import { keepForm, useUnsentForms } from './unsentForms';

export interface PickedFile {
  key: string;
  name: string;
  size: number;
  /** The server holds its content already, as the attachment whose id is `key`. */
  isCopy?: boolean;
}

/** What a form's next Send or Save does to the files. It is kept, and forgotten, with the unsent forms. */
export interface FileChanges {
  picked: PickedFile[];
  removedIds: string[];
  /** For each file whose upload was tried, by its key: the attachments that were there before. */
  triedBeside: Record<string, string[]>;
  /** An earlier bid's files have been put among `picked`, so one that was taken out stays out. */
  hasCarried?: boolean;
}

const NO_CHANGES: FileChanges = { picked: [], removedIds: [], triedBeside: {} };

/** Contents cannot be stored. They last as long as their entries do in memory: over Back, but not a restart. */
const contents = new WeakMap<PickedFile, LocalFile>();

export function pickedFile(file: LocalFile): PickedFile {
  const picked = { key: randomUUID(), name: file.name, size: file.size };
  contents.set(picked, file);
  return picked;
}

export const contentOf = (picked: PickedFile): LocalFile | undefined => contents.get(picked);

export const isMissing = (picked: PickedFile): boolean => !picked.isCopy && !contentOf(picked);

/** Whether a restart would lose the content of a file that waits in any form. */
export const holdsPickedFiles = ({ forms }: { forms: Record<string, Partial<FileChanges>> }): boolean =>
  Object.entries(forms).some(([name, { picked }]) => name.startsWith(formName('')) && picked?.some(contentOf));

/** Starts a form's files from those of an earlier bid. */
export function withCarried(changes: FileChanges, carried: Attachment[]): FileChanges {
  if (carried.length === 0 || changes.hasCarried) return changes;
  const copies = carried.map(({ id, fileName, sizeBytes }) => ({
    key: id,
    name: fileName,
    size: sizeBytes,
    isCopy: true,
  }));
  return { ...changes, picked: [...copies, ...changes.picked.filter(({ isCopy }) => !isCopy)], hasCarried: true };
}

/** An account has one form for a tender: its terms, or a bid on it. A new tender has no id yet. */
const formName = (tenderId = 'new'): string => `files ${tenderId}`;

export function fileChangesOf(tenderId: string | undefined, { forms } = useUnsentForms.getState()): FileChanges {
  return (forms[formName(tenderId)] as FileChanges | undefined) ?? NO_CHANGES;
}

export const countOf = ({ picked, removedIds }: FileChanges): number => picked.length + removedIds.length;

export function changeFiles(tenderId: string | undefined, edit: (now: FileChanges) => Partial<FileChanges>): void {
  const now = fileChangesOf(tenderId);
  const next = { ...now, ...edit(now) };
  keepForm(formName(tenderId), countOf(next) > 0 || next.hasCarried ? next : undefined);
}

export const forgetFiles = (tenderId: string | undefined): void => keepForm(formName(tenderId));

export function moveNewFilesTo(tenderId: string): void {
  changeFiles(tenderId, () => fileChangesOf(undefined));
  forgetFiles(undefined);
}

const storedName = (name: string): string | undefined => uploadInput.shape.fileName.safeParse(name).data;

/** Leaves out what the server has done already, although its answer never came. */
export function stillToDo({ picked, removedIds, triedBeside }: FileChanges, attached: Attachment[]): FileChanges {
  const hasLanded = ({ key, name, size }: PickedFile): boolean =>
    attached.some(
      ({ id, fileName, sizeBytes }) =>
        triedBeside[key]?.includes(id) === false && fileName === storedName(name) && sizeBytes === size,
    );
  return {
    picked: picked.filter((file) => !hasLanded(file)),
    removedIds: removedIds.filter((removed) => attached.some(({ id }) => id === removed)),
    triedBeside,
  };
}
