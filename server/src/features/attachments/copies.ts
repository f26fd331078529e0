import type { FileOwner } from '@tender/models';

import { withNewFiles } from './looseFiles';
import type { AttachmentRow } from './queries';
import { requireRoom } from './room';
import type { StoredFile } from './rows';
import type { Context } from '../../purchase/context';

/** Stores copies of the files for `attach` to attach. If that fails, they are removed again. */
export function withCopies<Result>(
  context: Context,
  {
    uploaderId,
    ownerType,
    originals,
  }: { uploaderId: string; ownerType: FileOwner['ownerType']; originals: AttachmentRow[] },
  attach: (copies: StoredFile[]) => Promise<Result>,
): Promise<Result> {
  async function copy(newKey: () => Promise<string>): Promise<Result> {
    const bytes = originals.reduce((sum, file) => sum + file.sizeBytes, 0);
    await context.quota.requireRoomFor(context.db, uploaderId, bytes, context.now());
    const copies: StoredFile[] = [];
    for (const file of originals) {
      await requireRoom(context, ownerType, file.sizeBytes);
      const storageKey = await newKey();
      await context.files.copy(file.storageKey, storageKey);
      copies.push({ ...file, storageKey });
    }
    return attach(copies);
  }
  // One at a time, or many could each find room for themselves and together overrun it.
  return context.writers.run(`copies of ${uploaderId}`, () => withNewFiles(context, copy));
}
