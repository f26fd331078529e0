import { randomUUID } from 'node:crypto';

import { keepFile, releaseFiles } from './looseFiles';
import type { AttachmentRow } from './queries';
import type { Db } from '../../platform/database/tables';

export type StoredFile = Pick<AttachmentRow, 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256' | 'storageKey'>;
type Placement = Omit<AttachmentRow, keyof StoredFile | 'id' | 'num'>;

export async function insertAttachment(db: Db, file: StoredFile, placement: Placement): Promise<AttachmentRow> {
  const { fileName, mimeType, sizeBytes, sha256, storageKey } = file;
  await keepFile(db, storageKey);
  return db
    .insertInto('attachments')
    .values({ id: randomUUID(), fileName, mimeType, sizeBytes, sha256, storageKey, ...placement })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Removes one attachment, or all of a tender's or a bid's, and says how many there were. */
export async function deleteAttachments(
  db: Db,
  match: Pick<AttachmentRow, 'id'> | Pick<AttachmentRow, 'ownerId'>,
): Promise<number> {
  const removed = await db
    .deleteFrom('attachments')
    .where((eb) => eb.and(match))
    .returning('storageKey')
    .execute();
  await releaseFiles(
    db,
    removed.map(({ storageKey }) => storageKey),
  );
  return removed.length;
}
