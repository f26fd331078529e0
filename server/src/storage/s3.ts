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

/** The smallest part that S3 allows. The client holds one part in memory. */
const PART_BYTES = 5 * 1024 * 1024;

export async function openS3Store({ url, accessKey, secretKey, region }: S3Settings): Promise<FileStore> {
  const bucket = url.pathname.replaceAll('/', '');
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port),
    useSSL: url.protocol === 'https:',
    partSize: PART_BYTES,
    accessKey,
    secretKey,
    region,
  });
  const exists = await client.bucketExists(bucket).catch((error: unknown) => {
    throw new StartupError('The file store at S3_URL cannot be used', error);
  });
  if (!exists) throw new StartupError(`S3_URL names the bucket "${bucket}", which does not exist.`);

  return {
    put: async (key, localPath) => void (await client.fPutObject(bucket, key, localPath)),
    copy: async (fromKey, toKey) => void (await client.copyObject(bucket, toKey, `/${bucket}/${fromKey}`)),
    read: (key) => client.getObject(bucket, key),
    remove: (key) => client.removeObject(bucket, key),
  };
}
