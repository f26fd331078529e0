import { MAX_COMMENT } from '@tender/models';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { ReviewCard, type ReviewCardProps } from '@/components/reviews/ReviewCard';
import { useReplyForm } from '@/hooks/reviews/useReviews';

function ReplyDialog({ reviewId, onClose }: { reviewId: string; onClose: () => void }) {
  const entry = useReplyForm(reviewId, onClose);
  return (
    <ConfirmDialog
      icon="reply"
      title="Reply to this review"
      text="Your reply is public and final."
      confirmLabel="Post reply"
      task={entry}
      onClose={onClose}
    >
      <TextField control={entry.form.control} name="text" label="Your reply" required multiline countTo={MAX_COMMENT} />
    </ConfirmDialog>
  );
}

/** A review as its supplier sees it: with the offer to reply. */
export function ReceivedReview(card: Omit<ReviewCardProps, 'onReply'>) {
  const [replying, setReplying] = useState(false);
  return (
    <>
      <ReviewCard {...card} onReply={() => setReplying(true)} />
      {replying && <ReplyDialog reviewId={card.review.id} onClose={() => setReplying(false)} />}
    </>
  );
}
