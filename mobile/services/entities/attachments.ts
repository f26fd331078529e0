import { quoted, type Attachment, type FileOwner } from '@tender/models';
import type { AxiosRequestConfig } from 'axios';

import { at } from '@/services/core/calls';
import { request, untilStalled } from '@/services/core/http';
import { send, type WriteOptions } from '@/services/core/writes';
import type { LocalFile, RemoteFile } from '@/services/device/types';

/** `pickId` names this pick of the file: however often it is uploaded, it is attached once. */
function upload(
  owner: FileOwner,
  file: LocalFile,
  pickId: string,
  onProgress: (share: number) => void,
  options?: WriteOptions,
): Promise<Attachment> {
  const data = new FormData();
  for (const [name, value] of Object.entries({ ...owner, fileName: file.name })) data.append(name, value);
  data.append('file', file.part);
  const carry = (config: AxiosRequestConfig): Promise<Attachment> =>
    untilStalled((signal, keepAlive) =>
      request({
        ...config,
        data,
        timeout: 0,
        signal,
        onUploadProgress({ progress = 0 }) {
          keepAlive();
          onProgress(progress);
        },
      }),
    );
  return send(
    {
      name: quoted(file.name),
      method: 'POST',
      url: '/attachments',
      subject: `file ${pickId}`,
      secret: true,
      ...options,
    },
    { carry },
  );
}

export const attachmentCalls = {
  upload,
  /** Attaches a file that the server holds already. However often it is sent, its owner gets it once. */
  copy: (id: string, name: string, owner: FileOwner, options?: WriteOptions) =>
    send<Attachment>({
      name: quoted(name),
      method: 'POST',
      url: at`/attachments/${id}/copy`,
      data: owner,
      adds: true,
      ...options,
    }),
  file: ({ id, fileName, mimeType }: Attachment): RemoteFile => ({
    path: at`/attachments/${id}`,
    name: fileName,
    mimeType,
  }),
  remove: (id: string, options?: WriteOptions) =>
    send<void>({ name: 'Removing the file', method: 'DELETE', url: at`/attachments/${id}`, ...options }),
};
