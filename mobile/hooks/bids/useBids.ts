import type { BidDetail, BidStatus, Receipt, TenderBid } from '@tender/models';
import { useState } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useRemote } from '@/hooks/core/useRemote';
import { useTask } from '@/hooks/core/useTask';
import { bidCalls } from '@/services/entities/bids';
import type { Feed, Remote, Task } from '@/utils/viewState';

export function useMyBids(): {
  feed: Feed<TenderBid>;
  status: BidStatus | undefined;
  setStatus: (status?: BidStatus) => void;
} {
  const [status, setStatus] = useState<BidStatus>();
  return { feed: useFeed(bidCalls.own(status)), status, setStatus };
}

export const useBid = (id: string | undefined): Remote<BidDetail> => useRemote(id ? bidCalls.one(id) : null);
export const useReceipts = (bidId: string): Feed<Receipt> => useFeed(bidCalls.receipts(bidId));
export const useWithdrawal = (id: string, onDone: () => void): Task =>
  useTask(() => bidCalls.withdraw(id).then(onDone));
