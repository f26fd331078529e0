// Where a tender stands among the parts of its purchase, as its reader knows them.
import type { Part } from './followUp';
import type { TenderDetail } from './tender';

type Placed = Pick<TenderDetail, 'id' | 'status' | 'parts' | 'leadId' | 'followUpKind' | 'replaced'>;

const isPending = ({ status }: Pick<Part, 'status'>): boolean => status === 'draft' || status === 'published';

/** Its purchase's final round, unless that was cancelled. */
export const finalRoundOf = ({ parts }: Pick<Placed, 'parts'>): Part | undefined =>
  parts.find(({ kind, status }) => kind === 'final_round' && status !== 'cancelled');

/** The published part on which all the bidders meet: the last that is no final round. A lone draft gives its own id. */
export const contestIdOf = ({ id, parts }: Pick<Placed, 'id' | 'parts'>): string =>
  parts.findLast(({ kind, status }) => kind !== 'final_round' && status !== 'draft')?.id ?? id;

/** How far the final round is. One that is pending is drafted or running, and an award or cancellation ends it. */
export function roundStage(tender: Pick<Placed, 'parts'>): 'none' | 'pending' | 'opened' {
  const round = finalRoundOf(tender);
  if (!round) return 'none';
  return isPending(round) ? 'pending' : 'opened';
}

/** A part that was replaced, or a follow-up that has ended, while the purchase goes on in another. */
export function isLeftBehind(tender: Placed): boolean {
  const { id, leadId, status, followUpKind, replaced } = tender;
  if (replaced) return true;
  return id !== leadId && (followUpKind === 'final_round' ? !isPending(tender) : status === 'cancelled');
}
