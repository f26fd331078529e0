import { bidderName, SET_ASIDE, type ComparedBid, type OwnTenderDetail } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { PrivateReasonField } from '@/components/form/PrivateReasonField';
import { useSetAside } from '@/hooks/comparison/useAssessment';

export interface AssessingProps {
  tender: OwnTenderDetail;
  bid: ComparedBid;
  onClose: () => void;
}

export function SetAsideDialog({ tender, bid, onClose }: AssessingProps) {
  const entry = useSetAside(tender, bid, onClose);
  return (
    <ConfirmDialog
      icon="block"
      title={`${SET_ASIDE} ${bidderName(bid)}?`}
      text="It moves to the foot, counts in no figure, and cannot be awarded. You can bring it back until the award."
      confirmLabel={SET_ASIDE}
      task={entry}
      onClose={onClose}
    >
      <PrivateReasonField control={entry.form.control} name="reason" />
    </ConfirmDialog>
  );
}
