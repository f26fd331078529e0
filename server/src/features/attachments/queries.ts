import { toTimestamp, type Attachment } from '@tender/models';

import type { Db, Row } from '../../platform/database/tables';

export type AttachmentRow = Row<'attachments'>;

export function attachmentView(file: AttachmentRow): Attachment {
  return {
    id: file.id,
    ownerType: file.ownerType,
    ownerId: file.ownerId,
    uploaderId: file.uploaderId,
    fileName: file.fileName,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    uploadedAt: toTimestamp(file.uploadedAt),
  };
}

/** The caller has shown that the reader may see the owner. */
export function attachmentRowsOf(db: Db, ownerId: string): Promise<AttachmentRow[]> {
  return db.selectFrom('attachments').selectAll().where('ownerId', '=', ownerId).orderBy('num').execute();
}

export async function attachmentsOf(db: Db, ownerId: string): Promise<Attachment[]> {
  return (await attachmentRowsOf(db, ownerId)).map(attachmentView);
}
