import { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';

import { overviewExportRequest } from '@tender/models';

import { spendIn } from '../../features/decision/spend/queries';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { sendWorkbook } from '../sending';

export const exportRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /awards/export',
    summary: "Export a period's awards and their totals as a spreadsheet",
    access: 'buyer',
    query: overviewExportRequest,
    async handle({ context, actor, query, reply }) {
      const bytes = await context.threads.run(actor.id, 'writeOverview', async () => ({
        // Read before the thread's time starts, and handed over slice by slice, as one copy would hold others up.
        slices: ReadableStream.from(await Readable.from(spendIn(context.db, actor.id, query)).toArray()),
        request: query,
      }));
      return sendWorkbook(reply, 'Awards', bytes);
    },
  }),
];
