import { DeclineQuestion } from '@/components/tenders/DeclineQuestion';
import { useDecline } from '@/hooks/invitations/useInvitations';

export function DeclineDialog({ invitationId, onClose }: { invitationId: string; onClose: () => void }) {
  const entry = useDecline(invitationId, onClose);
  return <DeclineQuestion task={entry} control={entry.form.control} onClose={onClose} />;
}
