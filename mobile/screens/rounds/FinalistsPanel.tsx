import {
  isPartBid,
  moneyDifference,
  nameAndCity,
  roundSaving,
  type ComparedBid,
  type Finalist,
  type OwnTenderDetail,
} from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { CoverageMark } from '@/components/comparison/BidCells';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useOpenedBids } from '@/hooks/comparison/useComparison';
import { useOtherRound } from '@/hooks/rounds/useOtherRound';
import type { Navigation } from '@/navigation/routes';
import { amountText, moneyText, signedAmountText } from '@/utils/numberText';

function OfferFigure({ label, offer }: { label: string; offer: Finalist | ComparedBid }) {
  return (
    <Lines gap="xs" fill>
      <AppText kind="small">
        {label}{' '}
        <AppText kind="small" bold>
          {amountText(offer.price)}
        </AppText>
      </AppText>
      <CoverageMark coverage={offer} />
    </Lines>
  );
}

function PriceChange({ first, last }: { first: Finalist; last: ComparedBid }) {
  // Totals for different lines cannot be held against each other.
  if (isPartBid(first) || isPartBid(last)) return null;
  const change = moneyDifference(last.price, first.price);
  return (
    <AppText kind="small" tone={change < 0 ? 'green' : 'grey'} bold>
      {change === 0 ? 'Unchanged' : signedAmountText(change)}
    </AppText>
  );
}

/** `silence` is what to say of a finalist that sent nothing. */
function FinalistRow({ first, last, silence }: { first: Finalist; last?: ComparedBid; silence?: string }) {
  return (
    <Lines gap="xs">
      <Across spread top>
        <Lines fill>
          <AppText bold>{nameAndCity(first)}</AppText>
        </Lines>
        {last && <PriceChange first={first} last={last} />}
      </Across>
      <Across top>
        <OfferFigure label="First" offer={first} />
        {last && <OfferFigure label="Final" offer={last} />}
      </Across>
      {!last && silence ? (
        <AppText kind="small" tone="secondary">
          {silence}
        </AppText>
      ) : null}
    </Lines>
  );
}

function Saving({ amount, currency }: { amount: number; currency: string | null }) {
  const money = moneyText(Math.abs(amount), currency);
  if (amount > 0)
    return (
      <Callout tone="green" icon="savings" title={`The round saved ${money}`} text="On the finalists' lowest offer." />
    );
  const text = amount < 0 ? `The lowest final offer is ${money} above the finalists' lowest first offer.` : undefined;
  return <Callout tone="amber" title="The round saved nothing" text={text} />;
}

/** Who a final round asks, and from its opening what each made of it. Any other tender has no finalists. */
export function FinalistsPanel({ tender, navigation }: { tender: OwnTenderDetail; navigation: Navigation }) {
  const { finalists, follows, currency } = tender;
  const bids = useOpenedBids(finalists.length > 0 ? tender : undefined).data;
  const firstOffersStand = useOtherRound(tender)?.status === 'evaluating';
  if (finalists.length === 0 || follows === null) return null;
  const saving = bids ? roundSaving(finalists, bids) : null;
  const silence = bids && `Sent no final offer.${firstOffersStand ? ' Its first offer still stands.' : ''}`;

  return (
    <Panel title="Finalists" aside={<AppText tone="secondary">{currency}</AppText>}>
      {saving !== null && <Saving amount={saving} currency={currency} />}
      {finalists.map((first) => (
        <FinalistRow
          key={first.bidId}
          first={first}
          last={bids?.find(({ supplierId }) => supplierId === first.supplierId)}
          silence={silence}
        />
      ))}
      <LabelValue small label="Your message" value={!bids && tender.message} />
      <LinkButton
        icon="compare-arrows"
        label="Compare the first offers"
        onPress={() => navigation.push('Compare', { id: follows })}
      />
    </Panel>
  );
}
