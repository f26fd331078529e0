import type { Attachment, FileOwner } from '@tender/models';

import { at, send } from '@/services/core/calls';
import { request, untilStalled } from '@/services/core/http';
import type { LocalFile, RemoteFile } from '@/services/device/types';

function upload(
  owner: FileOwner,
  file: LocalFile,
  retryKey: string,
  onProgress: (share: number) => void,
): Promise<Attachment> {
  const data = new FormData();
  for (const [name, value] of Object.entries({ ...owner, fileName: file.name })) data.append(name, value);
  data.append('file', file.part);
  return untilStalled((signal, keepAlive) =>
    request({
      method: 'POST',
      url: '/attachments',
      data,
      headers: { 'Idempotency-Key': retryKey },
      timeout: 0,
      signal,
      onUploadProgress({ progress = 0 }) {
        keepAlive();
        onProgress(progress);
      },
    }),
  );
}

export const attachmentCalls = {
  upload,
  file: ({ id, fileName, mimeType }: Attachment): RemoteFile => ({
    path: at`/attachments/${id}`,
    name: fileName,
    mimeType,
  }),
  remove: (id: string) => send<void>('DELETE', at`/attachments/${id}`),
};
