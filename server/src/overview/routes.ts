import { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';

import { awardOverviewSchema, overviewExportRequest, periodSchema } from '@tender/models';

import { purchasesIn } from './queries';
import { overviewOf } from './totals';
import { endpoint, type Endpoint } from '../core/endpoint';
import { sendWorkbook } from '../record/routes';

export const overviewRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /awards/overview',
    summary: "Add up a period's awards by supplier and by category, each currency apart",
    access: 'buyer',
    query: periodSchema,
    gives: awardOverviewSchema,
    handle: ({ context, actor, query }) => overviewOf(purchasesIn(context.db, actor.id, query)),
  }),
  endpoint({
    route: 'GET /awards/export',
    summary: "Export a period's awards and their totals as a spreadsheet",
    access: 'buyer',
    query: overviewExportRequest,
    async handle({ context, actor, query, reply }) {
      const bytes = await context.threads.run(actor.id, 'writeOverview', async () => ({
        // Read before the thread's time starts, and handed over slice by slice, as one copy would hold others up.
        slices: ReadableStream.from(await Readable.from(purchasesIn(context.db, actor.id, query)).toArray()),
        request: query,
      }));
      return sendWorkbook(reply, 'Awards', bytes);
    },
  }),
];
