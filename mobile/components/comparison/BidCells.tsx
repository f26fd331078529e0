import { bidMarks, counted, unitPrice, type BidMark, type ComparedBid, type PublishedTender } from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { AppText } from '@/components/ui/AppText';
import { amountText, percentText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

import { markTones, useValidity, validityPills } from './marks';

// The cells that the full table and the side-by-side view share.

interface BidCellProps {
  bid: ComparedBid;
  tender: PublishedTender;
}

export function Detail({ children }: { children: ReactNode }) {
  return (
    <AppText kind="tiny" tone="grey" numberOfLines={1} style={styles.detail}>
      {children}
    </AppText>
  );
}

export function Mark({ bid, mark }: { bid: ComparedBid; mark: BidMark }) {
  if (!bid[mark]) return null;
  return (
    <AppText kind="tiny" tone={markTones[mark]} bold>
      {bidMarks[mark]}
    </AppText>
  );
}

export function PriceCell({ bid, tender }: BidCellProps) {
  return (
    <>
      <AppText kind="small" bold>
        {amountText(bid.price)}
      </AppText>
      {bid.isLowest ? <Mark bid={bid} mark="isLowest" /> : <Detail>+{amountText(bid.gapToLowest)}</Detail>}
      <Detail>
        {unitPriceText(unitPrice(bid.price, tender.quantity))}/{tender.unit}
      </Detail>
    </>
  );
}

export function DeliveryCell({ bid }: { bid: ComparedBid }) {
  return (
    <>
      <AppText kind="small">{counted(bid.deliveryDays, 'day')}</AppText>
      <Mark bid={bid} mark="isFastest" />
    </>
  );
}

export function ValidityCell({ bid, tender }: BidCellProps) {
  const { until, state } = useValidity(bid, tender);
  const flag = tender.status === 'evaluating' ? validityPills[state] : null;
  return (
    <>
      <AppText kind="small">{counted(bid.validityDays, 'day')}</AppText>
      <Detail>to {dayText(until)}</Detail>
      {flag && (
        <AppText kind="tiny" tone={flag.tone} bold>
          {flag.label}
        </AppText>
      )}
    </>
  );
}

export function RatingCell({ bid }: { bid: ComparedBid }) {
  const { onTimeShare } = bid.supplier;
  return (
    <>
      <RatingLabel rating={bid.supplier} />
      {onTimeShare !== null && <Detail>{percentText(onTimeShare)} on time</Detail>}
      <Mark bid={bid} mark="isBestRated" />
    </>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%' },
});
