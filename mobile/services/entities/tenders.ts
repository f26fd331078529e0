import type {
  AwardInput,
  BrowsedTender,
  CompletionInput,
  Currency,
  HistoryEntry,
  OwnTenderDetail,
  OwnTenderPage,
  Page,
  RecordRequest,
  TenderDetail,
  TenderFilter,
  Terms,
} from '@tender/models';

import { at, send, source } from '@/services/core/calls';

const step = (id: string, name: string, input?: object) =>
  send<OwnTenderDetail>('POST', at`/tenders/${id}/${name}`, input);

export const tenderCalls = {
  own: (filter: Partial<TenderFilter>) => source<OwnTenderPage>('/tenders', filter),
  browse: (filter: Partial<TenderFilter>) => source<Page<BrowsedTender>>('/tenders', filter),
  one: <Detail extends TenderDetail = TenderDetail>(id: string) => source<Detail>(at`/tenders/${id}`),
  history: (id: string) => source<Page<HistoryEntry>>(at`/tenders/${id}/history`),
  record: (id: string, options: RecordRequest) => source<string>(at`/tenders/${id}/record`, options),
  currencies: source<{ items: Currency[] }>('/currencies'),
  create: (terms: Terms) => send<OwnTenderDetail>('POST', '/tenders', terms),
  edit: (id: string, terms: Partial<Terms>) => send<OwnTenderDetail>('PATCH', at`/tenders/${id}`, terms),
  publish: (id: string) => step(id, 'publish'),
  extend: (id: string, deadline: string) => step(id, 'extend', { deadline }),
  cancel: (id: string) => step(id, 'cancel'),
  award: (id: string, input: AwardInput) => step(id, 'award', input),
  complete: (id: string, input: CompletionInput) => step(id, 'complete', input),
  duplicate: (id: string) => step(id, 'duplicate'),
};
