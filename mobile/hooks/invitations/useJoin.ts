import { declineInput, type DeclineInput, type InvitePreview, type Role } from '@tender/models';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDownload } from '@/hooks/attachments/useDownload';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useLookup } from '@/hooks/core/useLookup';
import { useOffline } from '@/hooks/core/useOffline';
import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { joiningCalls } from '@/services/entities/joining';
import { asFailure } from '@/utils/failure';
import type { FileOpening } from '@/utils/fileState';
import type { Remote, Task } from '@/utils/viewState';

import { previewLink } from './useInviteeDetails';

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
  const preview = useLookup(token, previewLink);
  const claim = useTask(() => joiningCalls.claim(token), { onDone: ({ tenderId }) => onJoined(tenderId) });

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

export const useLinkFiles = (token: string): FileOpening => useDownload((file) => joiningCalls.file(token, file));

export const useLinkPriceSheet = (token: string, reference: string): Task =>
  useTask(() => deviceFiles.open(joiningCalls.priceSheet(token, reference)), { toast: true, readOnly: true });

/** Gives what to call at each touch of the page. If the server could not be told, the next touch tries again. */
export function useLinkViewing(token: string): () => void {
  const isTold = useRef(false);
  return () => {
    if (isTold.current) return;
    isTold.current = true;
    joiningCalls.markViewed(token).catch((error: unknown) => (isTold.current = !asFailure(error).isPassing));
  };
}

export function useLinkDecline(token: string, onDeclined: () => void): Entry<DeclineInput> {
  return useEntry({
    schema: declineInput,
    initial: { reason: '' },
    send: (input) => joiningCalls.decline({ ...input, token }),
    onDone: onDeclined,
    readOnly: true,
  });
}
