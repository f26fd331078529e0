import { uploadInput, type Attachment } from '@tender/models';

export interface PickedFile {
  key: string;
  name: string;
  size: number;
  /** Where the device keeps its content, if it can. */
  address?: string;
  /** The server holds its content already, as the attachment whose id is `key`. */
  isCopy?: boolean;
}

/** What a form's next Send or Save does to the files. */
export type FileChanges = {
  picked: PickedFile[];
  removedIds: string[];
  /** For each file whose upload was tried, by its key: the attachments that were there before. */
  triedBeside: Record<string, string[]>;
  /** An earlier bid's files have been put among `picked`, so one that was taken out stays out. */
  hasCarried?: boolean;
};

export const NO_CHANGES: FileChanges = { picked: [], removedIds: [], triedBeside: {} };

export const countOf = ({ picked, removedIds }: FileChanges): number => picked.length + removedIds.length;

export const isAmong = (files: PickedFile[], { key }: PickedFile): boolean => files.some((file) => file.key === key);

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

/** The same changes, made to a copy of the tender, whose files have ids of their own. */
export function forCopy(changes: FileChanges, originals: Attachment[], copies: Attachment[]): FileChanges {
  const { picked, removedIds } = stillToDo(changes, originals);
  const unmatched = new Set(copies);
  const copiedIds = originals.flatMap(({ id, fileName, sizeBytes }) => {
    const copy = [...unmatched].find((file) => file.fileName === fileName && file.sizeBytes === sizeBytes);
    return copy && unmatched.delete(copy) && removedIds.includes(id) ? [copy.id] : [];
  });
  return { picked, removedIds: copiedIds, triedBeside: {} };
}
