import {
  holdsAward,
  quoted,
  roundStage,
  validityState,
  WENT_OUTSIDE,
  type AwardInput,
  type ComparedBid,
  type PublishedTenderDetail,
} from '@tender/models';
import type { Control } from 'react-hook-form';

import { CheckField } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { useClock } from '@/hooks/core/useClock';

interface AwardFieldsProps {
  control: Control<AwardInput>;
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
  winners: ComparedBid[];
}

/** What a buyer confirms and writes with any award. */
export function AwardFields({ control, tender, bids, winners }: AwardFieldsProps) {
  const isReadByLosers = bids.some(
    (bid) =>
      !bid.enteredByBuyer &&
      !holdsAward(bid) &&
      !bid.fellThrough &&
      !winners.some(({ id }) => id === bid.id || id === bid.firstBidId),
  );
  // With a further award, those who lost have been told already.
  const hasLosers = isReadByLosers && tender.status === 'evaluating';
  const ends = winners.map(({ validUntil }) => Date.parse(validUntil));
  const hasExpired = useClock((now) => validityState(Math.min(...ends), now) === 'expired');
  return (
    <>
      {roundStage(tender) === 'pending' && (
        <Callout tone="amber" icon="replay" text="This calls off the final round. Its offers are never opened." />
      )}
      {isReadByLosers && winners.some(({ enteredByBuyer }) => enteredByBuyer) && (
        <Callout title="Those who lost will read" text={quoted(WENT_OUTSIDE)} />
      )}
      {hasExpired && (
        <CheckField
          control={control}
          name="acceptExpired"
          label={
            winners.length > 1
              ? 'Each supplier whose bid has expired has confirmed that it still stands'
              : 'The supplier has confirmed that this bid still stands'
          }
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        multiline
        hint="Optional and private. It goes into your record."
      />
      {hasLosers && (
        <>
          <TextField
            control={control}
            name="messageToOthers"
            label="Message to the others"
            multiline
            hint="Optional."
          />
          <CheckField control={control} name="shareRank" label="Tell each its own price rank, never a price" />
        </>
      )}
    </>
  );
}
