import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Callout } from '@/components/ui/Callout';
import { Masthead } from '@/components/ui/Masthead';
import { useSignIn, useSignOutReason } from '@/hooks/account/useSignIn';
import type { StackProps } from '@/navigation/routes';

import { LostPassword } from './LostPassword';

export function SignInScreen({ navigation, route }: StackProps<'SignIn'>) {
  const entry = useSignIn(route.params);
  const { control, getValues, setFocus } = entry.form;
  const reason = useSignOutReason();
  return (
    <ScreenShell width="narrow">
      <Masthead title="Tender Management" />
      {reason ? <Callout live tone="amber" text={reason} /> : null}
      <Panel>
        <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={entry.run}
        />
        <FormFooter task={entry}>
          <PushButton label="Sign in" busy={entry.busy} onPress={entry.run} />
        </FormFooter>
      </Panel>
      <LinkButton centred label="No account yet? Sign up" onPress={() => navigation.replace('SignUp', route.params)} />
      <LostPassword typedEmail={() => getValues('email')} />
    </ScreenShell>
  );
}
