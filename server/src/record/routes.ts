import { fileTypes, recordRequest } from '@tender/models';
import { create as contentDisposition } from 'content-disposition';

import { recordFacts } from './facts';
import { endpoint, type Endpoint } from '../core/endpoint';

export const recordRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/record',
    summary: 'Export the comparison and the award as a printable page or a spreadsheet, once opened',
    access: 'buyer',
    query: recordRequest,
    async handle({ context, actor, id, query, reply }) {
      const bytes = await context.threads.run(actor.id, 'writeRecord', () => recordFacts(context, actor, id, query));
      if (query.format === 'html') return reply.type('text/html; charset=utf-8').send(bytes);
      return reply
        .type(fileTypes.xlsx)
        .header('content-disposition', contentDisposition('tender-record.xlsx'))
        .send(bytes);
    },
  }),
];
