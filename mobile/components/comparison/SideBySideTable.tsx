import {
  bidSortLabels,
  isComparable,
  isSetAside,
  SET_ASIDE,
  valueCost,
  type ComparedBid,
  type PublishedTender,
  type Requirement,
} from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedTable } from '@/components/data/PinnedTable';
import { CELL_PADDING, type RowDesign, type TableColumn } from '@/components/data/TableRows';
import { usePageSize } from '@/components/layout/usePageSize';
import { timesText } from '@/components/suppliers/wording';
import { AppText } from '@/components/ui/AppText';
import { FoldedText } from '@/components/ui/FoldedText';
import { Pill } from '@/components/ui/Pill';
import { comparisonSize, size, space } from '@/styles/tokens';
import { amountText } from '@/utils/numberText';

import { AwardCell } from './AwardCell';
import { DeliveryCell, Mark, PriceCell, priceTexts, RatingCell, SupplierName, ValidityCell } from './BidCells';
import { widthOf } from './fitting';
import { ValueSum } from './ValueSum';

const AT_A_DESK = 6;
/** A column is narrow, so its texts fold early. */
const FOLD_AT = 60;

interface Aspect {
  id: string;
  title: string;
  cell: (bid: ComparedBid) => ReactNode;
  /** Higher is better. Null for a bid that cannot be held against the others in this. */
  merit?: (bid: ComparedBid) => number | null;
}

interface SideBySideTableProps {
  bids: ComparedBid[];
  tender: PublishedTender;
  dayValue: number;
  above: ReactNode;
  files: (bid: ComparedBid) => ReactNode;
  onAward: (bid: ComparedBid) => void;
}

/** Only the marks that compare these few bids are shown, so that "best" has one meaning here. */
const unmarked = (bid: ComparedBid): ComparedBid => ({ ...bid, isFastest: false, isBestRated: false });

/** A phone has no width for a column of titles, so there each title stands over its row. */
export function useSideBySideLayout(bids: ComparedBid[], tender: PublishedTender, dayValue: number) {
  const { width, fontScale } = usePageSize();
  const figures = bids.flatMap((bid) => [...priceTexts(bid, tender), amountText(valueCost(bid, dayValue))]);
  const textWidth = Math.max(comparisonSize.bid * fontScale, ...figures.map((text) => widthOf(text, fontScale)));
  const titleWidth = width < size.column ? 0 : comparisonSize.title;
  const margins = titleWidth && 2 * space.xxl;
  const fitting = Math.floor((width - titleWidth - margins) / (textWidth + 2 * CELL_PADDING));
  return { textWidth, titleWidth, room: Math.max(fitting, width < comparisonSize.desk ? 2 : AT_A_DESK) };
}

function requirementAspect({ id, text, kind }: Requirement): Aspect {
  return {
    id,
    title: kind === 'must_have' ? `Must-have: ${text}` : text,
    cell: ({ answers }) => {
      const { met, text: words } = answers.find(({ requirementId }) => requirementId === id) ?? {};
      return (
        <>
          {met !== undefined && <Pill label={met ? 'Yes' : 'No'} tone={met ? 'green' : 'red'} />}
          {words ? <Words text={words} /> : null}
        </>
      );
    },
  };
}

function Words({ text }: { text: string }) {
  return (
    <View style={styles.wide}>
      <FoldedText text={text} foldAt={FOLD_AT} />
    </View>
  );
}

