import { isMailed, isolated, type Invitee, type PublishedTenderDetail } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Callout } from '@/components/ui/Callout';
import { useCopy } from '@/hooks/core/useCopy';
import { useReaching, type Handover } from '@/hooks/invitations/useReaching';
import { useServerInfo } from '@/hooks/mail/useServerInfo';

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

/** The likely next step is in view. The other things that can be done are under More. */
export function InviteeActions({
  tender,
  invitee,
  children,
}: {
  tender: PublishedTenderDetail;
  invitee: Invitee;
  children: ReactNode;
}) {
  const { name, status, supplierId, email, mail } = invitee;
  const [showsMore, setShowsMore] = useState(false);
  const [dialog, setDialog] = useState<'renew' | 'revoke' | 'takeOff'>();
  const close = (): void => setDialog(undefined);
  const { share, remind, renew, revoke, takeOff, isReminderDue, handover } = useReaching(tender, invitee, () => {
    close();
    setShowsMore(false);
  });
  const hasLiveLink = supplierId === null && status !== 'revoked';
  const canTakeOff = supplierId !== null && tender.followUpKind !== 'final_round';
  const isUnmailedAccount = supplierId !== null && email !== null && status !== 'declined' && !isMailed(mail);
  // As after its address was corrected.
  const wantsNewLink = useServerInfo()?.mail === true && status === 'unsent' && email !== null && mail === null;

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
        {(status === 'revoked' || wantsNewLink) && sendNew}
        {(status === 'unsent' || isUnmailedAccount) && sendYourself}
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
        {(hasLiveLink || canTakeOff) && (
          <LinkButton
            icon={showsMore ? 'expand-less' : 'expand-more'}
            label={showsMore ? 'Less' : 'More'}
            spokenLabel={`${showsMore ? 'Less' : 'More'} for ${name}`}
            onPress={() => setShowsMore(!showsMore)}
          />
        )}
      </LinkRow>
      {showsMore && canTakeOff && (
        <LinkButton
          tone="red"
          icon="close"
          label="Take off"
          spokenLabel={`Take off ${name}`}
          onPress={() => setDialog('takeOff')}
        />
      )}
      {showsMore && hasLiveLink && (
        <LinkRow>
          {status !== 'unsent' && sendYourself}
          {!wantsNewLink && sendNew}
          <LinkButton
            tone="red"
            icon="link-off"
            label="Revoke"
            spokenLabel={`Revoke the link for ${name}`}
            onPress={() => setDialog('revoke')}
          />
        </LinkRow>
      )}
      {status !== 'revoked' && handover && <HandoverNote handover={handover} />}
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
      {dialog === 'takeOff' && (
        <ConfirmDialog
          danger
          icon="close"
          title="Take this supplier off?"
          text={`${isolated(name)} will no longer be invited. If it has sent a bid, that bid stands, and you will see it at the opening.${tender.visibility === 'open' ? ' The tender is open, so any supplier can still bid.' : ''}`}
          confirmLabel="Take off"
          task={takeOff}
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
