import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { FormFooter } from '@/components/form/FormFooter';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { Callout } from '@/components/ui/Callout';
import { Masthead } from '@/components/ui/Masthead';
import { useUser } from '@/hooks/account/useUser';
import { useJoin } from '@/hooks/invitations/useJoin';
import type { StackProps } from '@/navigation/routes';
import { PendingLink } from '@/screens/account/PendingLink';

export function JoinScreen({ navigation, route }: StackProps<'Join'>) {
  const { token = '', accepted = false } = route.params ?? {};
  const role = useUser()?.role;
  const { preview, claim } = useJoin({ token, role, accepted, onJoined: (id) => navigation.replace('Tender', { id }) });
  const signIn = (): void => navigation.navigate('SignIn', { token });

  if (!preview.data) {
    return (
      <PendingLink link={preview} navigation={navigation}>
        {!role && preview.failure?.problem?.code === 'link_used' && (
          <LinkButton centred label="Sign in" onPress={signIn} />
        )}
      </PendingLink>
    );
  }
  const { buyerName, title, deadline } = preview.data;
  return (
    <ScreenShell width="narrow">
      <Masthead title="You are invited to bid" />
      <Panel title={title}>
        <Fact icon="business" text={buyerName} />
        <DeadlineFact tender={{ status: 'published', deadline }} />
        <Fact icon="lock" text="Your bid stays sealed until the deadline" />
      </Panel>
      {role === 'buyer' && (
        <Callout
          tone="amber"
          text="This link invites a supplier, and you are signed in with a buyer account. It has not been used up."
        />
      )}
      {role === 'supplier' && (
        <FormFooter task={claim}>
          <PushButton label="Accept and open the tender" busy={claim.busy} onPress={claim.run} />
        </FormFooter>
      )}
      {!role && (
        <ButtonRow>
          <PushButton kind="secondary" label="Sign in" onPress={signIn} />
          <PushButton label="Sign up to bid" onPress={() => navigation.navigate('SignUp', { token })} />
        </ButtonRow>
      )}
    </ScreenShell>
  );
}
