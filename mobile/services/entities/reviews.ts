import type { Page, ReplyInput, Review, ReviewInput } from '@tender/models';

import { at, send, source } from '@/services/core/calls';

export const reviewCalls = {
  of: (supplierId: string, stars?: number) => source<Page<Review>>(at`/suppliers/${supplierId}/reviews`, { stars }),
  give: (tenderId: string, input: ReviewInput) => send<Review>('POST', at`/tenders/${tenderId}/review`, input),
  reply: (id: string, input: ReplyInput) => send<Review>('POST', at`/reviews/${id}/reply`, input),
};
