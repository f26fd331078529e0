import type { InvitePreview, Role } from '@tender/models';
import { useEffect, useEffectEvent } from 'react';

import { useLookup } from '@/hooks/core/useLookup';
import { useOffline } from '@/hooks/core/useOffline';
import { useTask } from '@/hooks/core/useTask';
import { invitationCalls } from '@/services/entities/invitations';
import type { Remote, Task } from '@/utils/viewState';

interface JoinOptions {
  token: string;
  role: Role | undefined;
  /** The user chose to accept before signing in. */
  accepted: boolean;
  onJoined: (tenderId: string) => void;
}

export function useJoin({ token, role, accepted, onJoined }: JoinOptions): {
  preview: Remote<InvitePreview>;
  claim: Task;
} {
  const preview = useLookup(token, invitationCalls.previewLink);
  const claim = useTask(() => invitationCalls.claimLink(token), { onDone: ({ tenderId }) => onJoined(tenderId) });

  // The supplier that used the link may come back by it.
  const joinsAtOnce = role === 'supplier' && (accepted || preview.failure?.problem?.code === 'link_used');
  const offline = useOffline();
  const join = useEffectEvent(claim.run);
  useEffect(() => void (joinsAtOnce && !offline && join()), [joinsAtOnce, offline, token]);

  const isJoining = joinsAtOnce && !preview.failure?.isUnanswered;
  return {
    preview: isJoining ? { ...preview, failure: claim.failure, reload: () => void claim.run() } : preview,
    claim,
  };
}
