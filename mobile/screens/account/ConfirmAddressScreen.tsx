import { ScreenShell } from '@/components/layout/ScreenShell';
import { Masthead } from '@/components/ui/Masthead';
import { useConfirmation } from '@/hooks/mail/useConfirmation';
import type { StackProps } from '@/navigation/routes';

import { PendingLink } from './PendingLink';
import { StartLink } from './StartLink';

export function ConfirmAddressScreen({ navigation, route }: StackProps<'Confirm'>) {
  const link = useConfirmation(route.params?.token ?? '');
  if (!link.data) return <PendingLink link={link} navigation={navigation} />;
  return (
    <ScreenShell width="narrow">
      <Masthead title="Your address is confirmed" text="You can close this page and carry on where you were." />
      <StartLink navigation={navigation} />
    </ScreenShell>
  );
}
