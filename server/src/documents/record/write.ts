// These run in a worker thread.
import type { ExportRequest } from '@tender/models';

import { recordOf } from './content';
import type { RecordDocument } from './document';
import type { OrderFacts, RecordFacts } from './facts';
import { recordAsHtml } from './html';
import { orderOf } from './order';

async function written(document: RecordDocument, { format }: ExportRequest): Promise<Uint8Array> {
  return (format === 'html' ? recordAsHtml : (await import('./xlsx')).recordAsXlsx)(document);
}

export const writeRecord = async (facts: RecordFacts): Promise<Uint8Array> =>
  written(await recordOf(facts), facts.request);
export const writeOrder = (facts: OrderFacts): Promise<Uint8Array> => written(orderOf(facts), facts.request);
