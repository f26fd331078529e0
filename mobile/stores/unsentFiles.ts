import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { draftName } from '@/services/core/drafts';
import { drafts, outbox } from '@/services/core/writes';
import { fileShelf } from '@/services/device/fileShelf';
import type { LocalFile } from '@/services/device/types';
import type { Fields } from '@/utils/drafts';
import { countOf, NO_CHANGES, type FileChanges, type PickedFile } from '@/utils/fileChanges';
import { reportError } from '@/utils/report';

const KIND = 'files';

/** A form goes by the id of its tender, whose terms or bid it holds, or by that of its quote. */
export const filesName = (formId: string | undefined): string => draftName(KIND, formId);

export const fileChangesIn = (values: Fields | undefined): FileChanges => ({ ...NO_CHANGES, ...values });
export const fileChangesOf = (formId: string | undefined): FileChanges =>
  fileChangesIn(drafts.values(filesName(formId)));

/** The contents that this tab has at hand, by the picked file's key. Null is for one that the device no longer has. */
export const useContents = create<Record<string, LocalFile | null>>(() => ({}));

export const closeFiles = (): void => useContents.setState({}, true);

export async function pickedFile(file: LocalFile): Promise<PickedFile> {
  const picked = { key: randomUUID(), name: file.name, size: file.size, address: await fileShelf.put(file) };
  useContents.setState({ [picked.key]: file });
  return picked;
}

export async function contentOf({ key, name, address }: PickedFile): Promise<LocalFile | undefined> {
  const content =
    useContents.getState()[key] ?? (address === undefined ? undefined : await fileShelf.get(address, name));
  useContents.setState({ [key]: content ?? null });
  return content;
}

const allPicked = (): PickedFile[] =>
  [...outbox.records.drafts.store.getState().values.keys()]
    .filter((name) => name.startsWith(filesName('')))
    .flatMap((name) => fileChangesIn(drafts.values(name)).picked);

/** Whether a restart would lose the content of a file that waits in any form. */
export const holdsUnkeptFiles = (): boolean =>
  allPicked().some(({ key, address }) => address === undefined && useContents.getState()[key]);

/** Clears away the contents that no form waits with: all of them, or those among `dropped`. */
export function tidyFiles(dropped?: PickedFile[]): Promise<void> {
  const isSuspect = (address: string): boolean => dropped?.some((file) => file.address === address) ?? true;
  return fileShelf.removeWhere(
    (address) => isSuspect(address) && !allPicked().some((file) => file.address === address),
  );
}

export function changeFiles(formId: string | undefined, edit: (now: FileChanges) => Partial<FileChanges>): void {
  const before = fileChangesOf(formId).picked;
  drafts.keep(filesName(formId), (values) => {
    const now = fileChangesIn(values);
    const next = { ...now, ...edit(now) };
    return countOf(next) > 0 || next.hasCarried ? next : {};
  });
  const dropped = before.filter(({ key }) => !allPicked().some((file) => file.key === key));
  if (dropped.length > 0) tidyFiles(dropped).catch(reportError);
}

export const forgetFiles = (formId: string | undefined): void =>
  changeFiles(formId, () => ({ ...NO_CHANGES, hasCarried: false }));
