import { hasPublishedTerms, type Invitee, type InviteePage, type OwnTenderDetail } from '@tender/models';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { InviteeRow } from '@/components/invitations/InviteeRow';
import { AppText } from '@/components/ui/AppText';
import { useTakingOff, type InviteList } from '@/hooks/invitations/useInvitees';

import { InviteeActions } from './InviteeActions';
import { RemindAll } from './RemindAll';

function summaryOf({ status, openedAt }: OwnTenderDetail, count: number, totals: InviteePage['totals']): string {
  const { waiting, unsent, sent, viewed, declined } = totals;
  if (waiting > 0)
    return `${waiting} ${status === 'draft' ? 'will be invited when you publish' : 'picked, but never invited'}.`;
  // The totals know nothing of bids, so from the opening they would contradict the rows.
  if (openedAt !== null) return `${count} invited.`;
  const notSent = unsent > 0 ? `${unsent} not sent, ` : '';
  return `${count} invited: ${notSent}${sent} not yet viewed, ${viewed} viewed, ${declined} declined.`;
}

function TakeOffLink({ invitee: { id, name } }: { invitee: Invitee }) {
  const { busy, run } = useTakingOff(id);
  return <LinkButton icon="close" label="Take off" spokenLabel={`Take off ${name}`} busy={busy} onPress={run} />;
}

interface InviteListPanelProps {
  tender: OwnTenderDetail;
  list: InviteList;
  onSupplier: (id: string) => void;
  /** A further link on an invitee's row. */
  linkFor: (invitee: Invitee) => ReactNode;
  /** Stands at the foot. */
  children: ReactNode;
}

export function InviteListPanel({ tender, list, onSupplier, linkFor, children }: InviteListPanelProps) {
  const totals = list.data?.totals;
  const isRunning = hasPublishedTerms(tender) && tender.status === 'published';
  return (
    <Panel title="Invitations">
      {totals && list.count ? (
        <AppText kind="small" tone="secondary">
          {summaryOf(tender, list.count, totals)}
        </AppText>
      ) : null}
      {isRunning && <RemindAll tender={tender} list={list} />}
      <ShortFeed
        source={list}
        empty="No supplier has been invited."
        renderItem={(invitee) => (
          <InviteeRow invitee={invitee} onSupplier={onSupplier}>
            {tender.status === 'draft' && <TakeOffLink invitee={invitee} />}
            {isRunning ? (
              <InviteeActions tender={tender} invitee={invitee}>
                {linkFor(invitee)}
              </InviteeActions>
            ) : (
              linkFor(invitee)
            )}
          </InviteeRow>
        )}
      />
      {children}
    </Panel>
  );
}
