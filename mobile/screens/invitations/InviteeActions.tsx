import { isolated, type Invitee, type PublishedTenderDetail } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Callout } from '@/components/ui/Callout';
import { useCopy } from '@/hooks/core/useCopy';
import { useReaching, type Handover } from '@/hooks/invitations/useReaching';

function HandoverNote({ handover: { message, mail, share } }: { handover: Handover }) {
  const { copied, copy } = useCopy(message);
  return (
    <Callout
      live
      icon="drafts"
      text={`The message is ready. ${mail ? 'If no mail program opened, copy' : 'Copy'} it and send it your own way.`}
    >
      <LinkRow>
        <LinkButton icon={copied ? 'check' : 'content-copy'} label={copied ? 'Copied' : 'Copy'} onPress={copy} />
        {mail && <LinkButton icon="mail-outline" label="Open mail" onPress={mail} />}
        {share && <LinkButton icon="share" label="Share" onPress={share} />}
      </LinkRow>
    </Callout>
  );
}

/** The likely next step is in view. The other things that can be done with a link are under More. */
export function InviteeActions({
  tender,
  invitee,
  children,
}: {
  tender: PublishedTenderDetail;
  invitee: Invitee;
  children: ReactNode;
}) {
  const { name, status, supplierId } = invitee;
  const [showsMore, setShowsMore] = useState(false);
  const [dialog, setDialog] = useState<'renew' | 'revoke'>();
  const close = (): void => setDialog(undefined);
  const { share, remind, renew, revoke, isReminderDue, handover } = useReaching(tender, invitee, () => {
    close();
    setShowsMore(false);
  });
  const hasLiveLink = supplierId === null && status !== 'revoked';
  const isExpanded = hasLiveLink && showsMore;

  const sendYourself = (
    <LinkButton
      icon="send"
      label="Send it yourself"
      spokenLabel={`Send it yourself to ${name}`}
      busy={share.busy}
      onPress={share.run}
    />
  );
  const sendNew = (
    <LinkButton
      icon="autorenew"
      label="Send a new link"
      spokenLabel={`Send a new link to ${name}`}
      onPress={() => setDialog('renew')}
    />
  );
  return (
    <>
      <LinkRow>
        {status === 'unsent' && sendYourself}
        {status === 'revoked' && sendNew}
        {(status === 'sent' || status === 'viewed') && isReminderDue && (
          <LinkButton
            icon="notifications-none"
            label="Remind"
            spokenLabel={`Remind ${name}`}
            busy={remind.busy}
            onPress={remind.run}
          />
        )}
        {children}
        {hasLiveLink && (
          <LinkButton
            icon={showsMore ? 'expand-less' : 'expand-more'}
            label={showsMore ? 'Less' : 'More'}
            spokenLabel={`${showsMore ? 'Less' : 'More'} for ${name}`}
            onPress={() => setShowsMore(!showsMore)}
          />
        )}
      </LinkRow>
      {isExpanded && (
        <LinkRow>
          {status !== 'unsent' && sendYourself}
          {sendNew}
          <LinkButton
            tone="red"
            icon="link-off"
            label="Revoke"
            spokenLabel={`Revoke the link for ${name}`}
            onPress={() => setDialog('revoke')}
          />
        </LinkRow>
      )}
      {hasLiveLink && handover && <HandoverNote handover={handover} />}
      {dialog === 'renew' && (
        <ConfirmDialog
          icon="autorenew"
          title="Send a new link?"
          text={`Any link that ${isolated(name)} was sent before will stop working.`}
          confirmLabel="Send a new link"
          task={renew}
          onClose={close}
        />
      )}
      {dialog === 'revoke' && (
        <ConfirmDialog
          danger
          icon="link-off"
          title="Revoke this link?"
          text={`The link for ${isolated(name)} will stop working.`}
          confirmLabel="Revoke"
          task={revoke}
          onClose={close}
        />
      )}
    </>
  );
}
