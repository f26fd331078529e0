import {
  fileTypes,
  type Attachment,
  type Invitation,
  type InvitePreview,
  type Joined,
  type JoinInput,
  type LinkDeclineInput,
} from '@tender/models';

import { sendByLink } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send } from '@/services/core/writes';
import type { RemoteFile } from '@/services/device/types';

/** What the holder of an invite link can do. */
export const joiningCalls = {
  preview: (token: string) => request<InvitePreview>({ method: 'POST', url: '/invite-links/preview', data: { token } }),
  file: (token: string, { id, fileName, mimeType }: Attachment): RemoteFile => ({
    path: '/invite-links/file',
    body: { token, attachmentId: id },
    name: fileName,
    mimeType,
  }),
  priceSheet: (token: string, reference: string): RemoteFile => ({
    path: '/invite-links/price-sheet',
    body: { token },
    name: `${reference} price sheet.xlsx`,
    mimeType: fileTypes.xlsx,
  }),
  markViewed: (token: string) => request<void>({ method: 'POST', url: '/invite-links/viewed', data: { token } }),
  join: (data: JoinInput) => sendByLink<Joined>({ name: 'Your account', url: '/invite-links/join', data }),
  decline: (data: LinkDeclineInput) => sendByLink({ name: 'Declining', url: '/invite-links/decline', data }),
  claim: (token: string) =>
    send<Invitation>({
      name: 'Accepting the invitation',
      method: 'POST',
      url: '/invite-links/claim',
      data: { token },
      secret: true,
    }),
};
