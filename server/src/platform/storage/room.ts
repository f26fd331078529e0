import { randomBytes } from 'node:crypto';
import { statfsSync, type StatsFs } from 'node:fs';
import { appendFile, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileOwner } from '@tender/models';
import pLimit from 'p-limit';

export const MB = 1024 * 1024;
const RESERVE_BYTES = 4 * MB;

/** A step is a small write that is no bid, and `tender` stands for any large one. */
type Use = FileOwner['ownerType'] | 'step';

/** What each use must leave free: a share of a small disk, or so many bytes. The last of it is for ordinary bids. */
const keptFree: Record<Use, { share: number; bytes: number }> = {
  tender: { share: 0.2, bytes: 500 * MB },
  step: { share: 0.1, bytes: 250 * MB },
  bid: { share: 0.05, bytes: 100 * MB },
};

function leavesEnough({ bavail, blocks, bsize }: StatsFs, use: Use, incomingBytes: number): boolean {
  const { share, bytes } = keptFree[use];
  return bavail * bsize - incomingBytes >= Math.min(blocks * bsize * share, bytes);
}

export const isFullDisk = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/.test(String(error.code));

/** The free space on the disk that holds the data folder. */
export class Room {
  private readonly reserve: string;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly dataDir: string,
    private readonly contents: { holdsDatabase: boolean },
  ) {
    this.reserve = join(dataDir, 'reserve');
  }

  async isWritable(): Promise<boolean> {
    const { bavail, bsize } = await statfs(this.dataDir);
    return bavail * bsize >= MB;
  }

  async fits(use: Use, incomingBytes: number): Promise<boolean> {
    return leavesEnough(await statfs(this.dataDir), use, incomingBytes);
  }

  /** Asked within a transaction, which may wait for nothing. SQLite writes rows twice: to its log, then to its file. */
  fitsRows(use: Use, incomingBytes: number): boolean {
    return !this.contents.holdsDatabase || leavesEnough(statfsSync(this.dataDir), use, 2 * incomingBytes);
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
