import {
  dayValueSchema,
  sortBids,
  type BidOrder,
  type BidSort,
  type ComparedBid,
  type OwnTenderDetail,
} from '@tender/models';
import { useMemo, useState } from 'react';

import { useRemote } from '@/hooks/core/useRemote';
import { bidCalls } from '@/services/entities/bids';
import { typedNumber } from '@/utils/typedNumbers';
import type { Remote } from '@/utils/viewState';

const dayValueField = typedNumber(2, dayValueSchema.nullable());

/** Asks for the bids only once the tender says that they have been opened. */
export function useOpenedBids(tender: OwnTenderDetail | undefined): Remote<ComparedBid[]> {
  const bids = useRemote(tender?.openedAt ? bidCalls.compared(tender.id) : null);
  return { ...bids, data: bids.data?.items };
}

export interface BidSorting {
  sorted: ComparedBid[];
  order: BidOrder;
  setSort: (sort: BidSort) => void;
  dayValue: { typed: string; setTyped: (typed: string) => void; problem: string | undefined };
}

/** Sorts on the device, with the rules that the server uses, so no request is made. */
export function useBidSorting(bids: ComparedBid[]): BidSorting {
  const [sort, setSort] = useState<BidSort>('price');
  const [typed, setTyped] = useState('');
  const reading = dayValueField.safeParse(typed);
  const dayValue = reading.data ?? 0;
  const sorted = useMemo(() => sortBids(bids, { sort, dayValue }), [bids, sort, dayValue]);
  return {
    sorted,
    order: { sort, dayValue },
    setSort,
    dayValue: { typed, setTyped, problem: reading.error?.issues[0]?.message },
  };
}
