import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MultipartFile } from '@fastify/multipart';
import {
  fieldMessages,
  fileRefusals,
  fileTypes,
  mimeTypeOfName,
  MINUTE,
  uploadInput,
  type FileOwner,
  type UploadInput,
} from '@tender/models';
import type { FastifyRequest } from 'fastify';

import type { StoredFile } from './rows';
import { ignoring } from '../../platform/expected';
import { filePartOf, isSendersFault } from '../../platform/filePart';
import { invalid, Refusal } from '../../platform/refusal';
import type { Context } from '../../purchase/context';

/** Far longer than a connection may stay silent. */
const ABANDONED_AFTER = 10 * MINUTE;

export interface StagedUpload {
  path: string;
  owner: FileOwner;
  file: Omit<StoredFile, 'storageKey'>;
}

const malformed = (): Refusal =>
  invalid({ file: 'Send multipart form data with ownerType, ownerId and then one whole file.' });

function fieldsOf(part: MultipartFile): UploadInput {
  const text = (name: string): unknown => {
    const field = part.fields[name];
    return field && 'value' in field ? field.value : undefined;
  };
  const parsed = uploadInput.safeParse({
    ownerType: text('ownerType'),
    ownerId: text('ownerId'),
    fileName: text('fileName') ?? part.filename,
  });
  if (!parsed.success) throw invalid(fieldMessages(parsed.error.issues));
  return parsed.data;
}

/** Streams the part to disk, hashing it on the way. */
async function saveTo(path: string, part: MultipartFile): Promise<Pick<StoredFile, 'sizeBytes' | 'sha256'>> {
  const hash = createHash('sha256');
  const output = createWriteStream(path, { mode: 0o600 });
  await pipeline(
    part.file,
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
    },
    output,
  ).catch((error: unknown) => {
    throw isSendersFault(error) ? malformed() : error;
  });
  // The parser cuts a file at the limit and carries on as if nothing were wrong.
  if (part.file.truncated) throw new Refusal(413, 'file_too_large', fileRefusals.size);
  return { sizeBytes: output.bytesWritten, sha256: hash.digest('hex') };
}

/** The content decides the type. A name that claims no allowed type gets the true extension, so it cannot run as a program. */
async function identify(path: string, givenName: string): Promise<Pick<StoredFile, 'fileName' | 'mimeType'>> {
  const { trueExtension } = await import('./fileType');
  const extension = await trueExtension(path, givenName);
  const fileName = givenName.replace(/[\\/\p{Cc}\p{Bidi_Control}]/gu, '_');
  return { fileName: mimeTypeOfName(fileName) ? fileName : `${fileName}.${extension}`, mimeType: fileTypes[extension] };
}

/** Receives and checks a request's file, hands it to `work`, and leaves nothing behind. */
export async function withUpload<Result>(
  context: Context,
  request: FastifyRequest,
  work: (upload: StagedUpload) => Promise<Result>,
): Promise<Result> {
  const part = await filePartOf(request);
  if (!part) throw malformed();
  const path = join(context.stagingDir, randomUUID());
  try {
    const content = await saveTo(path, part);
    const { fileName, ...owner } = fieldsOf(part);
    return await work({ path, owner, file: { ...content, ...(await identify(path, fileName)) } });
  } finally {
    await rm(path, { force: true });
  }
}

/** Removes what a killed server was receiving. A file's time is the machine's, so the real clock judges it. */
export async function removeAbandonedUploads({ stagingDir }: Context): Promise<void> {
  for (const name of await readdir(stagingDir)) {
    const path = join(stagingDir, name);
    const file = await stat(path).catch(ignoring('ENOENT'));
    if (file && file.mtimeMs < Date.now() - ABANDONED_AFTER) await rm(path, { force: true });
  }
}
