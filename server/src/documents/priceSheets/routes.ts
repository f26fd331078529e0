import { linkToken, priceSheetChoicesSchema, priceSheetReadingSchema } from '@tender/models';
import * as z from 'zod';

import type { PriceSheetFacts } from './write';
import { liveLink } from '../../features/invitations/joining';
import { itemsOf } from '../../features/tenders/items/rows';
import { conflict, Refusal } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { Context } from '../../purchase/context';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { sendWorkbook } from '../sending';
import { readUpload } from '../sheets/upload';

async function factsOf(context: Context, { id, title, currency, partialBids }: TenderRow): Promise<PriceSheetFacts> {
  const items = await itemsOf(context.db, id);
  if (items.length === 0) throw conflict('no_items', 'This tender has no item list, so it has no price sheet.');
  return { title, currency, partialBids: Boolean(partialBids), items };
}

/** `askerId` names whose jobs run one at a time. */
function priceSheetOf(context: Context, askerId: string, tender: TenderRow): Promise<Uint8Array> {
  return context.threads.run(askerId, 'writePriceSheet', () => factsOf(context, tender));
}

/** An error's message may quote a cell, which is sealed like a bid, so only its class and its frames go on to the log. */
function withoutMessage(error: Error): never {
  if (error instanceof Refusal) throw error;
  const headLines = error.message.split('\n').length;
  const frames = error.stack?.split('\n').slice(headLines) ?? [];
  throw Object.assign(new Error(), { stack: [`${error.name} while reading a price sheet`, ...frames].join('\n') });
}

export const priceSheetRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/price-sheet',
    summary: 'Download the items as a workbook to fill in with unit prices',
    access: 'account',
    limit: 'spreadsheets',
    async handle({ context, actor, id, reply }) {
      const tender = await visibleTender(context, actor, id);
      return sendWorkbook(reply, 'price-sheet', await priceSheetOf(context, actor.id, tender));
    },
  }),
  endpoint({
    route: 'POST /invite-links/price-sheet',
    summary: 'Download the price sheet of the tender that a link invites to, without an account',
    access: 'anyone',
    limit: 'spreadsheets',
    body: linkToken,
    async handle({ context, body, reply }) {
      const { tender } = await liveLink(context, body.token);
      // All of a buyer's links share one lane, or by making many she could take every thread.
      return sendWorkbook(reply, 'price-sheet', await priceSheetOf(context, tender.buyerId, tender));
    },
  }),
  endpoint({
    route: 'POST /tenders/:id/price-sheet',
    summary:
      'Read the unit prices and notes in a filled-in price sheet; nothing is stored or logged, and no bid is made',
    access: 'account',
    limit: 'spreadsheets',
    onlyReads: true,
    form: priceSheetChoicesSchema.extend({ file: z.file() }),
    gives: priceSheetReadingSchema,
    async handle(call) {
      const terms = await factsOf(call.context, await visibleTender(call.context, call.actor, call.id));
      return readUpload(call, priceSheetChoicesSchema, (file, choices) =>
        call.context.threads
          .run(call.actor.id, 'readPriceSheet', async () => ({ file, terms, choices }))
          .catch(withoutMessage),
      );
    },
  }),
];
