import { DECIDED_ELSEWHERE, type OwnTender, type TenderDetail } from '@tender/models';

export const isFinalRound = ({ followUpKind }: Pick<OwnTender, 'followUpKind'>): boolean =>
  followUpKind === 'final_round';

/** A supplier learns it from the reason, which the server gives only to those who can see both rounds. */
export const isDecidedElsewhere = (tender: TenderDetail): boolean =>
  tender.viewer === 'buyer' ? tender.decidedElsewhere : tender.cancelReason === DECIDED_ELSEWHERE;

/** A final round's first tender, or a first tender's final round. */
export function otherRoundId(tender: TenderDetail): string | undefined {
  if (isFinalRound(tender)) return tender.follows ?? undefined;
  return (tender.followedByKind === 'final_round' && tender.followedBy) || undefined;
}

/** Of a tender and its final round, a list that has both keeps the one in which the work goes on. */
export function withRoundsAsOne(tenders: OwnTender[]): OwnTender[] {
  const byId = new Map(tenders.map((tender) => [tender.id, tender]));
  return tenders.filter((tender) => {
    const other = byId.get((isFinalRound(tender) ? tender.follows : tender.followedBy) ?? '');
    return !other || other.decidedElsewhere || !(tender.inFinalRound || tender.decidedElsewhere);
  });
}
