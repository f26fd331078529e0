import {
  declineInput,
  inviteLinkInput,
  type DeclineInput,
  type InviteLinkInput,
  type NewInviteLink,
  type PublishedTenderDetail,
} from '@tender/models';
import { useState } from 'react';

import { useCopy } from '@/hooks/core/useCopy';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { shareText } from '@/services/device/sharing';
import { invitationCalls } from '@/services/entities/invitations';
import { inviteeCalls } from '@/services/entities/invitees';

import { invitationLetter } from './invitationLetter';

export function useDecline(id: string, onDone: () => void): Entry<DeclineInput> {
  return useEntry({
    schema: declineInput,
    initial: { reason: '' },
    send: (input) => invitationCalls.decline(id, input),
    done: 'Invitation declined',
    onDone,
  });
}

interface LinkMaking {
  entry: Entry<InviteLinkInput>;
  link: NewInviteLink | undefined;
  message: string;
  copied: boolean;
  copy: () => Promise<void>;
  share: (() => Promise<unknown>) | undefined;
  startAnother: () => void;
}

export function useLinkMaking(tender: PublishedTenderDetail): LinkMaking {
  const [link, setLink] = useState<NewInviteLink>();
  const entry = useEntry({
    schema: inviteLinkInput,
    initial: { label: '' },
    send: (input) => inviteeCalls.createLink(tender.id, input),
    done: 'Link made',
    onDone: setLink,
  });
  const message = link ? invitationLetter(tender, link.url, 'invitation').body : '';
  const share = shareText;
  return {
    entry,
    link,
    message,
    ...useCopy(message),
    share: share && (() => share(message)),
    startAnother() {
      entry.form.reset();
      setLink(undefined);
    },
  };
}