function aspectsOf({ bids, tender, dayValue, files, onAward }: SideBySideTableProps): Aspect[] {
  const priceCell = (bid: ComparedBid) => (
    <>
      <PriceCell bid={bid} tender={tender} />
      <Mark bid={bid} mark="overBudget" />
      <Mark bid={bid} mark="unusuallyLow" />
    </>
  );
  const aspect = (title: string, cell: Aspect['cell'], merit?: Aspect['merit']): Aspect => ({
    id: title,
    title,
    cell,
    merit,
  });
  const value = aspect(
    bidSortLabels.value,
    (bid) => (
      <View style={[styles.wide, styles.sum]}>
        <ValueSum bid={bid} dayValue={dayValue} />
      </View>
    ),
    (bid) => (isComparable(bid) ? -valueCost(bid, dayValue) : null),
  );
  const backedOut = aspect('Backed out', ({ supplier: { backedOutCount } }) => (
    <AppText kind="small">{timesText(backedOutCount)}</AppText>
  ));
  return [
    ...(bids.some(isSetAside) ? [aspect(SET_ASIDE, ({ setAside }) => setAside && <Words text={setAside} />)] : []),
    aspect('Price', priceCell, (bid) => (isComparable(bid) ? -bid.price : null)),
    ...(dayValue > 0 || bids.some(({ adjustments }) => adjustments.length > 0) ? [value] : []),
    aspect(
      'Delivery',
      (bid) => <DeliveryCell bid={unmarked(bid)} />,
      (bid) => -bid.deliveryDays,
    ),
    ...tender.requirements.map(requirementAspect),
    aspect(
      'Validity',
      (bid) => <ValidityCell bid={bid} />,
      (bid) => bid.validityDays,
    ),
    aspect(
      'Rating',
      (bid) => <RatingCell bid={unmarked(bid)} />,
      (bid) => (bid.enteredByBuyer ? null : bid.supplier.ratingAvg),
    ),
    ...(bids.some(({ supplier }) => supplier.backedOutCount > 0) ? [backedOut] : []),
    aspect('Note', ({ note }) => (note ? <Words text={note} /> : <AppText kind="small">None</AppText>)),
    aspect('Files', files),
    aspect('Result', (bid) => <AwardCell bid={bid} onAward={onAward} />),
  ];
}

export function SideBySideTable(props: SideBySideTableProps) {
  const { bids, tender, dayValue, above } = props;
  const { textWidth, titleWidth } = useSideBySideLayout(bids, tender, dayValue);
  const remaining = bids.filter(({ counts }) => counts);

  const isBest = (bid: ComparedBid, { merit }: Aspect): boolean => {
    const merits = remaining.flatMap((other) => merit?.(other) ?? []);
    return bid.counts && merit?.(bid) === Math.max(...merits) && Math.min(...merits) < Math.max(...merits);
  };
  const title = (aspect: Aspect) => (
    <AppText kind="tiny" tone="grey" bold style={styles.title}>
      {aspect.title}
    </AppText>
  );
  const columns = bids.map((bid): TableColumn<Aspect> => ({
    key: bid.id,
    width: textWidth + 2 * CELL_PADDING,
    cell: (aspect) => (
      <>
        {aspect.cell(bid)}
        {isBest(bid, aspect) && <Pill label="Best of these" tone="green" />}
      </>
    ),
  }));
  const design: RowDesign<Aspect> = titleWidth
    ? { columns: [{ key: 'title', width: titleWidth, isPinned: true, cell: title }, ...columns] }
    : { columns, over: title };

  const heading = ({ key }: TableColumn<Aspect>) => {
    const bid = bids.find(({ id }) => id === key);
    return (
      <View style={[styles.wide, styles.heading]}>
        {bid ? (
          <SupplierName bid={bid} width={textWidth} />
        ) : (
          <AppText kind="tiny" tone="grey" bold>
            Supplier
          </AppText>
        )}
      </View>
    );
  };

  return (
    <PinnedTable
      label="Bids side by side"
      rows={aspectsOf(props)}
      design={design}
      heading={heading}
      caption={`Totals in ${tender.currency}, before tax, delivered.`}
      ends={{ first: 'First bids', last: 'More bids' }}
      above={above}
    />
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: 'stretch' },
  sum: { maxWidth: comparisonSize.title },
  heading: { paddingVertical: space.sm },
  title: { alignSelf: 'stretch', marginBottom: space.xs },
});
