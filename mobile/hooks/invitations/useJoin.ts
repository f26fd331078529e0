import type { InvitePreview, Role } from '@tender/models';
import { useEffect, useEffectEvent, useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { invitationCalls } from '@/services/entities/invitations';
import { asFailure } from '@/utils/failure';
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
  const [data, setData] = useState<InvitePreview>();
  const join = async (): Promise<void> => onJoined((await invitationCalls.claimLink(token)).tenderId);

  const look = useTask(
    async () => {
      if (!token) throw new Error('This link is incomplete. Check that you copied all of it.');
      if (accepted && role === 'supplier') return join();
      try {
        setData(await invitationCalls.previewLink(token));
      } catch (error) {
        // The supplier that used the link may come back by it.
        if (role === 'supplier' && asFailure(error).problem?.code === 'link_used') return join();
        throw error;
      }
    },
    { readOnly: true },
  );
  const start = useEffectEvent(look.run);
  useEffect(() => void start(), [token]);

  return {
    preview: { data, failure: look.failure, reloading: look.busy, reload: () => void look.run() },
    claim: useTask(join),
  };
}
