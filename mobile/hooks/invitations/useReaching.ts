import { isReminderDue, type Invitee, type PublishedTenderDetail, type ReachedInvitee } from '@tender/models';
import { useState } from 'react';

import { useClock } from '@/hooks/core/useClock';
import { useTask } from '@/hooks/core/useTask';
import { composeMail, type Letter } from '@/services/device/mailProgram';
import { shareText } from '@/services/device/sharing';
import { inviteeCalls } from '@/services/entities/invitees';
import { toastProblem } from '@/utils/toast';
import type { Task } from '@/utils/viewState';

import { invitationLetter, type Occasion } from './invitationLetter';

/** A message that the buyer must send herself, and the ways that this device has to send it. */
export interface Handover {
  message: string;
  mail: (() => void) | undefined;
  share: (() => void) | undefined;
}

interface Reaching {
  share: Task;
  remind: Task;
  renew: Task;
  revoke: Task;
  takeOff: Task;
  isReminderDue: boolean;
  handover: Handover | undefined;
}

function handoverOf(letter: Letter, email: string | null): Handover {
  const share = shareText && ((): void => void shareText?.(letter.body));
  const withoutProgram = share ?? ((): void => toastProblem('No mail program opened. Copy the message instead.'));
  return {
    message: letter.body,
    mail: email ? () => void composeMail(email, letter).then((opened) => opened || withoutProgram()) : undefined,
    share,
  };
}

/** What a buyer can do about one invitee while bidding is open. */
export function useReaching(tender: PublishedTenderDetail, { id, remindedAt }: Invitee, onDone: () => void): Reaching {
  const [handover, setHandover] = useState<Handover>();
  const handOver =
    (occasion: Occasion) =>
    ({ url, email, supplierId }: ReachedInvitee): void => {
      const next = url ? handoverOf(invitationLetter(tender, url, occasion, supplierId !== null), email) : undefined;
      onDone();
      setHandover(next);
      (next?.mail ?? next?.share)?.();
    };
  const outcome =
    (what: string) =>
    ({ url }: ReachedInvitee): string =>
      `${what} ${url ? 'ready for you to send' : 'sent'}`;

  return {
    share: useTask(() => inviteeCalls.shareLink(id), { toast: true, onDone: handOver('invitation') }),
    remind: useTask(() => inviteeCalls.remind(id), {
      toast: true,
      done: outcome('Reminder'),
      onDone: handOver('reminder'),
    }),
    renew: useTask(() => inviteeCalls.renewLink(id), { done: outcome('New link'), onDone: handOver('renewal') }),
    revoke: useTask(() => inviteeCalls.revokeLink(id), { done: 'Link revoked', onDone }),
    takeOff: useTask(() => inviteeCalls.takeOff(id), { done: 'Taken off the tender', onDone }),
    isReminderDue: useClock((now) => isReminderDue({ remindedAt }, now)),
    handover,
  };
}
