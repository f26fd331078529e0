import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { ProfileFields } from '@/components/form/ProfileFields';
import { RadioField } from '@/components/form/RadioField';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Callout } from '@/components/ui/Callout';
import { Spinner } from '@/components/ui/Spinner';
import { useSignUp } from '@/hooks/account/useSignIn';
import { useInviteeDetails, type InviteeDetails } from '@/hooks/invitations/useInviteeDetails';
import type { StackProps } from '@/navigation/routes';

const roles = [
  {
    value: 'buyer',
    label: 'Buyer',
    hint: 'You publish tenders and choose among the bids. This cannot be changed later.',
  },
  { value: 'supplier', label: 'Supplier', hint: 'You find tenders and bid on them. This cannot be changed later.' },
];

function welcomeText(isBuyer: boolean, known: InviteeDetails | undefined): string {
  if (isBuyer) return 'You are invited to create a buyer account.';
  const next = 'Create your supplier account, and the tender opens next.';
  return known?.email
    ? `${next} The name and address are from the invitation: change them if they are not yours.`
    : next;
}

function SignUpForm({ navigation, route, known }: StackProps<'SignUp'> & { known?: InviteeDetails }) {
  const entry = useSignUp(route.params, known);
  const { control } = entry.form;
  return (
    <ScreenShell onSubmit={entry.run} width="narrow">
      <Panel>
        {route.params?.token ? (
          <Callout text={welcomeText(route.params.role === 'buyer', known)} />
        ) : (
          <RadioField
            control={control}
            name="role"
            label="Role"
            required
            choices={roles}
            hint="One account holds one role."
          />
        )}
        <ProfileFields control={control} />
        <EmailField control={control} name="email" required />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          required
          hint="At least 8 characters."
          autoComplete="new-password"
          onSubmitEditing={entry.run}
        />
        <FormFooter task={entry}>
          <PushButton label="Create account" busy={entry.busy} onPress={entry.run} />
        </FormFooter>
      </Panel>
      <LinkButton
        centred
        label="Have an account? Sign in"
        onPress={() => navigation.replace('SignIn', route.params?.role ? undefined : route.params)}
      />
    </ScreenShell>
  );
}

/** Waits for what the link knows, so that nothing is filled in under the user's fingers. Without it, the form is empty. */
function InvitedSignUp({ token, ...screen }: StackProps<'SignUp'> & { token: string }) {
  const { data, failure } = useInviteeDetails(token);
  return data || failure ? <SignUpForm {...screen} known={data} /> : <Spinner />;
}

export function SignUpScreen(screen: StackProps<'SignUp'>) {
  const { token, role } = screen.route.params ?? {};
  return token && !role ? <InvitedSignUp key={token} token={token} {...screen} /> : <SignUpForm {...screen} />;
}
