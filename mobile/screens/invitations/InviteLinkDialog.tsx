import { isolated, type PublishedTenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Dialog } from '@/components/dialogs/Dialog';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { useLinkMaking } from '@/hooks/invitations/useInvitations';

import { UnreachableNote } from './UnreachableNote';

export function InviteLinkDialog({ tender, onClose }: { tender: PublishedTenderDetail; onClose: () => void }) {
  const { entry, link, message, copied, copy, share, startAnother } = useLinkMaking(tender);
  if (!link) {
    const text = 'For someone whose address you do not have. You send the link yourself, and it works once.';
    return (
      <ConfirmDialog
        icon="link"
        title="Invite by link"
        text={text}
        confirmLabel="Make link"
        closeLabel="Close"
        task={entry}
        onClose={onClose}
      >
        <TextField
          control={entry.form.control}
          name="label"
          label="Who is it for?"
          required
          hint="Only you see this label."
          onSubmitEditing={entry.run}
        />
      </ConfirmDialog>
    );
  }

  const buttons = (
    <>
      <PushButton
        kind={share ? 'secondary' : 'primary'}
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? 'Copied' : 'Copy'}
        onPress={copy}
      />
      {share && <PushButton icon="share" label="Share" onPress={share} />}
    </>
  );
  return (
    <Dialog
      icon="link"
      title={`Link for ${isolated(link.label)}`}
      closeLabel="Done"
      buttons={buttons}
      onClose={onClose}
    >
      <UnreachableNote />
      <AppText kind="small" selectable>
        {message}
      </AppText>
      <AppText kind="small" tone="secondary">
        Send it now: the link is not shown again. It ends at the deadline, and you can revoke it on the tender.
      </AppText>
      <LinkButton icon="add" label="Make another link" onPress={startAnother} />
    </Dialog>
  );
}
