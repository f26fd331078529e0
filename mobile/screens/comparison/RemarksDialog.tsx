import { bidderName, type ComparedBid, type PublishedTender } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { FlagNotes, SupplierNote } from '@/components/comparison/FlagNotes';
import { ThreadLink } from '@/components/comparison/ThreadLink';
import { ValueSum } from '@/components/comparison/ValueSum';
import { Dialog } from '@/components/dialogs/Dialog';

interface RemarksDialogProps {
  tender: PublishedTender;
  bid: ComparedBid;
  dayValue: number;
  onOpenBid: () => void;
  onOpenThread: () => void;
  onClose: () => void;
}

/** All that a row of the table says in short. */
export function RemarksDialog({ tender, bid, dayValue, onOpenBid, onOpenThread, onClose }: RemarksDialogProps) {
  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };
  return (
    <Dialog
      title={bidderName(bid)}
      onClose={onClose}
      buttons={<PushButton label="Open the bid" onPress={leaveFor(onOpenBid)} />}
    >
      <FlagNotes bid={bid} tender={tender} onConfirm={leaveFor(onOpenThread)} />
      <SupplierNote bid={bid} />
      {(dayValue > 0 || bid.adjustments.length > 0) && <ValueSum bid={bid} dayValue={dayValue} />}
      <ThreadLink bid={bid} onPress={leaveFor(onOpenThread)} />
    </Dialog>
  );
}
