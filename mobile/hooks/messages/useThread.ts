import { messageInput, type Message, type MessageInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { messageCalls } from '@/services/entities/messages';
import type { Remote } from '@/utils/viewState';

export function useThread(bidId: string): Remote<Message[]> {
  const thread = useRemote(messageCalls.thread(bidId));
  return { ...thread, data: thread.data?.items };
}

export function useMessageForm(bidId: string, onDone: () => void): Entry<MessageInput> {
  return useEntry({
    schema: messageInput,
    initial: { text: '' },
    keepAs: `message ${bidId}`,
    staysForMore: true,
    send: (input, options) => messageCalls.send(bidId, input, options),
    done: 'Message sent',
    onDone,
  });
}
