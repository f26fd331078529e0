import type { User } from '@tender/models';
import { useState } from 'react';

import { PushButton } from '@/components/buttons/PushButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { signOut } from '@/hooks/account/useAccount';

/** Asks first if the account has no password to come back with. */
export function SignOutButton({ user }: { user: User }) {
  const [isAsking, setAsking] = useState(false);
  const onPress = user.needsPassword ? () => setAsking(true) : signOut;
  return (
    <>
      <PushButton kind="secondary" icon="logout" label="Sign out" onPress={onPress} />
      {isAsking && (
        <ConfirmDialog
          icon="key"
          title="You have no password yet"
          text={`Your invitation link will not sign you in again. To get back in, choose a password with the link that we mailed to ${user.email}, or use Forgot password. Bids that you have sent stay.`}
          confirmLabel="Sign out"
          task={{ run: signOut, busy: false, failure: undefined }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
