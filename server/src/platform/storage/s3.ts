import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { urlToHttpOptions } from 'node:url';

import { MINUTE, SECOND } from '@tender/models';
import { Client } from 'minio';

import type { FileStore } from './fileStore';
import { StartupError } from '../startupError';

export interface S3Settings {
  /** The store's address, with the bucket as its path. */
  url: URL;
  accessKey: string;
  secretKey: string;
  region: string;
}

type Request = (options: RequestOptions, onResponse?: (response: IncomingMessage) => void) => ClientRequest;

/** Requests that fail once the store has been silent for `timeout`. The S3 client has no such option. */
function impatient(transport: typeof http | typeof https, timeout: number): Request {
  return (options, onResponse) => {
    const request = transport.request({ ...options, timeout }, onResponse);
    return (
      request
        .on('timeout', () =>
          request.destroy(Object.assign(new Error('The file store is silent.'), { code: 'ETIMEDOUT' })),
        )
        // A download also falls silent while it waits for a slow reader.
        .on('response', () => request.setTimeout(MINUTE))
    );
  };
}

/** One streamed PUT. The client would hold the whole file in memory, or send parts, which needs a further right. */
async function putFile(request: Request, signedUrl: string, path: string): Promise<void> {
  const headers = { 'content-length': (await stat(path)).size };
  const put = request({ ...urlToHttpOptions(new URL(signedUrl)), method: 'PUT', headers });
  const answered = once(put, 'response') as Promise<[IncomingMessage]>;
  const [[response]] = await Promise.all([answered, pipeline(createReadStream(path), put)]);
  if (response.resume().statusCode !== 200)
    throw new Error(`The file store answered ${response.statusCode} to a file.`);
}

export async function openS3Store(
  { url, accessKey, secretKey, region }: S3Settings,
  timeout = 15 * SECOND,
): Promise<FileStore> {
  const bucket = url.pathname.replaceAll('/', '');
  const useSSL = url.protocol === 'https:';
  const request = impatient(useSSL ? https : http, timeout);
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL,
    transport: { request: request as typeof http.request },
    accessKey,
    secretKey,
    region,
  });
  const exists = await client.bucketExists(bucket).catch((error: unknown) => {
    throw new StartupError('The file store at S3_URL cannot be used', error);
  });
  if (!exists) throw new StartupError(`S3_URL names the bucket "${bucket}", which does not exist.`);

  return {
    put: async (key, localPath) => putFile(request, await client.presignedPutObject(bucket, key), localPath),
    copy: async (fromKey, toKey) => void (await client.copyObject(bucket, toKey, `/${bucket}/${fromKey}`)),
    read: (key) => client.getObject(bucket, key),
    remove: (key) => client.removeObject(bucket, key),
  };
}
