import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const MB = 1024 * 1024;

export const scratchDir = () => mkdtempSync(join(tmpdir(), 'tender-test-'));

/** A file that starts as a PDF does, holds `text`, and is padded to `size` bytes. */
export function pdf(text = 'A made-up document', size = 0) {
  const start = Buffer.from(`%PDF-1.4\n% ${text}\n`);
  return Buffer.concat([start, Buffer.alloc(Math.max(0, size - start.length), ' ')]);
}
