import { isSetAside, type ComparedBid } from '@tender/models';
import { useMemo, useState } from 'react';

import { toastProblem } from '@/utils/toast';

export interface Picking {
  /** Null unless bids are being picked. */
  picked: string[] | null;
  start: () => void;
  stop: () => void;
  toggle: (bid: ComparedBid) => void;
}

/** The choice of up to `room` bids to read side by side. A pick that cannot be taken is refused in words. */
export function usePicking(bids: ComparedBid[], room: number): Picking {
  const [ids, setIds] = useState<string[] | null>(null);
  return useMemo(() => {
    const picked = ids && ids.filter((id) => bids.some((bid) => bid.id === id && bid.counts));
    return {
      picked,
      start: () => setIds([]),
      stop: () => setIds(null),
      toggle(bid) {
        if (!picked) return;
        if (picked.includes(bid.id)) setIds(picked.filter((id) => id !== bid.id));
        else if (isSetAside(bid)) toastProblem('This bid is set aside. Bring it back to compare it.');
        else if (!bid.counts) toastProblem('This supplier has deleted its account, so its bid cannot win.');
        else if (picked.length >= room) toastProblem(`This screen has room for ${room} bids. Untick one first.`);
        else setIds([...picked, bid.id]);
      },
    };
  }, [ids, bids, room]);
}
