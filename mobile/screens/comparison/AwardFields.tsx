import { validityState, type AwardInput, type ComparedBid, type PublishedTenderDetail } from '@tender/models';
import type { Control } from 'react-hook-form';

import { lastValid } from '@/components/comparison/marks';
import { CheckField } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { useClock } from '@/hooks/core/useClock';
import { OtherRoundWarning } from '@/screens/rounds/OtherRoundWarning';
import { isFinalRound } from '@/utils/rounds';

interface AwardFieldsProps {
  control: Control<AwardInput>;
  tender: PublishedTenderDetail;
  winners: ComparedBid[];
  hasLosers: boolean;
}

/** What a buyer confirms and writes with any award. */
export function AwardFields({ control, tender, winners, hasLosers }: AwardFieldsProps) {
  const ends = winners.map((bid) => lastValid(bid, tender));
  const hasExpired = useClock((now) => validityState(Math.min(...ends), now) === 'expired');
  return (
    <>
      <OtherRoundWarning tender={tender} />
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
      {/* The first tender's bidders read a final round's message too. */}
      {(hasLosers || isFinalRound(tender)) && (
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
