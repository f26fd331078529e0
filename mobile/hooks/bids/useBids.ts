import type { BidDetail, BidStatus, OfferedTender, Receipt, TenderBid } from '@tender/models';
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

/** Newest first. A send with files is several writes, of which only the last one's receipt is shown. */
export function useReceipts(bidId: string): Feed<Receipt> {
  const feed = useFeed(bidCalls.receipts(bidId));
  return {
    ...feed,
    items: feed.items.filter(({ saveId }, index) => !saveId || saveId !== feed.items[index - 1]?.saveId),
  };
}

export const useWithdrawal = (tender: OfferedTender, id: string, onDone: () => void): Task =>
  useTask(() => bidCalls.withdraw(tender, id), { done: 'Bid withdrawn', onDone });
