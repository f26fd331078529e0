import { canBeListed, type User } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';
import { useFirstPasswordMail } from '@/hooks/account/useAccount';

/** What an account that an invite link made has yet to give. */
export function UnfinishedNotes({ user }: { user: User }) {
  const mail = useFirstPasswordMail(user.email);
  return (
    <>
      {user.needsPassword && (
        <Callout
          tone="amber"
          icon="key"
          title="Choose a password"
          text={`Open the link in our mail to ${user.email}. Until then, you are signed in on this device only.`}
        >
          <LinkButton tone="amber" icon="send" label="Send the link again" busy={mail.busy} onPress={mail.run} />
        </Callout>
      )}
      {!canBeListed(user) && (
        <Callout
          icon="storefront"
          title="You are not in the directory"
          text="Add your city and categories under Edit profile. Other buyers can then find you, and you hear of new open tenders."
        />
      )}
    </>
  );
}
