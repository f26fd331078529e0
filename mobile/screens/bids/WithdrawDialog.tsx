import type { OfferedTender } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useWithdrawal } from '@/hooks/bids/useBids';

export function WithdrawDialog({
  tender,
  bidId,
  onClose,
}: {
  tender: OfferedTender;
  bidId: string;
  onClose: () => void;
}) {
  return (
    <ConfirmDialog
      danger
      icon="undo"
      title="Withdraw your bid?"
      text="The buyer never sees it or its files. You can bid again until the deadline."
      confirmLabel="Withdraw bid"
      closeLabel="Keep it"
      task={useWithdrawal(tender, bidId, onClose)}
      onClose={onClose}
    />
  );
}
