import { PushButton } from '@/components/buttons/PushButton';
import { FormFooter } from '@/components/form/FormFooter';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Masthead } from '@/components/ui/Masthead';
import { useMailStop } from '@/hooks/mail/useMailStop';
import type { StackProps } from '@/navigation/routes';

import { StartLink } from './StartLink';

/** Mail filters open every link in a mail, so only the button stops anything. */
export function StopMailScreen({ navigation, route }: StackProps<'StopMail'>) {
  const stop = useMailStop(route.params?.token ?? '');
  return (
    <ScreenShell width="narrow">
      {stop.isDone ? (
        <Masthead title="The mail has stopped" text="With an account, you can turn it on again under Profile." />
      ) : (
        <>
          <Masthead
            title="Stop mail from this server?"
            text="Your address will get no more invitations, reminders or results, from any buyer here."
          />
          <FormFooter task={stop}>
            <PushButton icon="unsubscribe" label="Stop the mail" busy={stop.busy} onPress={stop.run} />
          </FormFooter>
        </>
      )}
      <StartLink navigation={navigation} />
    </ScreenShell>
  );
}
