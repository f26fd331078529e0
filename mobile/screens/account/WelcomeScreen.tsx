import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/data/Panel';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Masthead } from '@/components/ui/Masthead';
import type { StackProps } from '@/navigation/routes';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>) {
  return (
    <ScreenShell width="narrow">
      <Masthead title="Tender Management" text="Fair prices from the right suppliers." />
      <Panel>
        <Fact icon="campaign" text="Publish a tender and invite suppliers" />
        <Fact icon="lock" text="Bids stay sealed until the deadline" />
        <Fact icon="compare-arrows" text="Compare side by side, award and review" />
      </Panel>
      <ButtonRow>
        <PushButton kind="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <PushButton label="Sign up" onPress={() => navigation.navigate('SignUp')} />
      </ButtonRow>
    </ScreenShell>
  );
}
