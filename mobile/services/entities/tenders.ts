import type {
  AwardInput,
  BrowsedTender,
  CancellationInput,
  CompletionInput,
  Currency,
  FallThroughRequest,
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
import { draftName } from '@/services/core/drafts';
import { send, type WriteOptions } from '@/services/core/writes';

const step = (name: string, id: string, move: string, data?: object, options?: WriteOptions) =>
  send<OwnTenderDetail>({ name, method: 'POST', url: at`/tenders/${id}/${move}`, data, ...options });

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

/** The subject of the write that makes a tender. However often one form sends it, it makes one. */
export const NEW_TENDER = 'new tender';
/** The drafts of a tender's form: its terms, its list, its files, and an item that is being added. */
export const tenderDraftKinds = ['tender', 'items', 'files', 'item'];
const FIRST_VERSION = 1;

function create(data: Terms, options?: WriteOptions): Promise<OwnTenderDetail> {
  const write = { name: 'Saving the tender', method: 'POST', url: '/tenders', data, subject: NEW_TENDER } as const;
  const amend = ({ id }: OwnTenderDetail): Promise<OwnTenderDetail> => {
    const drafts = options?.drafts?.map((sent) => ({ ...sent, name: draftName('tender', id) }));
    return edit(id, data, { ...options, drafts, replaces: FIRST_VERSION });
  };
  return send({ ...write, handsOver: tenderDraftKinds, ...options }, { amend });
}

export const tenderCalls = {
  own: (filter: Partial<TenderFilter>) => source<OwnTenderPage>('/tenders', filter),
  browse: (filter: Partial<TenderFilter>) => source<Page<BrowsedTender>>('/tenders', filter),
  one: <Detail extends TenderDetail = TenderDetail>(id: string) => source<Detail>(at`/tenders/${id}`),
  history: (id: string) => source<Page<HistoryEntry>>(at`/tenders/${id}/history`),
  itemPrices: (id: string) => source<PriceGrid>(at`/tenders/${id}/item-prices`),
  record: (id: string, options: RecordRequest) => source<string>(at`/tenders/${id}/record`, options),
  currencies: source<{ items: Currency[] }>('/currencies'),
  create,
  edit,
  publish: ({ id, version }: OwnTenderDetail, options?: WriteOptions) =>
    send<OwnTenderDetail>({
      name: 'Publishing',
      method: 'POST',
      url: at`/tenders/${id}/publish`,
      subject: tenderSubject(id),
      replaces: version,
      ...options,
    }),
  extend: (id: string, deadline: string) => step('The extension', id, 'extend', { deadline }),
  cancel: (id: string, input?: CancellationInput, options?: WriteOptions) =>
    step('The cancellation', id, 'cancel', input, options),
  deleteDraft: (id: string) => send<void>({ name: 'Deleting the draft', method: 'DELETE', url: at`/tenders/${id}` }),
  /** Gives the new draft. */
  followUp: (id: string, input: FollowUpInput) =>
    step(input.kind === 'correction' ? 'The correction' : 'The final round', id, 'follow-up', input),
  award: (id: string, input: AwardInput, options?: WriteOptions) => step('The award', id, 'award', input, options),
  complete: (id: string, input: CompletionInput) =>
    send<OwnTenderDetail>({
      name: 'Completing the tender',
      method: 'POST',
      url: at`/tenders/${id}/complete`,
      data: input,
      subject: `delivery ${input.awardId ?? id}`,
    }),
  fallThrough: (bidId: string, data: FallThroughRequest, options?: WriteOptions) =>
    send<OwnTenderDetail>({
      name: 'Striking the award',
      method: 'POST',
      url: at`/bids/${bidId}/fall-through`,
      data,
      ...options,
    }),
  detach: (id: string) => step('Making it a new tender', id, 'detach'),
  duplicate: (id: string) => step('Duplicating', id, 'duplicate'),
};
