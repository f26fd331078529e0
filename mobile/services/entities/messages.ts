import { MAX_THREAD_MESSAGES, type Message, type MessageInput, type Page } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

export const messageCalls = {
  /** One page holds the longest thread. */
  thread: (bidId: string) => source<Page<Message>>(at`/bids/${bidId}/messages`, { limit: MAX_THREAD_MESSAGES }),
  send: (bidId: string, data: MessageInput, options?: WriteOptions) =>
    send<Message>({
      name: 'Your message',
      method: 'POST',
      url: at`/bids/${bidId}/messages`,
      data,
      adds: true,
      ...options,
    }),
};
