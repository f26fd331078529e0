import {
  counted,
  FAILS_MUST_HAVE,
  bidderName,
  type ComparedBid,
  type Coverage,
  type PublishedTender,
} from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';

import { CoverageMark } from './BidCells';
import { useValidity, validityPills } from './marks';

interface ContenderProps {
  bid: ComparedBid;
  tender: PublishedTender;
  /** What it asks for the items in question. */
  offer: Coverage & { price: number };
  spokenLabel: string;
  onAward: () => void;
}

/** A bid that can take what nobody holds, with what speaks against it. */
export function Contender({ bid, tender, offer, spokenLabel, onAward }: ContenderProps) {
  const validity = validityPills[useValidity(bid)];
  return (
    <Across spread>
      <Lines gap="xs" fill>
        <AppText bold>{bidderName(bid)}</AppText>
        <Across wrap>
          <AppText kind="small">
            {moneyText(offer.price, tender.currency)}, in {counted(bid.deliveryDays, 'day')}
          </AppText>
          <CoverageMark coverage={offer} />
          {!bid.meetsRequirements && <Pill label={FAILS_MUST_HAVE} tone="red" />}
          {validity && <Pill {...validity} />}
        </Across>
      </Lines>
      <LinkButton icon="emoji-events" label="Award" spokenLabel={spokenLabel} onPress={onAward} />
    </Across>
  );
}
