import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { PasswordField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { usePasswordChange } from '@/hooks/account/useAccount';
import type { StackProps } from '@/navigation/routes';

export function ChangePasswordScreen({ navigation }: StackProps<'ChangePassword'>) {
  const entry = usePasswordChange(() => navigation.goBack());
  const { control } = entry.form;
  return (
    <ScreenShell onSubmit={entry.run}>
      <Panel>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          required
          autoComplete="current-password"
        />
        <PasswordField
          control={control}
          name="newPassword"
          label="New password"
          required
          hint="At least 8 characters. Your other sign-ins will end."
          autoComplete="new-password"
        />
        <FormFooter task={entry}>
          <PushButton label="Change password" busy={entry.busy} onPress={entry.run} />
        </FormFooter>
      </Panel>
    </ScreenShell>
  );
}
