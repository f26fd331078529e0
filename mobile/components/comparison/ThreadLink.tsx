import { counted, type ComparedBid } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';

function labelOf(thread: NonNullable<ComparedBid['thread']>): string {
  return thread.lastFrom === 'supplier' ? 'Read the answer' : `Read ${counted(thread.messageCount, 'message')}`;
}

/** The way to the private thread with a bidder. */
export function ThreadLink({
  bid: { thread, supplier, enteredByBuyer },
  onPress,
}: {
  bid: ComparedBid;
  onPress: () => void;
}) {
  if (enteredByBuyer || (!thread && supplier.deleted)) return null;
  return <LinkButton icon="forum" label={thread ? labelOf(thread) : 'Ask the supplier'} onPress={onPress} />;
}
