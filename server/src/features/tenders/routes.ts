import {
  invitePreviewSchema,
  linkToken,
  cancellationInput,
  categories,
  categorySchema,
  currencySchema,
  draftTerms,
  extensionInput,
  followUpInput,
  historyEntrySchema,
  itemListInput,
  itemListSchema,
  MAX_LIST_BYTES,
  ownTenderDetailSchema,
  pageOf,
  pageRequest,
  savedItemListSchema,
  tenderDetailSchema,
  tenderEdits,
  tenderFilter,
  tenderPageSchema,
  type OwnTenderDetail,
} from '@tender/models';
import * as z from 'zod';

import { cancelTender, extendDeadline, publishTender } from './actions';
import { draftFollowUp, duplicateTender } from './copies';
import { currencies } from './currencies';
import { readOwnTender, readTender } from './detail';
import { createTender, deleteDraft, detachDraft, editTender } from './drafting';
import { readHistory } from './history';
import { readItems, replaceItems, savedItems } from './items/list';
import { browseTenders, listOwnTenders } from './lists';
import { previewLink } from './preview';
import { alreadyDone, endpoint, type Call, type Endpoint } from '../../purchase/endpoint';

/** What every write by which a buyer gets a tender back has in common. */
export const buyersStep = {
  access: 'buyer',
  gives: ownTenderDetailSchema,
  replay: ({ context, actor }: Pick<Call<'buyer'>, 'context' | 'actor'>, tenderId: string): Promise<OwnTenderDetail> =>
    readOwnTender(context, actor, tenderId),
} as const;

export const tenderRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /categories',
    summary: 'List the categories',
    access: 'anyone',
    gives: z.object({ items: z.array(categorySchema) }),
    handle: () => Promise.resolve({ items: [...categories] }),
  }),
  endpoint({
    route: 'GET /currencies',
    summary: 'List the currencies',
    access: 'anyone',
    gives: z.object({ items: z.array(currencySchema) }),
    handle: () => Promise.resolve({ items: currencies() }),
  }),
  endpoint({
    route: 'GET /tenders',
    summary: "List a buyer's purchases by status, or those that a supplier can bid on, soonest first",
    access: 'account',
    query: tenderFilter,
    gives: tenderPageSchema,
    handle: ({ context, actor, query }) =>
      (actor.role === 'buyer' ? listOwnTenders : browseTenders)(context, actor.id, query),
  }),
  endpoint({
    route: 'GET /tenders/:id',
    summary: 'Read a tender; for an invited supplier, this marks the invitation viewed',
    access: 'account',
    gives: tenderDetailSchema,
    handle: ({ context, actor, id }) => readTender(context, actor, id),
  }),
  endpoint({
    route: 'GET /tenders/:id/history',
    summary: "Read the history of a tender's purchase, oldest first",
    access: 'account',
    query: pageRequest,
    gives: pageOf(historyEntrySchema),
    handle: ({ context, actor, id, query }) => readHistory(context, actor, id, query),
  }),
  endpoint({
    ...buyersStep,
    route: 'PATCH /tenders/:id',
    summary: 'Edit the terms, until the first bid',
    body: tenderEdits,
    handle: ({ context, actor, id, body }) => editTender(context, actor, id, body),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders',
    summary: 'Create a draft, which may be incomplete',
    limit: 'drafts',
    body: draftTerms.partial(),
    handle: ({ context, actor, body }) => createTender(context, actor, body),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/publish',
    summary: 'Publish a draft',
    handle: ({ context, actor, id }) => publishTender(context, actor, id),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/extend',
    summary: 'Move the deadline later',
    body: extensionInput,
    handle: ({ context, actor, id, body }) => extendDeadline(context, actor, id, body.deadline),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/cancel',
    summary: 'Cancel a tender; before its deadline, the bids stay sealed for ever',
    body: cancellationInput,
    handle: ({ context, actor, id, body }) => cancelTender(context, actor, id, body.reason),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/duplicate',
    summary: 'Make a new draft with the same terms and files',
    limit: 'uploads',
    handle: ({ context, actor, id }) => duplicateTender(context, actor, id),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/follow-up',
    summary: 'Make the draft of a correction of a published tender, or of a final round of an opened one',
    limit: 'drafts',
    body: followUpInput,
    handle: ({ context, actor, id, body }) => draftFollowUp(context, actor, id, body),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/detach',
    summary: 'Make the draft of a correction a new tender, with a reference of its own',
    handle: ({ context, actor, id }) => detachDraft(context, actor, id),
  }),
  endpoint({
    route: 'DELETE /tenders/:id',
    summary: 'Delete a draft and its files',
    access: 'buyer',
    handle: ({ context, actor, id }) => deleteDraft(context, actor, id),
    replay: alreadyDone,
  }),
  endpoint({
    route: 'GET /tenders/:id/items',
    summary: 'Read the whole item list, in order',
    access: 'account',
    gives: itemListSchema,
    handle: ({ context, actor, id }) => readItems(context, actor, id),
  }),
  endpoint({
    route: 'PUT /tenders/:id/items',
    summary: 'Replace the item list, until the first bid; an empty one makes it a tender with one price',
    access: 'buyer',
    body: itemListInput,
    bodyLimit: MAX_LIST_BYTES,
    gives: savedItemListSchema,
    handle: ({ context, actor, id, body }) => replaceItems(context, actor, id, body.items),
    replay: ({ context, actor, id }) => savedItems(context, actor, id),
  }),
  endpoint({
    route: 'POST /invite-links/preview',
    summary: 'Read the tender that a link invites to, without using the link',
    access: 'anyone',
    body: linkToken,
    gives: invitePreviewSchema,
    handle: ({ context, body }) => previewLink(context, body.token),
  }),
];
