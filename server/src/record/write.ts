import { recordOf } from './content';
import type { RecordFacts } from './facts';
import { recordAsHtml } from './html';

/** Runs in a worker thread. */
export async function writeRecord(facts: RecordFacts): Promise<Uint8Array> {
  const write = facts.request.format === 'html' ? recordAsHtml : (await import('./xlsx')).recordAsXlsx;
  return write(recordOf(facts));
}
