import {
  adjustmentTotal,
  bidMarks,
  costOfWaiting,
  counted,
  isolated,
  isPartBid,
  partCoverage,
  placeOf,
  unitPrice,
  valueCost,
  type BidMark,
  type ComparedBid,
  type Coverage,
  type PublishedTender,
} from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { AppText } from '@/components/ui/AppText';
import { amountText, percentText, signedAmountText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

import { fitWords } from './fitting';
import { markTones, uncountedLabel, useValidity, validityPills } from './marks';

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
export function SupplierName({ bid, width, linked }: { bid: ComparedBid; width: number; linked?: boolean }) {
  const { fontScale } = useWindowDimensions();
  const { supplier } = bid;
  const place = placeOf(bid, supplier.city);
  return (
    <>
      <AppText kind="small" tone={linked ? 'teal' : undefined} bold style={styles.wide}>
        {fitWords(supplier.orgName, width, fontScale)}
      </AppText>
      {place ? (
        <AppText kind="tiny" tone="grey" style={styles.wide}>
          {fitWords(place, width, fontScale)}
        </AppText>
      ) : null}
    </>
  );
}

/** Of one unit or an item list, the price says it all. */
function unitPriceOf({ price }: ComparedBid, { itemCount, quantity }: PublishedTender): string | null {
  return itemCount === 0 && quantity !== 1 ? unitPriceText(unitPrice(price, quantity)) : null;
}

/** The figures that a price cell must have room for. */
export const priceTexts = (bid: ComparedBid, tender: PublishedTender): string[] => [
  amountText(bid.price),
  unitPriceOf(bid, tender) ?? '',
];

export function PriceCell({ bid, tender }: BidCellProps) {
  const each = unitPriceOf(bid, tender);
  return (
    <>
      <AppText kind="small" tone={bid.counts ? undefined : 'grey'} bold style={!bid.counts && styles.struck}>
        {amountText(bid.price)}
      </AppText>
      <Mark bid={bid} mark="isLowest" />
      {!bid.isLowest && bid.gapToLowest !== null && <Detail>{signedAmountText(bid.gapToLowest)}</Detail>}
      <CoverageMark coverage={bid} />
      {each !== null && (
        <Detail>
          {each}/{isolated(tender.unit)}
        </Detail>
      )}
    </>
  );
}

/** What Best value adds to the price. */
export function valueParts(bid: ComparedBid, dayValue: number): string[] {
  return [
    ...(bid.adjustments.length > 0 ? [`adjusted ${signedAmountText(adjustmentTotal(bid))}`] : []),
    ...(dayValue > 0 ? [`days ${signedAmountText(costOfWaiting(bid, dayValue))}`] : []),
  ];
}

export function ValueCell({ bid, dayValue }: { bid: ComparedBid; dayValue: number }) {
  if (!bid.counts) return <Detail>{uncountedLabel(bid)}</Detail>;
  return (
    <>
      <AppText kind="small" tone="teal" bold>
        {amountText(valueCost(bid, dayValue))}
      </AppText>
      {valueParts(bid, dayValue).map((part) => (
        <Detail key={part}>{part}</Detail>
      ))}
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

export function ValidityCell({ bid }: { bid: ComparedBid }) {
  const flag = validityPills[useValidity(bid)];
  return (
    <>
      <AppText kind="small">{counted(bid.validityDays, 'day')}</AppText>
      <Detail>to {dayText(bid.validUntil)}</Detail>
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
  if (bid.enteredByBuyer) return <Detail>No profile</Detail>;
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
  struck: { textDecorationLine: 'line-through' },
  wide: { alignSelf: 'stretch' },
});
