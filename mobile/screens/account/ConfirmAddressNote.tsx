import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';
import { useUser } from '@/hooks/account/useUser';
import { useConfirmationResend } from '@/hooks/mail/useConfirmation';
import { useServerInfo } from '@/hooks/mail/useServerInfo';

const untilThen = {
  buyer: 'Until then your invitations are not mailed, and you get no news by mail.',
  supplier: 'Until then you get no invitations or results by mail.',
};

function UnconfirmedAddress() {
  const [user, resend] = [useUser(), useConfirmationResend()];
  if (!user || user.emailConfirmed) return null;
  return (
    <Callout
      tone="amber"
      icon="mark-email-unread"
      title="Confirm your address"
      text={`Open the link in our mail to ${user.email}. ${untilThen[user.role]}`}
    >
      <LinkButton tone="amber" icon="send" label="Send again" busy={resend.busy} onPress={resend.run} />
    </Callout>
  );
}

/** Shows only while mail is on and the user's address is unconfirmed. */
export function ConfirmAddressNote() {
  return useServerInfo()?.mail ? <UnconfirmedAddress /> : null;
}
