import type {
  BidDetail,
  BidInput,
  BidStatus,
  ComparedBid,
  OfferedTender,
  OrderRequest,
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

/** A whole offer, and the part of it that an edit sends. */
export interface Offered<Input = BidInput> {
  whole: Input;
  edits: Partial<Input>;
}

/** Edits the live bid or, without one, submits a new one. */
function offer(
  tender: BidTender,
  liveId: string | undefined,
  offered: Offered,
  options?: WriteOptions,
): Promise<BidDetail> {
  const call = liveId
    ? ({ method: 'PATCH', url: at`/bids/${liveId}`, data: offered.edits } as const)
    : ({ method: 'POST', url: at`/tenders/${tender.id}/bids`, data: offered.whole } as const);
  // An earlier first bid that has landed was made from other values, so all of these go on top of it.
  const again = liveId ? offered : { ...offered, edits: offered.whole };
  return send<BidDetail>(
    { name: 'Your bid', ...call, ...about(tender), ...options },
    {
      amend: ({ id, status }, replaces) =>
        offer(tender, status === 'withdrawn' ? undefined : id, again, { ...options, replaces }),
    },
  );
}

const priceSheet = (tenderId: string): string => at`/tenders/${tenderId}/price-sheet`;

export const bidCalls = {
  own: (status?: BidStatus) => source<Page<TenderBid>>('/bids', { status }),
  one: (id: string) => source<BidDetail>(at`/bids/${id}`),
  receipts: (id: string) => source<Page<Receipt>>(at`/bids/${id}/receipts`),
  order: (id: string, options: OrderRequest) => source<string>(at`/bids/${id}/order`, options),
  compared: (tenderId: string) => source<{ items: ComparedBid[] }>(at`/tenders/${tenderId}/bids`),
  priceSheet,
  readPriceSheet: (tenderId: string, file: LocalFile, choices: PriceSheetChoices) =>
    readSheet<PriceSheetReading>(priceSheet(tenderId), file, choices),
  offer,
  withdraw: (tender: BidTender, id: string) =>
    send<BidDetail>({ name: 'Your withdrawal', method: 'POST', url: at`/bids/${id}/withdraw`, ...about(tender) }),
};
