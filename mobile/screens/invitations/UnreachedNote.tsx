import { isolated } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { Callout } from '@/components/ui/Callout';
import { useCopy } from '@/hooks/core/useCopy';
import type { Letter } from '@/hooks/invitations/newsLetters';
import { useReach, writeToAll } from '@/hooks/invitations/useReach';

const FIRST_NAMED = 8;

interface UnreachedNoteProps {
  tenderId: string;
  /** The message, from what the form holds at the tap. */
  letter: () => Letter;
}

/** Names the invitees whom the server cannot tell of a change, and offers one message to them. Mostly there are none. */
export function UnreachedNote({ tenderId, letter }: UnreachedNoteProps) {
  const unreached = useReach(tenderId)?.unreached ?? [];
  const [namesAll, setNamesAll] = useState(false);
  const addresses = [...new Set(unreached.flatMap(({ email }) => email ?? []))];
  const { copied, copy } = useCopy(addresses.join(', '));
  if (unreached.length === 0) return null;

  const named = namesAll ? unreached : unreached.slice(0, FIRST_NAMED);
  const names = named.map(({ name, email }) => (email ? isolated(name) : `${isolated(name)} (no address)`));
  return (
    <Callout
      tone="amber"
      icon="mail-outline"
      title={
        unreached.length === 1
          ? '1 invitee will not hear of this'
          : `${unreached.length} invitees will not hear of this`
      }
      text={names.join(', ')}
    >
      <LinkRow>
        {named.length < unreached.length && (
          <LinkButton
            tone="amber"
            icon="expand-more"
            label={`Show all ${unreached.length}`}
            onPress={() => setNamesAll(true)}
          />
        )}
        {addresses.length > 0 && (
          <>
            <LinkButton
              tone="amber"
              icon="send"
              label="Write to them in Bcc"
              onPress={() => writeToAll(addresses, letter())}
            />
            <LinkButton
              tone="amber"
              icon={copied ? 'check' : 'content-copy'}
              label={copied ? 'Copied' : 'Copy addresses'}
              onPress={copy}
            />
          </>
        )}
      </LinkRow>
    </Callout>
  );
}
