import type {
  BidDetail,
  BidInput,
  BidStatus,
  ComparedBid,
  ExportRequest,
  OfferedTender,
  Page,
  PriceSheetChoices,
  PriceSheetReading,
  Receipt,
  TenderBid,
} from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';
import type { LocalFile } from '@/services/device/types';

import { readSheet } from './items';

/** A bid, its edits and its withdrawal overrule one another. */
export const bidSubject = (tenderId: string): string => `bid ${tenderId}`;

type BidTender = Pick<OfferedTender, 'id' | 'deadline' | 'bidVersion'>;

const about = ({ id, deadline, bidVersion }: BidTender) => ({
  subject: bidSubject(id),
  replaces: bidVersion,
  until: { id, deadline },
});

/** Edits the live bid or, without one, submits a new one. */
function offer(tender: BidTender, liveId: string | null, data: BidInput, options?: WriteOptions): Promise<BidDetail> {
  const route = liveId
    ? ({ method: 'PATCH', url: at`/bids/${liveId}` } as const)
    : ({ method: 'POST', url: at`/tenders/${tender.id}/bids` } as const);
  return send<BidDetail>(
    { name: 'Your bid', ...route, data, ...about(tender), ...options },
    {
      amend: ({ id, status }, replaces) =>
        offer(tender, status === 'withdrawn' ? null : id, data, { ...options, replaces }),
    },
  );
}

const priceSheet = (tenderId: string): string => at`/tenders/${tenderId}/price-sheet`;

export const bidCalls = {
  own: (status?: BidStatus) => source<Page<TenderBid>>('/bids', { status }),
  one: (id: string) => source<BidDetail>(at`/bids/${id}`),
  receipts: (id: string) => source<Page<Receipt>>(at`/bids/${id}/receipts`),
  order: (id: string, options: ExportRequest) => source<string>(at`/bids/${id}/order`, options),
  compared: (tenderId: string) => source<{ items: ComparedBid[] }>(at`/tenders/${tenderId}/bids`),
  priceSheet,
  readPriceSheet: (tenderId: string, file: LocalFile, choices: PriceSheetChoices) =>
    readSheet<PriceSheetReading>(priceSheet(tenderId), file, choices),
  submit: (tender: BidTender, data: BidInput, options?: WriteOptions) => offer(tender, null, data, options),
  edit: (tender: BidTender, id: string, data: BidInput, options?: WriteOptions) => offer(tender, id, data, options),
  withdraw: (tender: BidTender, id: string) =>
    send<BidDetail>({ name: 'Your withdrawal', method: 'POST', url: at`/bids/${id}/withdraw`, ...about(tender) }),
};
