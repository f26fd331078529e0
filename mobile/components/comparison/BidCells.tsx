import {
  bidMarks,
  counted,
  isolated,
  isPartBid,
  partCoverage,
  unitPrice,
  type BidMark,
  type ComparedBid,
  type Coverage,
  type PublishedTender,
} from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { AppText } from '@/components/ui/AppText';
import { amountText, percentText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

import { fitWords } from './fitting';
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

/** Stands under a total that leaves items out. */
export function CoverageMark({ coverage }: { coverage: Coverage }) {
  if (!isPartBid(coverage)) return null;
  return (
    <AppText kind="tiny" tone="amber" bold>
      {partCoverage(coverage)} items
    </AppText>
  );
}

/** The supplier's whole name and its city, in a cell that has `width` for text. */
export function SupplierName({
  bid: { supplier },
  width,
  linked,
}: {
  bid: ComparedBid;
  width: number;
  linked?: boolean;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <AppText kind="small" tone={linked ? 'teal' : undefined} bold style={styles.wide}>
        {fitWords(supplier.orgName, width, fontScale)}
      </AppText>
      {supplier.city ? (
        <AppText kind="tiny" tone="grey" style={styles.wide}>
          {fitWords(supplier.city, width, fontScale)}
        </AppText>
      ) : null}
    </>
  );
}

export function PriceCell({ bid, tender }: BidCellProps) {
  return (
    <>
      <AppText kind="small" bold>
        {amountText(bid.price)}
      </AppText>
      <Mark bid={bid} mark="isLowest" />
      {!bid.isLowest && bid.gapToLowest !== null && <Detail>+{amountText(bid.gapToLowest)}</Detail>}
      <CoverageMark coverage={bid} />
      {tender.itemCount === 0 && (
        <Detail>
          {unitPriceText(unitPrice(bid.price, tender.quantity))}/{isolated(tender.unit)}
        </Detail>
      )}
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
  wide: { alignSelf: 'stretch' },
});
