import type { Page, ReplyInput, Review, ReviewInput } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

export const reviewCalls = {
  of: (supplierId: string, stars?: number) => source<Page<Review>>(at`/suppliers/${supplierId}/reviews`, { stars }),
  give: (tenderId: string, data: ReviewInput, options?: WriteOptions) =>
    send<Review>({
      name: 'Your review',
      method: 'POST',
      url: at`/tenders/${tenderId}/review`,
      data,
      subject: `review ${data.bidId}`,
      ...options,
    }),
  reply: (id: string, data: ReplyInput, options?: WriteOptions) =>
    send<Review>({ name: 'Your reply', method: 'POST', url: at`/reviews/${id}/reply`, data, ...options }),
};
