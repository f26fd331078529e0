// What a buyer can read from a compared bid, and can do with it.
import type { ComparedBid } from './comparison';
import { isChoiceOpen } from './decision';
import { moneySum } from './lineTotals';
import type { Requirement } from './requirement';
import type { OwnTenderDetail } from './tender';

type Demanding = { requirements: Requirement[] };

export const hasMustHaves = ({ requirements }: Demanding): boolean =>
  requirements.some(({ kind }) => kind === 'must_have');

/** The words of each must-have that the bid said no to. */
export function unmetMustHaves({ answers }: Pick<ComparedBid, 'answers'>, { requirements }: Demanding): string[] {
  return requirements
    .filter(({ id }) => answers.some(({ requirementId, met }) => requirementId === id && met === false))
    .map(({ text }) => text);
}

export const adjustmentTotal = ({ adjustments }: Pick<ComparedBid, 'adjustments'>): number =>
  moneySum(adjustments.map(({ amount }) => amount));

/** Its supplier holds an award, by either of its offers. */
export const holdsAward = ({ outcome }: Pick<ComparedBid, 'outcome'>): boolean =>
  outcome === 'awarded' || outcome === 'other_offer_won';

/** All that it priced can go to it. Once an award stands, a bid can take only what is left. */
export const canWinWhole = ({ canWin, outcome }: Pick<ComparedBid, 'canWin' | 'outcome'>): boolean =>
  canWin && outcome === 'submitted';

export function canAssess(
  bid: Pick<ComparedBid, 'outcome' | 'fellThrough'>,
  tender: Pick<OwnTenderDetail, 'status' | 'freedItemIds'>,
): boolean {
  return isChoiceOpen(tender) && !holdsAward(bid) && !bid.fellThrough;
}

/** The offer with this id, and its supplier's standing one, which differs only for a finalist's first offer. */
export function offerAmong(
  bids: readonly ComparedBid[],
  id: string,
): { offer: ComparedBid; standing: ComparedBid } | undefined {
  const standing = bids.find((bid) => bid.id === id || bid.firstBidId === id);
  return standing && { offer: standing.id === id ? standing : standing.firstOffer!, standing };
}
