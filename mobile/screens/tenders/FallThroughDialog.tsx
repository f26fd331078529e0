import { isolated, offerCount, type Award, type OwnTenderDetail } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { PrivateReasonField } from '@/components/form/PrivateReasonField';
import { RadioField } from '@/components/form/RadioField';
import { Callout } from '@/components/ui/Callout';
import { useFallThrough } from '@/hooks/tenders/useFallThrough';
import type { Navigation } from '@/navigation/routes';

const answers = [
  { value: 'yes', label: 'Yes', hint: 'Its profile counts this for every buyer, apart from its stars.' },
  { value: 'no', label: 'No', hint: 'Its profile does not change.' },
];

function whatHappens({ enteredByBuyer, supplierDeleted }: Award): string {
  if (enteredByBuyer) return 'Nobody is told, and the quote is set aside for good. The award stays in your record.';
  return supplierDeleted
    ? 'Its bid is set aside for good. The award stays in your record.'
    : 'The supplier is told, and its bid is set aside for good. The award stays in your record.';
}

function whatFollows(tender: OwnTenderDetail): string {
  if (tender.awards.length > 1) return 'The rest of the split stands, and you can give these items to another bid.';
  return offerCount(tender) > 1
    ? 'You can then award another bid, or cancel the tender. The other bidders hear nothing until you do.'
    : 'There is no other bid. You can then cancel the tender, or duplicate it to try again.';
}

interface FallThroughDialogProps {
  tender: OwnTenderDetail;
  award: Award;
  navigation: Navigation;
  onClose: () => void;
}

export function FallThroughDialog({ tender, award, navigation, onClose }: FallThroughDialogProps) {
  const entry = useFallThrough(tender.id, award, () => {
    onClose();
    if (offerCount(tender) > 1) navigation.navigate('Compare', { id: tender.id });
  });
  const { control } = entry.form;
  return (
    <ConfirmDialog
      danger
      icon="link-off"
      title={`Strike the award to ${isolated(award.supplierName)}?`}
      text={whatHappens(award)}
      confirmLabel="Strike award"
      task={entry}
      onClose={onClose}
    >
      <Callout text={whatFollows(tender)} />
      {!award.enteredByBuyer && (
        <RadioField control={control} name="backedOut" label="Did the supplier back out?" required choices={answers} />
      )}
      <PrivateReasonField control={control} name="reason" />
    </ConfirmDialog>
  );
}
