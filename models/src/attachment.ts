import * as z from 'zod';

import { boundedText } from './text';
import { identifier, timestamp } from './wire';

export const MAX_FILE_BYTES = 20_971_520;
export const MAX_FILES = 10;

/** The allowed types, by file name extension. */
export const fileTypes = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
} as const;

const ALLOWED_TYPES = 'Only PDF, DOCX, XLSX, JPG and PNG files are allowed.';

export const fileRefusals = {
  type: ALLOWED_TYPES,
  password: `This file probably has a password, or is an older DOC or XLS. Save a copy without a password. ${ALLOWED_TYPES}`,
  size: 'This file is too large. A file can be at most 20 MB.',
  count: `At most ${MAX_FILES} files can be attached.`,
} as const;

export function mimeTypeOfName(fileName: string): string | undefined {
  return Object.entries(fileTypes).find(([extension]) => fileName.toLowerCase().endsWith(`.${extension}`))?.[1];
}

/** Why a picked file cannot join `attachedCount` others, if it cannot. The server also checks the content. */
export function pickedFileRefusal(file: { name: string; size: number }, attachedCount: number): string | null {
  if (!mimeTypeOfName(file.name)) return fileRefusals.type;
  if (file.size > MAX_FILE_BYTES) return fileRefusals.size;
  return attachedCount >= MAX_FILES ? fileRefusals.count : null;
}

export const fileOwnerSchema = z.object({
  ownerType: z.enum(['tender', 'bid'], { error: 'Send ownerType, tender or bid, before the file.' }),
  ownerId: identifier,
});
export type FileOwner = z.infer<typeof fileOwnerSchema>;

export const uploadInput = fileOwnerSchema.extend({ fileName: boundedText('The file name', { min: 1, max: 255 }) });
export type UploadInput = z.infer<typeof uploadInput>;

export const attachmentSchema = fileOwnerSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  uploaderId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  uploadedAt: timestamp,
});
export type Attachment = z.infer<typeof attachmentSchema>;
