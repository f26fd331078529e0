import type { OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { newsLetters } from '@/hooks/invitations/newsLetters';
import { useAreSeveralDue, useRemindingAll, type InviteList } from '@/hooks/invitations/useInvitees';

import { UnreachedNote } from './UnreachedNote';

function RemindAllDialog({
  tender: { id, title, deadline },
  onClose,
}: {
  tender: OwnTenderDetail;
  onClose: () => void;
}) {
  return (
    <ConfirmDialog
      icon="notifications-none"
      title="Remind all?"
      text="It goes to bidders and others alike, but not to those who declined or were reminded within the last day."
      confirmLabel="Send reminders"
      task={useRemindingAll(id, onClose)}
      onClose={onClose}
    >
      <UnreachedNote tenderId={id} letter={() => newsLetters.reminder(title, deadline)} />
    </ConfirmDialog>
  );
}

export function RemindAll({ tender, list }: { tender: OwnTenderDetail; list: InviteList }) {
  const areSeveralDue = useAreSeveralDue(list);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {areSeveralDue && <LinkButton icon="notifications-none" label="Remind all" onPress={() => setIsAsking(true)} />}
      {isAsking && <RemindAllDialog tender={tender} onClose={() => setIsAsking(false)} />}
    </>
  );
}
