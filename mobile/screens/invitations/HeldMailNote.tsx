import { Callout } from '@/components/ui/Callout';
import { useUser } from '@/hooks/account/useUser';
import { useReach } from '@/hooks/invitations/useReach';
import { useServerInfo } from '@/hooks/mail/useServerInfo';

/** Beside Publish, on a draft that invites someone: warns if its mails will have to wait. */
export function HeldMailNote({ tenderId }: { tenderId: string }) {
  const [user, server, overLimit] = [useUser(), useServerInfo(), useReach(tenderId)?.overLimit];
  if (!server?.mail) return null;
  if (user?.emailConfirmed === false)
    return (
      <Callout
        tone="amber"
        icon="schedule"
        text="The mails to your invitees will wait until you confirm your address."
      />
    );
  if (!overLimit) return null;
  const text =
    overLimit === 1
      ? '1 mail is beyond your limit for today. It will go by itself once it can.'
      : `${overLimit} mails are beyond your limit for today. They will go by themselves once they can.`;
  return <Callout tone="amber" icon="schedule" text={text} />;
}
