import { canAssess, isSetAside, SET_ASIDE, type ComparedBid, type OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { ValueSum } from '@/components/comparison/ValueSum';
import { Panel } from '@/components/data/Panel';
import { useAsideToggle } from '@/hooks/comparison/useAssessment';

import { AdjustmentsDialog } from './AdjustmentsDialog';
import { SetAsideDialog } from './SetAsideDialog';

interface AssessmentPanelProps {
  tender: OwnTenderDetail;
  bid: ComparedBid;
  dayValue: number;
}

/** What the buyer makes of a bid. It holds for both offers of a finalist. */
export function AssessmentPanel({ tender, bid, dayValue }: AssessmentPanelProps) {
  const toggle = useAsideToggle(tender);
  const [dialog, setDialog] = useState<'setAside' | 'adjust'>();
  const assessing = { tender, bid, onClose: () => setDialog(undefined) };
  const isOpen = canAssess(bid, tender);
  const hasSum = dayValue > 0 || bid.adjustments.length > 0;
  if (!isOpen && !hasSum) return null;

  return (
    <Panel title="Your private assessment">
      {hasSum && <ValueSum bid={bid} dayValue={dayValue} />}
      {isOpen && (
        <LinkRow>
          <LinkButton icon="exposure" label="Adjust" onPress={() => setDialog('adjust')} />
          {isSetAside(bid) ? (
            <LinkButton icon="undo" label="Bring back" busy={toggle.busy} onPress={() => toggle.run(bid)} />
          ) : (
            <LinkButton icon="block" label={SET_ASIDE} onPress={() => setDialog('setAside')} />
          )}
        </LinkRow>
      )}
      {dialog === 'setAside' && <SetAsideDialog {...assessing} />}
      {dialog === 'adjust' && <AdjustmentsDialog {...assessing} />}
    </Panel>
  );
}
