import type {
  AwardInput,
  BrowsedTender,
  CancellationInput,
  CompletionInput,
  Currency,
  FallThroughInput,
  FollowUpInput,
  HistoryEntry,
  OwnTenderDetail,
  OwnTenderPage,
  Page,
  PriceGrid,
  RecordRequest,
  TenderDetail,
  TenderEdits,
  TenderFilter,
  Terms,
} from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

const step = (name: string, id: string, move: string, data?: object) =>
  send<OwnTenderDetail>({ name, method: 'POST', url: at`/tenders/${id}/${move}`, data });

/** A tender's edits and its publishing overrule one another. */
export const tenderSubject = (id: string): string => `tender ${id}`;

const edit = (id: string, data: TenderEdits, options?: WriteOptions) =>
  send<OwnTenderDetail>({
    name: 'Saving the tender',
    method: 'PATCH',
    url: at`/tenders/${id}`,
    data,
    subject: tenderSubject(id),
    ...options,
  });

export const tenderCalls = {
  own: (filter: Partial<TenderFilter>) => source<OwnTenderPage>('/tenders', filter),
  browse: (filter: Partial<TenderFilter>) => source<Page<BrowsedTender>>('/tenders', filter),
  one: <Detail extends TenderDetail = TenderDetail>(id: string) => source<Detail>(at`/tenders/${id}`),
  history: (id: string) => source<Page<HistoryEntry>>(at`/tenders/${id}/history`),
  itemPrices: (id: string) => source<PriceGrid>(at`/tenders/${id}/item-prices`),
  record: (id: string, options: RecordRequest) => source<string>(at`/tenders/${id}/record`, options),
  currencies: source<{ items: Currency[] }>('/currencies'),
  /** `formId` names one filling-in of the form: however often it is saved, it makes one draft. */
  create: (formId: string, data: Terms, options?: WriteOptions) =>
    send<OwnTenderDetail>(
      { name: 'Saving the tender', method: 'POST', url: '/tenders', data, subject: `draft ${formId}`, ...options },
      { amend: ({ id, version }) => edit(id, data, { ...options, replaces: version }) },
    ),
  edit,
  publish: ({ id, version }: OwnTenderDetail) =>
    send<OwnTenderDetail>({
      name: 'Publishing',
      method: 'POST',
      url: at`/tenders/${id}/publish`,
      subject: tenderSubject(id),
      replaces: version,
    }),
  extend: (id: string, deadline: string) => step('The extension', id, 'extend', { deadline }),
  cancel: (id: string, input?: CancellationInput) => step('The cancellation', id, 'cancel', input),
  deleteDraft: (id: string) => send<void>({ name: 'Deleting the draft', method: 'DELETE', url: at`/tenders/${id}` }),
  /** Gives the new draft. */
  followUp: (id: string, input: FollowUpInput) =>
    step(input.kind === 'correction' ? 'The correction' : 'The final round', id, 'follow-up', input),
  award: (id: string, input: AwardInput) => step('The award', id, 'award', input),
  complete: (id: string, input: CompletionInput) =>
    send<OwnTenderDetail>({
      name: 'Completing the tender',
      method: 'POST',
      url: at`/tenders/${id}/complete`,
      data: input,
      subject: `delivery ${input.bidId}`,
    }),
  fallThrough: (bidId: string, data: FallThroughInput) =>
    send<OwnTenderDetail>({ name: 'Striking the award', method: 'POST', url: at`/bids/${bidId}/fall-through`, data }),
  duplicate: (id: string) => step('Duplicating', id, 'duplicate'),
};
