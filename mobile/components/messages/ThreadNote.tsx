import { counted, type Bid } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';

/** A supplier's way into its thread, which stands out for as long as the buyer has the last word. */
export function ThreadNote({ thread, onOpen }: { thread: NonNullable<Bid['thread']>; onOpen: () => void }) {
  if (thread.lastFrom === 'supplier')
    return (
      <LinkButton icon="forum" label={`${counted(thread.messageCount, 'message')} with the buyer`} onPress={onOpen} />
    );
  return (
    <Callout tone="amber" icon="mark-chat-unread" title="The buyer wrote to you" text="It is your turn to answer.">
      <LinkButton tone="amber" icon="reply" label="Read and answer" onPress={onOpen} />
    </Callout>
  );
}
