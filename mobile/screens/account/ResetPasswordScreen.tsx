import type { ResetPreview } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { PasswordField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Masthead } from '@/components/ui/Masthead';
import { usePasswordReset, useResetLink } from '@/hooks/account/useSignIn';
import type { StackProps } from '@/navigation/routes';

import { LostPassword } from './LostPassword';
import { PendingLink } from './PendingLink';

function ResetForm({ token, account }: { token: string; account: ResetPreview }) {
  const entry = usePasswordReset(token, account);
  return (
    <ScreenShell width="narrow">
      <Masthead
        title={account.needsPassword ? 'Choose a password' : 'Choose a new password'}
        text={`For ${account.email}. This signs you out everywhere else.`}
      />
      <Panel>
        <PasswordField
          control={entry.form.control}
          name="newPassword"
          label="New password"
          required
          hint="At least 8 characters."
          autoComplete="new-password"
          onSubmitEditing={entry.run}
        />
        <FormFooter task={entry}>
          <PushButton label="Save and sign in" busy={entry.busy} onPress={entry.run} />
        </FormFooter>
      </Panel>
    </ScreenShell>
  );
}

export function ResetPasswordScreen({ navigation, route }: StackProps<'Reset'>) {
  const { token = '' } = route.params ?? {};
  const link = useResetLink(token);
  return link.data ? (
    <ResetForm token={token} account={link.data} />
  ) : (
    <PendingLink link={link} navigation={navigation}>
      {link.failure?.problem?.code === 'link_dead' && <LostPassword />}
    </PendingLink>
  );
}
