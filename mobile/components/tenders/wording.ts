import {
  counted,
  isolated,
  markedName,
  type BrowsedTender,
  type Need,
  type OwnTender,
  type SharedTender,
  type TenderStatus,
  type Visibility,
} from '@tender/models';

import type { PillProps } from '@/components/ui/Pill';
import { plainNumber } from '@/utils/numberText';

/** In the order of My Tenders. */
export const tenderPills: Record<TenderStatus, PillProps> = {
  evaluating: { label: 'Evaluating', tone: 'amber' },
  published: { label: 'Published', tone: 'blue' },
  awarded: { label: 'Awarded', tone: 'green' },
  draft: { label: 'Draft', tone: 'grey' },
  completed: { label: 'Completed', tone: 'teal' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

/** For a tender that its correction has cancelled: the purchase goes on. */
export const replacedPill: PillProps = { label: 'Replaced', tone: 'grey' };

export const needWords: Record<Need, string> = {
  award: 'Compare and award',
  complete: 'Complete it once delivered',
  review: 'Review the supplier',
};

export const tenderPillOf = ({ status, replaced }: SharedTender): PillProps =>
  replaced ? replacedPill : tenderPills[status];

/** Where a tender stands for the supplier who browses it. */
export function browsedPills(tender: BrowsedTender): PillProps[] {
  const pills: PillProps[] = tender.status === 'published' ? [] : [tenderPillOf(tender)];
  if (tender.myBidStatus) pills.push({ label: 'Bid sent', tone: 'green' });
  if (tender.myInvitationStatus === 'declined') pills.push({ label: 'Declined', tone: 'grey' });
  else if (tender.myInvitationStatus) pills.push({ label: 'Invited', tone: 'blue' });
  return pills;
}

export const FINAL_ROUND = 'Final round';

export const visibilityWords: Record<Visibility, string> = {
  open: 'Open to all suppliers',
  closed: 'Closed: invited suppliers only',
};

export const referenceText = (tender: OwnTender): string =>
  `${tender.purchaseReference} · ${tender.followUpKind === 'final_round' ? FINAL_ROUND : visibilityWords[tender.visibility]}`;

export const titleOf = ({ title }: Pick<SharedTender, 'title'>): string => title || 'Untitled draft';

/** "Alder", or for a split award "Alder and 2 more". */
export function winnerText(winner: NonNullable<OwnTender['winner']>): string {
  const name = markedName(winner, winner.supplierName);
  return winner.moreCount > 0 ? `${name} and ${winner.moreCount} more` : name;
}

export const quotesText = (count: number): string => `${counted(count, 'quote')} entered by you`;

/** "3 sealed bids", and after it any quotes. */
export function offersText({ bidCount, quoteCount, openedAt }: OwnTender): string {
  const bids = counted(bidCount, bidCount > 0 && openedAt === null ? 'sealed bid' : 'bid');
  return quoteCount > 0 ? `${bids} · ${quotesText(quoteCount)}` : bids;
}

type Amount = Pick<SharedTender, 'quantity' | 'unit'> & { itemCount?: number };

/** "40 t", or for a list "25 items". */
export function quantityText({ quantity, unit, itemCount }: Amount): string | null {
  if (itemCount) return counted(itemCount, 'item');
  return quantity === null ? null : `${plainNumber(quantity)} ${isolated(unit)}`;
}
