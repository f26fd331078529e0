import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { Callout } from '@/components/ui/Callout';

interface RestoredNoteProps {
  onDiscard: (() => void) | undefined;
  text?: string;
}

/** It asks in place, as it may stand in a dialog. */
export function RestoredNote({ onDiscard, text = 'This form still holds what you typed earlier.' }: RestoredNoteProps) {
  const [isAsking, setAsking] = useState(false);
  if (!onDiscard) return null;
  return (
    <Callout live={isAsking} icon="restore" text={isAsking ? 'Discard all that you have not sent?' : text}>
      <LinkRow>
        <LinkButton label={isAsking ? 'Keep it' : 'Discard it'} onPress={() => setAsking(!isAsking)} />
        {isAsking && <LinkButton tone="red" label="Discard" onPress={onDiscard} />}
      </LinkRow>
    </Callout>
  );
}
