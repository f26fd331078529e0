import { isolated, type InvitationStatus, type InviteLink } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { FoldedText } from '@/components/ui/FoldedText';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { useRevocation, type InviteList } from '@/hooks/invitations/useInvitations';

const pills: Record<InvitationStatus | 'bid' | InviteLink['status'], PillProps> = {
  sent: { label: 'Sent', tone: 'blue' },
  viewed: { label: 'Viewed', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
  bid: { label: 'Bid', tone: 'teal' },
  unclaimed: { label: 'Unclaimed', tone: 'amber' },
  claimed: { label: 'Claimed', tone: 'green' },
  revoked: { label: 'Revoked', tone: 'grey' },
  expired: { label: 'Expired', tone: 'grey' },
};

function Invitee({
  name,
  note,
  status,
  children,
}: {
  name: string;
  note?: string | null;
  status: keyof typeof pills;
  children?: ReactNode;
}) {
  return (
    <Across>
      <Lines gap="xs" fill>
        <AppText>{name}</AppText>
        {note ? (
          <AppText kind="small" tone="secondary">
            {note}
          </AppText>
        ) : null}
      </Lines>
      {children}
      <Lines>
        <Pill {...pills[status]} />
      </Lines>
    </Across>
  );
}

function RevokeDialog({ link, onClose }: { link: InviteLink; onClose: () => void }) {
  const text = `The link for ${isolated(link.label)} will stop working.`;
  return (
    <ConfirmDialog
      danger
      icon="link-off"
      title="Revoke this link?"
      text={text}
      confirmLabel="Revoke"
      task={useRevocation(link.id, onClose)}
      onClose={onClose}
    />
  );
}

export function InviteListPanel({
  list: { invitations, links },
  onSupplier,
}: {
  list: InviteList;
  onSupplier: (id: string) => void;
}) {
  const [revoking, setRevoking] = useState<InviteLink>();
  const { sent = 0, viewed = 0, declined = 0 } = invitations.data?.totals ?? {};
  const total = sent + viewed + declined;
  // The totals know nothing of bids, so from the opening they would contradict the rows.
  const isOpened = invitations.items.some(({ hasBid }) => hasBid !== undefined);
  return (
    <Panel title="Invitations">
      {total > 0 && (
        <AppText kind="small" tone="secondary">
          {total} invited{isOpened ? '' : `: ${sent} not yet viewed, ${viewed} viewed, ${declined} declined`}.
        </AppText>
      )}
      <ShortFeed
        source={invitations}
        empty="No supplier has been invited."
        renderItem={({ supplier, supplierId, status, reason, hasBid }) => (
          <Lines gap="xs">
            <Tappable onPress={() => onSupplier(supplierId)}>
              <Invitee name={supplier.orgName} note={supplier.city} status={hasBid ? 'bid' : status} />
            </Tappable>
            {reason && !hasBid ? <FoldedText text={reason} /> : null}
          </Lines>
        )}
      />
      {links.items.length > 0 && (
        <>
          <AppText bold>Links</AppText>
          <ShortFeed
            source={links}
            renderItem={(link) => (
              <Invitee
                name={link.label}
                note={link.claimedBy && `Claimed by ${isolated(link.claimedBy.orgName)}`}
                status={link.status}
              >
                {link.status === 'unclaimed' && (
                  <LinkButton
                    tone="red"
                    label="Revoke"
                    spokenLabel={`Revoke the link for ${link.label}`}
                    onPress={() => setRevoking(link)}
                  />
                )}
              </Invitee>
            )}
          />
        </>
      )}
      {revoking && <RevokeDialog link={revoking} onClose={() => setRevoking(undefined)} />}
    </Panel>
  );
}
