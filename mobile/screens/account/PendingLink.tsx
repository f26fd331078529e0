import type { ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Pending } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { useUser } from '@/hooks/account/useUser';
import type { StackProps } from '@/navigation/routes';
import type { Remote } from '@/utils/viewState';

interface PendingLinkProps {
  link: Remote<unknown>;
  navigation: Pick<StackProps<'Home'>['navigation'], 'reset'>;
  children?: ReactNode;
}

/** A link that is being looked up, or that cannot be used. It is often the app's only screen, so it offers a way on. */
export function PendingLink({ link, navigation, children }: PendingLinkProps) {
  const start = useUser() ? 'Home' : 'Welcome';
  return (
    <ScreenShell width="narrow">
      <Pending
        remote={link}
        title={link.failure?.isPassing ? 'This link cannot be opened yet' : 'This link cannot be used'}
      />
      {children}
      {link.failure && (
        <LinkButton centred label="Go to the start" onPress={() => navigation.reset({ routes: [{ name: start }] })} />
      )}
    </ScreenShell>
  );
}
