import {
  bidSortSchema,
  dayValueSchema,
  sortBids,
  type BidOrder,
  type BidSort,
  type ComparedBid,
  type OwnTenderDetail,
} from '@tender/models';
import { useMemo } from 'react';

import { useRemote } from '@/hooks/core/useRemote';
import { bidCalls } from '@/services/entities/bids';
import { typedNumber } from '@/utils/typedNumbers';
import type { Remote } from '@/utils/viewState';

/** Asks for the bids only once the tender says that they have been opened. */
export function useOpenedBids(tender: OwnTenderDetail | undefined): Remote<ComparedBid[]> {
  const bids = useRemote(tender?.openedAt ? bidCalls.compared(tender.id) : null);
  return { ...bids, data: bids.data?.items };
}

/** As the screen's address holds it, so that a reload keeps it: unchecked, and with the worth of a day as typed. */
export interface SortChoice {
  sort?: string;
  dayValue?: string;
}

export interface BidSorting {
  sorted: ComparedBid[];
  order: BidOrder;
  setSort: (sort: BidSort) => void;
  dayValue: { typed: string; setTyped: (typed: string) => void; problem: string | undefined };
}

const readDayValue = ({ dayValue = '' }: SortChoice, currency: string) =>
  typedNumber(2, dayValueSchema.nullable(), currency).safeParse(dayValue);

/** A day is worth something only while the bids are sorted by Best value, as in the record. */
export const dayValueOf = (choice: SortChoice, currency: string): number =>
  (choice.sort === 'value' && readDayValue(choice, currency).data) || 0;

/** Sorts on the device, with the rules that the server uses, so no request is made. */
export function useBidSorting(
  bids: ComparedBid[],
  currency: string,
  choice: SortChoice,
  choose: (change: SortChoice) => void,
): BidSorting {
  const sort = bidSortSchema.catch('price').parse(choice.sort);
  const typed = choice.dayValue ?? '';
  const reading = readDayValue(choice, currency);
  const dayValue = reading.data ?? 0;
  const sorted = useMemo(() => sortBids(bids, { sort, dayValue }), [bids, sort, dayValue]);
  return {
    sorted,
    order: { sort, dayValue },
    setSort: (chosen) => choose({ sort: chosen }),
    dayValue: {
      typed,
      setTyped: (text) => choose({ dayValue: text || undefined }),
      problem: reading.error?.issues[0]?.message,
    },
  };
}
