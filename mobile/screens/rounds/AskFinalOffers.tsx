import { canWinWhole, nameAndCity, roundStage, sortBids } from '@tender/models';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { bidTotalText } from '@/components/bids/OfferList';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Checkbox } from '@/components/form/Checkbox';
import { Labelled } from '@/components/form/Labelled';
import { useFinalRound } from '@/hooks/rounds/useFinalRound';
import type { Navigation } from '@/navigation/routes';
import type { Opened } from '@/screens/comparison/OpenedBids';

import { FinalRoundDialog } from './FinalRoundDialog';

type AskingProps = Opened & { navigation: Navigation };

function ShortlistDialog({ tender, bids, navigation, onClose }: AskingProps & { onClose: () => void }) {
  const entry = useFinalRound(tender.id, undefined, ({ id }) => {
    onClose();
    navigation.push('Tender', { id });
  });
  const {
    field: { ref, value: chosen, onChange },
    fieldState,
  } = useController({ control: entry.form.control, name: 'bidIds' });
  // A bid that is set aside elsewhere after it was ticked stays in view, so that it can be unticked.
  const candidates = bids.filter((bid) => (bid.canWin && !bid.enteredByBuyer) || chosen.includes(bid.id));

  return (
    <FinalRoundDialog entry={entry} onClose={onClose}>
      <Labelled ref={ref} label="Finalists" required hint="The others are not told." error={fieldState.error?.message}>
        {sortBids(candidates, { sort: 'price', dayValue: 0 }).map((bid) => (
          <Checkbox
            key={bid.id}
            label={`${nameAndCity(bid.supplier)}\n${bidTotalText(bid, tender.currency)}`}
            checked={chosen.includes(bid.id)}
            onPress={() =>
              onChange(chosen.includes(bid.id) ? chosen.filter((id) => id !== bid.id) : [...chosen, bid.id])
            }
          />
        ))}
      </Labelled>
    </FinalRoundDialog>
  );
}

export function AskFinalOffers(props: AskingProps) {
  const { tender, bids } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      {roundStage(tender) === 'none' && bids.some((bid) => canWinWhole(bid) && !bid.enteredByBuyer) && (
        <LinkButton icon="replay" label="Ask for final offers" onPress={() => setAsking(true)} />
      )}
      {asking && <ShortlistDialog {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
