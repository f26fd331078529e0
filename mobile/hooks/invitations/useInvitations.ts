import {
  declineInput,
  inviteLinkInput,
  isolated,
  quoted,
  type DeclineInput,
  type InvitationPage,
  type InviteLink,
  type InviteLinkInput,
  type NewInviteLink,
  type OwnTenderDetail,
  type PublishedTenderDetail,
  type SentInvitation,
} from '@tender/models';
import { useState } from 'react';

import { useCopy } from '@/hooks/core/useCopy';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { shareText } from '@/services/device/sharing';
import { invitationCalls } from '@/services/entities/invitations';
import { momentText } from '@/utils/timeText';
import type { Feed, Task } from '@/utils/viewState';

export interface InviteList {
  invitations: Feed<SentInvitation, InvitationPage>;
  links: Feed<InviteLink>;
  /** True once it is known that no invitation and no usable link exists. */
  isEmpty: boolean;
}

export function useInviteList({ id, status }: OwnTenderDetail): InviteList {
  const invitations = useFeed(status === 'draft' ? null : invitationCalls.sent(id));
  const links = useFeed(status === 'draft' ? null : invitationCalls.links(id));
  return {
    invitations,
    links,
    isEmpty:
      invitations.data?.items.length === 0 && links.data?.items.every((link) => link.status === 'revoked') === true,
  };
}

export const useRevocation = (linkId: string, onDone: () => void): Task =>
  useTask(() => invitationCalls.revokeLink(linkId), { done: 'Link revoked', onDone });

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
    send: (input) => invitationCalls.createLink(tender.id, input),
    done: 'Link made',
    onDone: setLink,
  });
  const message =
    `${isolated(tender.buyer.orgName)} invites you to bid on ${quoted(tender.title)}. Bids stay sealed until ${momentText(tender.deadline)}. ` +
    `This link is for you only, and needs nothing installed:\n${link?.url}`;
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
