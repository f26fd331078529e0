import type { Readable } from 'node:stream';

/** Where the bytes of attachments live. A stored file never changes. */
export interface FileStore {
  /** Takes over a local file. Once this resolves, the file survives a crash. */
  put(key: string, localPath: string): Promise<void>;
  copy(fromKey: string, toKey: string): Promise<void>;
  read(key: string): Promise<Readable>;
  /** Succeeds if the file is already gone. */
  remove(key: string): Promise<void>;
}
