import { DAY, daysAfter, DELETION_GRACE_DAYS, type Role, type User } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useDeletion } from '@/hooks/account/useAccount';
import { useClock } from '@/hooks/core/useClock';
import { dayText } from '@/utils/timeText';

const consequences: Record<Role, { now: string; later: string }> = {
  buyer: { now: 'you can publish no more tenders', later: 'Your unawarded tenders are cancelled' },
  supplier: {
    now: 'buyers no longer find you and you can bid no more',
    later: 'Your bids on running tenders are withdrawn',
  },
};

export function DeletionPanel({ user }: { user: User }) {
  const [asking, setAsking] = useState(false);
  const { request, withdraw } = useDeletion(() => setAsking(false));
  const dayIfAskedNow = useClock((now) => dayText(now + DELETION_GRACE_DAYS * DAY));
  const { now, later } = consequences[user.role];

  return (
    <Panel title="Your data">
      {user.deletionRequestedAt ? (
        <Callout
          tone="amber"
          title="Deletion pending"
          text={`Your data is deleted on ${dayText(daysAfter(user.deletionRequestedAt, DELETION_GRACE_DAYS))}. Until then ${now}.`}
        >
          <LinkButton
            tone="amber"
            icon="undo"
            label="Withdraw the request"
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        </Callout>
      ) : (
        <LinkButton tone="red" icon="delete-outline" label="Request data deletion" onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmDialog
          danger
          icon="delete-forever"
          title="Delete your data?"
          confirmLabel="Request deletion"
          task={request}
          onClose={() => setAsking(false)}
        >
          <AppText>
            From now on, {now}. You can withdraw the request until {dayIfAskedNow}.
          </AppText>
          <AppText>
            {later} on that day, and your profile, drafts, files, notifications and texts are removed. Opened bids and
            awards keep their amounts and dates, without your name.
          </AppText>
        </ConfirmDialog>
      )}
    </Panel>
  );
}
