import type { BidDetail, BidStatus, OfferedTender, Receipt, TenderBid } from '@tender/models';
import { useState } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useRemote } from '@/hooks/core/useRemote';
import { useTask } from '@/hooks/core/useTask';
import { keepTender } from '@/hooks/tenders/useTender';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { remembered } from '@/stores/cache';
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

/** Shows what a write gave back, without waiting for the next read. */
export function keepBid(bid: BidDetail): void {
  const tender = remembered(tenderCalls.one<OfferedTender>(bid.tenderId));
  const myBid = bid.status === 'withdrawn' ? null : bid;
  if (tender) keepTender({ ...tender, myBid, bidVersion: bid.version ?? tender.bidVersion });
}

export function useWithdrawal(tender: OfferedTender, bidId: string, onDone: () => void): Task {
  return useTask(() => bidCalls.withdraw(tender, bidId).then(keepBid), { done: 'Bid withdrawn', onDone });
}
