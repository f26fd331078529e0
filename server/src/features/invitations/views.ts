import { toTimestamp, type Invitation, type InviteLink, type SentInvitation } from '@tender/models';
import type { SqlBool } from 'kysely';

import type { Row } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';

export type InvitationRow = Row<'invitations'>;
export type SentInvitationRow = InvitationRow & Pick<Row<'users'>, 'orgName' | 'city'> & { hasBid?: SqlBool };

export function invitationView(invitation: InvitationRow): Invitation {
  return {
    id: invitation.id,
    tenderId: invitation.tenderId,
    supplierId: invitation.supplierId,
    status: invitation.status,
    reason: invitation.reason,
    sentAt: toTimestamp(invitation.sentAt),
  };
}

export function sentInvitationView(row: SentInvitationRow): SentInvitation {
  return {
    ...invitationView(row),
    supplier: { orgName: row.orgName, city: row.city },
    hasBid: row.hasBid === undefined ? undefined : Boolean(row.hasBid),
  };
}

export function linkStatus(link: Row<'inviteLinks'>, tender: TenderRow): InviteLink['status'] {
  if (link.claimedBy !== null) return 'claimed';
  if (link.revokedAt !== null) return 'revoked';
  return tender.status === 'published' ? 'unclaimed' : 'expired';
}

export function linkView(link: Row<'inviteLinks'>, tender: TenderRow, claimerName: string | null): InviteLink {
  return {
    id: link.id,
    label: link.label,
    status: linkStatus(link, tender),
    claimedBy: link.claimedBy === null ? null : { id: link.claimedBy, orgName: claimerName ?? '' },
    createdAt: toTimestamp(link.createdAt),
  };
}
