import { isSetAside, moneySum, type ComparedBid, type Requirement } from '@tender/models';

export const canWin = (bid: ComparedBid): boolean => !bid.supplier.deleted && !isSetAside(bid);

export const firstLine = (text: string): string => text.trimStart().split('\n', 1).join();

export const adjustmentTotal = ({ adjustments }: ComparedBid): number =>
  moneySum(adjustments.map(({ amount }) => amount));

export const hasMustHaves = ({ requirements }: { requirements: Requirement[] }): boolean =>
  requirements.some(({ kind }) => kind === 'must_have');

/** The words of each must-have that the bid said no to. */
export function unmetMustHaves({ answers }: ComparedBid, { requirements }: { requirements: Requirement[] }): string[] {
  return requirements
    .filter(({ id }) => answers.some(({ requirementId, met }) => requirementId === id && met === false))
    .map(({ text }) => text);
}
