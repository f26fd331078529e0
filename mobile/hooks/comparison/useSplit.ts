import {
  choicesFrom,
  isOnOffer,
  moneySum,
  sharesOf,
  type Basket,
  type ComparedBid,
  type LineChoice,
  type PublishedTenderDetail,
  type Share,
} from '@tender/models';
import { useCallback, useMemo } from 'react';

import { useKeptValues } from '@/hooks/core/useKept';
import { drafts } from '@/services/core/writes';
import type { ItemRow, Winners } from '@/utils/gridRows';

export interface Split {
  /** The tender allows a split, and is waiting for its award. */
  isOpen: boolean;
  /** As awarded, or as chosen so far. Null before there is either. */
  winners: Winners | null;
  choices: LineChoice[];
  shares: Share[];
  total: number;
  /** Whether the choice buys what this basket does, from the same suppliers and for the same total. */
  matches: (basket: Basket) => boolean;
  fill: (basket: Basket) => void;
  /** Without a bid, leaves the item unbought. Keeps its identity. */
  move: (itemId: string, bidId?: string) => void;
  clear: () => void;
}

export const splitName = (tenderId: string): string => `split ${tenderId}`;
const winnersOf = (choices: LineChoice[]): Winners =>
  Object.fromEntries(choices.map(({ itemId, bidId }) => [itemId, bidId]));

/** Who gets each item. Until the award is sent, the choice is kept on the device like any unsent form. */
export function useSplit(tender: PublishedTenderDetail, bids: ComparedBid[], rows: ItemRow[]): Split {
  const { id, awards } = tender;
  const isOpen = tender.partialBids && tender.status === 'evaluating';
  const kept = useKeptValues(splitName(id)) as Winners | undefined;
  const draft = isOpen ? kept : undefined;

  const chosen = useMemo(() => {
    // An offer may have been set aside or outdone, or its supplier deleted, since it was chosen.
    const present = new Set(bids.filter(({ canWin }) => canWin).map((bid) => bid.id));
    const choices = draft
      ? Object.entries(draft).flatMap(([itemId, bidId]) => (bidId && present.has(bidId) ? [{ itemId, bidId }] : []))
      : awards.flatMap(({ bidId, itemIds }) => itemIds.map((itemId) => ({ itemId, bidId })));
    const shares: Share[] = draft ? sharesOf(rows, choices) : awards;
    const winners = draft || awards.length > 0 ? winnersOf(choices) : null;
    return { winners, choices, shares, total: moneySum(shares.map(({ price }) => price)) };
  }, [draft, awards, bids, rows]);

  const move = useCallback(
    (itemId: string, bidId?: string) => drafts.keep(splitName(id), (winners) => ({ ...winners, [itemId]: bidId })),
    [id],
  );

  return {
    ...chosen,
    isOpen,
    move,
    matches: ({ bidIds, total }) =>
      total === chosen.total &&
      chosen.choices.length === rows.filter(isOnOffer).length &&
      chosen.shares.every(({ bidId }) => bidIds.includes(bidId)),
    fill: ({ bidIds }) => drafts.keep(splitName(id), () => winnersOf(choicesFrom(rows, bidIds))),
    clear: () => drafts.discard(splitName(id)),
  };
}
