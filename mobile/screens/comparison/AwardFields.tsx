import {
  roundStage,
  validityState,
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
  winners: ComparedBid[];
  hasLosers: boolean;
}

/** What a buyer confirms and writes with any award. */
export function AwardFields({ control, tender, winners, hasLosers }: AwardFieldsProps) {
  const ends = winners.map(({ validUntil }) => Date.parse(validUntil));
  const hasExpired = useClock((now) => validityState(Math.min(...ends), now) === 'expired');
  return (
    <>
      {roundStage(tender) === 'pending' && (
        <Callout tone="amber" icon="replay" text="This calls off the final round. Its offers are never opened." />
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
