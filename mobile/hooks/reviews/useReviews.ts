import { replyInput, reviewInput, type ReplyInput, type Review, type ReviewInput } from '@tender/models';
import { useState } from 'react';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { reviewCalls } from '@/services/entities/reviews';
import type { Feed } from '@/utils/viewState';

export function useReviews(supplierId: string): {
  feed: Feed<Review>;
  stars: number | undefined;
  setStars: (stars?: number) => void;
} {
  const [stars, setStars] = useState<number>();
  return { feed: useFeed(reviewCalls.of(supplierId, stars)), stars, setStars };
}

export function useReviewForm(tenderId: string, bidId: string, onDone: () => void): Entry<ReviewInput> {
  return useEntry({
    schema: reviewInput,
    initial: { stars: 0, comment: '' },
    keepAs: `review ${bidId}`,
    send: (input, options) => reviewCalls.give(tenderId, { ...input, bidId }, options),
    done: 'Review posted',
    onDone,
  });
}

export function useReplyForm(reviewId: string, onDone: () => void): Entry<ReplyInput> {
  return useEntry({
    schema: replyInput,
    initial: { text: '' },
    keepAs: `reply ${reviewId}`,
    send: (input, options) => reviewCalls.reply(reviewId, input, options),
    done: 'Reply posted',
    onDone,
  });
}
