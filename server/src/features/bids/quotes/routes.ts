import { MAX_LIST_BYTES, pageOf, quoteEdits, quoteInput, quoteSchema } from '@tender/models';

import { editQuote, enterQuote, removeQuote } from './actions';
import { listQuotes, readQuote } from './queries';
import { alreadyDone, endpoint, type Endpoint } from '../../../purchase/endpoint';

export const quoteRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/quotes',
    summary: 'List all the quotes that you have entered for a purchase',
    access: 'buyer',
    gives: pageOf(quoteSchema),
    handle: ({ context, actor, id }) => listQuotes(context, actor, id),
  }),
  endpoint({
    route: 'POST /tenders/:id/quotes',
    summary: 'Enter an offer that reached you outside the app, for your own comparison',
    access: 'buyer',
    body: quoteInput,
    bodyLimit: MAX_LIST_BYTES,
    gives: quoteSchema,
    handle: ({ context, actor, id, body }) => enterQuote(context, actor, id, body),
    replay: ({ context, actor }, quoteId) => readQuote(context, actor, quoteId),
  }),
  endpoint({
    route: 'PATCH /quotes/:id',
    summary: 'Change a quote, or confirm one that was carried over a change of the terms',
    access: 'buyer',
    body: quoteEdits,
    bodyLimit: MAX_LIST_BYTES,
    gives: quoteSchema,
    handle: ({ context, actor, id, body }) => editQuote(context, actor, id, body),
    replay: ({ context, actor, id }) => readQuote(context, actor, id),
  }),
  endpoint({
    route: 'DELETE /quotes/:id',
    summary: 'Remove a quote and its files',
    access: 'buyer',
    handle: ({ context, actor, id }) => removeQuote(context, actor, id),
    replay: alreadyDone,
  }),
];
