import { randomBytes } from 'node:crypto';
import { appendFile, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileOwner } from '@tender/models';
import pLimit from 'p-limit';

export const MB = 1024 * 1024;
const RESERVE_BYTES = 4 * MB;

/** What a new file must leave free: a share of a small disk, or so many bytes. Bids come first, and the database before them. */
const keptFree: Record<FileOwner['ownerType'], { share: number; bytes: number }> = {
  tender: { share: 0.2, bytes: 500 * MB },
  bid: { share: 0.05, bytes: 100 * MB },
};

export const isFullDisk = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/.test(String(error.code));

/** The free space on the disk that holds the data folder. */
export class Room {
  private readonly reserve: string;
  private readonly inTurn = pLimit(1);

  constructor(private readonly dataDir: string) {
    this.reserve = join(dataDir, 'reserve');
  }

  async isWritable(): Promise<boolean> {
    const { bavail, bsize } = await statfs(this.dataDir);
    return bavail * bsize >= MB;
  }

  async fits(ownerType: FileOwner['ownerType'], incomingBytes: number): Promise<boolean> {
    const { bavail, blocks, bsize } = await statfs(this.dataDir);
    const { share, bytes } = keptFree[ownerType];
    return bavail * bsize - incomingBytes >= Math.min(blocks * bsize * share, bytes);
  }

  /** Removing a file begins with a write to the database. On a full disk, a reserve file gives way to that write. */
  async freeing<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (!isFullDisk(error)) throw error;
      return this.inTurn(async () => {
        await rm(this.reserve, { force: true });
        return work().finally(() => this.fillReserve());
      });
    }
  }

  keepReserve(): Promise<void> {
    return this.inTurn(() => this.fillReserve());
  }

  /** As far as there is room. The bytes are random, since a disk that compresses would store no zeros. */
  private async fillReserve(): Promise<void> {
    const { size } = await stat(this.reserve).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return { size: 0 };
      throw error;
    });
    if (size >= RESERVE_BYTES) return;
    await appendFile(this.reserve, randomBytes(RESERVE_BYTES - size)).catch((error: unknown) => {
      if (!isFullDisk(error)) throw error;
    });
  }
}
