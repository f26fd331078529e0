// What follows from a purchase's awards. They are the only truth about its result.
import type { BidOutcome, BidStatus } from './bid';
import type { TenderMove, TenderStatus } from './tenderRules';

/** An offer, and who made it. A bidder is known by its first offer's id, so it needs no account. */
export interface OfferRef {
  id: string;
  bidderId: string;
}

export interface AwardFacts {
  bidId: string;
  bidderId: string;
  itemIds: string[];
  awardedAt: number;
  deliveredAt: number | null;
  /** When it fell through. */
  struckAt: number | null;
}

export interface Decision<Award extends AwardFacts = AwardFacts> {
  status: TenderStatus;
  itemCount: number;
  standing: Award[];
  struck: Award[];
  boughtItemIds: Set<string>;
  /** Those that an award lost and no other has taken, while the rest stand. */
  freedItemIds: string[];
  /** The buyer has yet to choose, for everything or for freed items. */
  isOpen: boolean;
  awardsOf: (bidderId: string) => Award[];
}

const stands = ({ struckAt }: Pick<AwardFacts, 'struckAt'>): boolean => struckAt === null;

export const isChoiceOpen = ({ status, freedItemIds }: Pick<Decision, 'status' | 'freedItemIds'>): boolean =>
  status === 'evaluating' || freedItemIds.length > 0;

export function decisionOf<Award extends AwardFacts>(
  { status, itemCount }: { status: TenderStatus; itemCount: number },
  awards: readonly Award[],
): Decision<Award> {
  const [standing, struck] = [awards.filter(stands), awards.filter((award) => !stands(award))];
  const boughtItemIds = new Set(standing.flatMap(({ itemIds }) => itemIds));
  const lost = new Set(status === 'awarded' ? struck.flatMap(({ itemIds }) => itemIds) : []);
  const freedItemIds = [...lost].filter((id) => !boughtItemIds.has(id));
  const byBidder = new Map<string, Award[]>();
  for (const award of awards) byBidder.set(award.bidderId, [...(byBidder.get(award.bidderId) ?? []), award]);
  return {
    status,
    itemCount,
    standing,
    struck,
    boughtItemIds,
    freedItemIds,
    isOpen: isChoiceOpen({ status, freedItemIds }),
    awardsOf: (bidderId) => byBidder.get(bidderId) ?? [],
  };
}

/** The move that brings the status into line with the awards, if it is not. */
export function dueMove({ status, standing, freedItemIds }: Decision): TenderMove | undefined {
  if (status === 'evaluating') return standing.length > 0 ? 'award' : undefined;
  if (status !== 'awarded') return undefined;
  if (standing.length === 0) return 'reopen';
  const isDelivered = standing.every(({ deliveredAt }) => deliveredAt !== null);
  return isDelivered && freedItemIds.length === 0 ? 'complete' : undefined;
}

/** What became of a live bid, given its tender's status and the awards of its bidder. */
export function outcomeOf(
  bidId: string,
  status: TenderStatus,
  awards: readonly Pick<AwardFacts, 'bidId' | 'struckAt'>[],
): BidOutcome {
  const standing = awards.filter(stands);
  if (standing.length > 0) return standing.some((award) => award.bidId === bidId) ? 'awarded' : 'other_offer_won';
  if (awards.length > 0) return 'fell_through';
  if (status === 'awarded' || status === 'completed') return 'lost';
  return status === 'cancelled' ? 'cancelled' : 'submitted';
}

/** The specification has fewer words for a bid than there are outcomes. */
export const statusOfOutcome: Record<BidOutcome, BidStatus> = {
  submitted: 'submitted',
  cancelled: 'submitted',
  withdrawn: 'withdrawn',
  awarded: 'awarded',
  other_offer_won: 'lost',
  fell_through: 'lost',
  lost: 'lost',
};

export interface OfferFacts extends OfferRef {
  setAside: string | null;
  /** When its supplier's account was deleted. */
  deletedAt: number | null;
  /** A quote from before a change of the terms. */
  needsConfirming?: boolean | number;
}

/** Why a bidder can be given nothing. */
export type Bar = 'fell_through' | 'unconfirmed' | 'set_aside' | 'deleted';

export interface Verdict {
  outcome: BidOutcome;
  bar: Bar | undefined;
  /** Whether its prices count in the marks, the median, the ranks and the baskets. */
  counts: boolean;
  canWin: boolean;
}

function barOf(awards: readonly AwardFacts[], { setAside, deletedAt, needsConfirming }: OfferFacts): Bar | undefined {
  if (!awards.every(stands)) return 'fell_through';
  if (needsConfirming) return 'unconfirmed';
  if (setAside !== null) return 'set_aside';
  return deletedAt === null ? undefined : 'deleted';
}

/** The one rule for how an opened offer stands. An account that is deleted after the decision changes nothing in it. */
export function verdictOn(decision: Decision, offer: OfferFacts): Verdict {
  const { status, standing, isOpen, boughtItemIds, itemCount } = decision;
  const awards = decision.awardsOf(offer.bidderId);
  const bar = barOf(awards, offer);
  const wasDeletedAfterwards =
    bar === 'deleted' &&
    !isOpen &&
    standing.length > 0 &&
    standing.every(({ awardedAt }) => awardedAt < offer.deletedAt!);
  const isLeftToBuy = status === 'evaluating' || (status === 'awarded' && boughtItemIds.size < itemCount);
  return {
    outcome: outcomeOf(offer.id, status, awards),
    bar,
    counts: bar === undefined || wasDeletedAfterwards,
    canWin: bar === undefined && isLeftToBuy,
  };
}

export const isFinalOffer = ({ id, bidderId }: OfferRef): boolean => id !== bidderId;

/** Of these opened offers, each bidder's final one, and otherwise its first. */
export function standingOffers<Offer extends OfferRef>(offers: readonly Offer[]): Offer[] {
  const outdone = new Set(offers.filter(isFinalOffer).map(({ bidderId }) => bidderId));
  return offers.filter(({ id }) => !outdone.has(id));
}

/** "PO-0031": an award's number among its buyer's awards. */
export function awardNumberText(number: number): string {
  return `PO-${String(number).padStart(4, '0')}`;
}
