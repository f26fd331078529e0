import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { ProfileFields } from '@/components/form/ProfileFields';
import { RadioField } from '@/components/form/RadioField';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Callout } from '@/components/ui/Callout';
import { useSignUp } from '@/hooks/account/useSignIn';
import type { StackProps } from '@/navigation/routes';

const roles = [
  {
    value: 'buyer',
    label: 'Buyer',
    hint: 'You publish tenders and choose among the bids. This cannot be changed later.',
  },
  { value: 'supplier', label: 'Supplier', hint: 'You find tenders and bid on them. This cannot be changed later.' },
];

export function SignUpScreen({ navigation, route }: StackProps<'SignUp'>) {
  const entry = useSignUp(route.params);
  const { control } = entry.form;
  return (
    <ScreenShell width="narrow">
      <Panel>
        {route.params?.token ? (
          <Callout
            text={
              route.params.role
                ? 'You are invited to create a buyer account.'
                : 'Create your supplier account, and the tender opens next.'
            }
          />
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
