import { orderRequest, recordRequest, referenceText, type ExportRequest } from '@tender/models';
import type { FastifyReply } from 'fastify';

import { orderFacts, recordFacts } from './facts';
import { offerCountOf, openedPart } from '../../features/decision/comparison/queries';
import { Refusal } from '../../platform/refusal';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { sendWorkbook } from '../sending';

function sendExport(reply: FastifyReply, { format }: ExportRequest, name: string, bytes: Uint8Array): FastifyReply {
  return format === 'html' ? reply.type('text/html; charset=utf-8').send(bytes) : sendWorkbook(reply, name, bytes);
}

/** Items times bids. */
const MOST_PRICES = { html: 250_000, xlsx: 1_000_000 };

function requireWritable(prices: number, { format }: ExportRequest): void {
  if (prices <= MOST_PRICES[format]) return;
  const written = (count: number): string => count.toLocaleString('en');
  throw new Refusal(
    422,
    'too_much_work',
    prices <= MOST_PRICES.xlsx
      ? `A printed record holds up to ${written(MOST_PRICES.html)} line prices, and this one has ${written(prices)}. Export it to Excel, which holds them all.`
      : `A record holds up to ${written(MOST_PRICES.xlsx)} line prices, and this one has ${written(prices)}. You can still read each bid's prices on its page, and export each order.`,
  );
}

export const recordRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/record',
    summary: 'Export the comparison and the award as a printable page or a spreadsheet, once opened',
    access: 'buyer',
    query: recordRequest,
    async handle({ context, actor, id, query, reply }) {
      const opened = await openedPart(context, actor, id);
      const { reference, itemCount } = opened.purchase.contest;
      requireWritable(itemCount * offerCountOf(opened), query);
      const bytes = await context.threads.run(actor.id, 'writeRecord', () => recordFacts(context, actor, id, query));
      return sendExport(reply, query, `${referenceText(reference)} record`, bytes);
    },
  }),
  endpoint({
    route: 'GET /bids/:id/order',
    summary: 'Export what a winning bid is to deliver, for its supplier or its buyer',
    access: 'account',
    query: orderRequest,
    async handle({ context, actor, id, query, reply }) {
      const facts = await orderFacts(context, actor, id, query);
      const bytes = await context.threads.run(actor.id, 'writeOrder', () => Promise.resolve(facts));
      return sendExport(reply, query, `${facts.tender.purchaseReference} order`, bytes);
    },
  }),
];
