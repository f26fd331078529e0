import {
  adjustmentTotal,
  bidMarks,
  canAssess,
  holdsAward,
  isolated,
  isSetAside,
  quoted,
  SET_ASIDE,
  unmetMustHaves,
  type ComparedBid,
  type PublishedTenderDetail,
  type ValidityState,
} from '@tender/models';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { outcomePill } from '@/components/bids/bidPills';
import { LinkButton } from '@/components/buttons/LinkButton';
import { backedOutText } from '@/components/suppliers/wording';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { PillProps } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, radius, size, space } from '@/styles/tokens';
import { amountText, signedAmountText } from '@/utils/numberText';

import { useValidity, validityAt, validityPills } from './marks';

const firstLine = (text: string): string => text.trimStart().split('\n', 1).join();

function finalOfferFlag({ outcome, price }: ComparedBid): PillProps {
  return outcome === 'awarded'
    ? { label: `Its first offer won, at ${amountText(price)}`, tone: 'green' }
    : { label: `Final offer, was ${amountText(price)}`, tone: 'teal' };
}

function flagsOf(bid: ComparedBid, tender: PublishedTenderDetail, validity: ValidityState): PillProps[] {
  const flags: (PillProps | false | null | undefined)[] = [
    bid.thread?.lastFrom === 'supplier' && { label: 'Answered you', tone: 'blue' },
    bid.fellThrough
      ? outcomePill('fell_through')
      : bid.setAside !== null && { label: `${SET_ASIDE}: ${isolated(firstLine(bid.setAside))}`, tone: 'grey' },
    bid.firstOffer && finalOfferFlag(bid.firstOffer),
    bid.supplier.backedOutCount > 0 && { label: backedOutText(bid.supplier.backedOutCount), tone: 'amber' },
    bid.overBudget && { label: bidMarks.overBudget, tone: 'amber' },
    bid.unusuallyLow && { label: bidMarks.unusuallyLow, tone: 'amber' },
    validityPills[validity],
    bid.adjustments.length > 0 && { label: `Adjusted ${signedAmountText(adjustmentTotal(bid))}`, tone: 'teal' },
    bid.thread?.lastFrom === 'buyer' && { label: 'You wrote', tone: 'grey' },
    !bid.meetsRequirements &&
      !isSetAside(bid) && { label: `No: ${unmetMustHaves(bid, tender).map(isolated).join('; ')}`, tone: 'red' },
  ];
  return flags.filter((flag) => !!flag);
}

export const hasRemarks = (bid: ComparedBid, tender: PublishedTenderDetail, now: number): boolean =>
  Boolean(bid.note) || holdsAward(bid) || flagsOf(bid, tender, validityAt(bid, now)).length > 0;

interface BidRemarksProps {
  bid: ComparedBid;
  tender: PublishedTenderDetail;
  onExplain: () => void;
  /** Sets aside a bid that fails a must-have, or brings one back. */
  onToggleAside: () => void;
}

/** The band under a bid's figures. It has two lines whatever it says, so that the rows are even. */
export function BidRemarks({ bid, tender, onExplain, onToggleAside }: BidRemarksProps) {
  const flags = flagsOf(bid, tender, useValidity(bid));
  const note = bid.note ? quoted(firstLine(bid.note)) : '';
  const spoken = [...flags.map(({ label }) => label), note].filter(Boolean).join(', ');
  const name = bid.supplier.orgName;

  return (
    <View style={styles.band}>
      <View style={shared.fill}>
        {spoken !== '' && (
          <Tappable aria-label={`${spoken}: explain`} onPress={onExplain}>
            {flags.length > 0 && (
              <AppText kind="tiny" tone="grey" numberOfLines={note ? 1 : 2}>
                {flags.map(({ label, tone }, index) => (
                  <Fragment key={label}>
                    {index > 0 && ' · '}
                    <AppText kind="tiny" tone={tone} bold>
                      {label}
                    </AppText>
                  </Fragment>
                ))}
              </AppText>
            )}
            {note !== '' && (
              <AppText kind="tiny" numberOfLines={flags.length > 0 ? 1 : 2}>
                {note}
              </AppText>
            )}
          </Tappable>
        )}
      </View>
      {canAssess(bid, tender) &&
        (isSetAside(bid) || !bid.meetsRequirements) &&
        (isSetAside(bid) ? (
          <LinkButton icon="undo" label="Bring back" spokenLabel={`Bring back ${name}`} onPress={onToggleAside} />
        ) : (
          <LinkButton icon="block" label={SET_ASIDE} spokenLabel={`${SET_ASIDE} ${name}`} onPress={onToggleAside} />
        ))}
      {holdsAward(bid) && (
        <View style={styles.winner}>
          <Icon name="emoji-events" size="sm" color={palette.card} />
          <AppText kind="small" tone="inverse" bold>
            Winner
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  winner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.tealDark,
  },
});
