import type { ReactNode } from 'react';

import { Pending } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import type { Remote } from '@/utils/viewState';

import { StartLink, type StartLinkProps } from './StartLink';

interface PendingLinkProps extends StartLinkProps {
  link: Remote<unknown>;
  children?: ReactNode;
}

/** A link that is being looked up, or that cannot be used. */
export function PendingLink({ link, navigation, children }: PendingLinkProps) {
  return (
    <ScreenShell width="narrow">
      <Pending
        remote={link}
        title={link.failure?.isPassing ? 'This link cannot be opened yet' : 'This link cannot be used'}
      />
      {children}
      {link.failure && <StartLink navigation={navigation} />}
    </ScreenShell>
  );
}
