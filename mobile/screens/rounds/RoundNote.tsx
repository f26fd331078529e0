import { DECIDED_ELSEWHERE, type OwnTenderDetail, type TenderStatus } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout, type CalloutProps } from '@/components/ui/Callout';
import { useOtherRound } from '@/hooks/rounds/useOtherRound';
import type { Navigation } from '@/navigation/routes';
import { isFinalRound } from '@/utils/rounds';

const roundStages: Partial<Record<TenderStatus, CalloutProps>> = {
  draft: { tone: 'grey', title: 'A final round is drafted', text: 'Nobody is asked until you publish it.' },
  published: {
    title: 'A final round is running',
    text: 'The first offers stand meanwhile. Awarding one ends the round.',
  },
  evaluating: { tone: 'amber', title: 'The final round has ended', text: 'Next: award a bid of either round.' },
};

function noteOf(tender: OwnTenderDetail, other: OwnTenderDetail): CalloutProps | undefined {
  if (tender.decidedElsewhere) return { tone: 'grey', icon: 'flag', title: DECIDED_ELSEWHERE };
  return isFinalRound(tender) ? undefined : roundStages[other.status];
}

/** Tells the buyer that the work goes on, or ended, in the other round, and leads there. */
export function RoundNote({ tender, navigation }: { tender: OwnTenderDetail; navigation: Navigation }) {
  const other = useOtherRound(tender);
  const note = other && noteOf(tender, other);
  if (!note) return null;
  return (
    <Callout icon="replay" {...note}>
      <LinkButton
        icon="arrow-forward"
        tone={note.tone}
        label={isFinalRound(other) ? 'Go to the final round' : 'Go to the first tender'}
        onPress={() => navigation.push('Tender', { id: other.id })}
      />
    </Callout>
  );
}
