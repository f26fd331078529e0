import { priceSheetChoicesSchema, priceSheetReadingSchema } from '@tender/models';
import * as z from 'zod';

import type { PriceSheetFacts } from './write';
import { itemsOf } from '../../features/tenders/items/rows';
import { conflict, Refusal } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import { endpoint, type Call, type Endpoint } from '../../purchase/endpoint';
import { sendWorkbook } from '../sending';
import { readUpload } from '../sheets/upload';

async function factsOf({ context, actor, id }: Call<'account'>): Promise<PriceSheetFacts> {
  const { title, currency, partialBids } = await visibleTender(context, actor, id);
  const items = await itemsOf(context.db, id);
  if (items.length === 0) throw conflict('no_items', 'This tender has no item list, so it has no price sheet.');
  return { title, currency, partialBids: Boolean(partialBids), items };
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
    async handle(call) {
      const facts = await factsOf(call);
      const bytes = await call.context.threads.run(call.actor.id, 'writePriceSheet', async () => facts);
      return sendWorkbook(call.reply, 'price-sheet', bytes);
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
      const terms = await factsOf(call);
      return readUpload(call, priceSheetChoicesSchema, (file, choices) =>
        call.context.threads
          .run(call.actor.id, 'readPriceSheet', async () => ({ file, terms, choices }))
          .catch(withoutMessage),
      );
    },
  }),
];
