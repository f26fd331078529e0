import { counted, isPartBid, type Attachment, type ComparedBid, type PublishedTender } from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { OpeningBar } from '@/components/attachments/FileRow';
import { CELL_PADDING, PinnedTable, type TableColumn } from '@/components/data/PinnedTable';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import type { FileOpening } from '@/utils/fileState';
import { amountText } from '@/utils/numberText';

import { AwardCell } from './AwardCell';
import { DeliveryCell, Mark, PriceCell, RatingCell, SupplierName, ValidityCell } from './BidCells';
import { widthOf } from './fitting';

export type BidWithFiles = ComparedBid & { attachments: Attachment[] | undefined };

interface Aspect {
  id: string;
  cell: (bid: BidWithFiles) => ReactNode;
  /** Higher is better. Null for a bid that cannot be held against the others in this. */
  merit?: (bid: ComparedBid) => number | null;
}

interface SideBySideTableProps {
  bids: BidWithFiles[];
  tender: PublishedTender;
  opening: FileOpening;
  onAward: (bid: ComparedBid) => void;
}

/** Only the marks that compare these few bids are shown, so that "best" has one meaning here. */
const unmarked = (bid: ComparedBid): ComparedBid => ({ ...bid, isFastest: false, isBestRated: false });

export function SideBySideTable({ bids, tender, opening, onAward }: SideBySideTableProps) {
  const { fontScale } = useWindowDimensions();
  const textWidth = Math.max(
    ...[...bids.map(({ price }) => amountText(price)), 'to 28 May 2027'].map((text) => widthOf(text, fontScale)),
  );

  const filesCell = ({ attachments, documentCount }: BidWithFiles) =>
    attachments?.length ? (
      attachments.map((file) => (
        <Tappable
          key={file.id}
          aria-label={`Open ${file.fileName}`}
          onPress={() => opening.open(file)}
          style={styles.wide}
        >
          <AppText kind="small" tone="teal" bold>
            {file.fileName}
          </AppText>
          <OpeningBar file={file} opening={opening} />
        </Tappable>
      ))
    ) : (
      <AppText kind="small">{documentCount > 0 ? counted(documentCount, 'file') : 'None'}</AppText>
    );

  const priceCell = (bid: ComparedBid) => (
    <>
      <PriceCell bid={bid} tender={tender} />
      <Mark bid={bid} mark="overBudget" />
      <Mark bid={bid} mark="unusuallyLow" />
    </>
  );

  const aspects: Aspect[] = [
    { id: 'Price', cell: priceCell, merit: (bid) => (isPartBid(bid) ? null : -bid.price) },
    { id: 'Delivery', cell: (bid) => <DeliveryCell bid={unmarked(bid)} />, merit: (bid) => -bid.deliveryDays },
    { id: 'Validity', cell: (bid) => <ValidityCell bid={bid} tender={tender} />, merit: (bid) => bid.validityDays },
    { id: 'Rating', cell: (bid) => <RatingCell bid={unmarked(bid)} />, merit: (bid) => bid.supplier.ratingAvg },
    {
      id: 'Note',
      cell: (bid) => (
        <AppText kind="small" style={styles.wide}>
          {bid.note || 'None'}
        </AppText>
      ),
    },
    { id: 'Files', cell: filesCell },
    { id: 'Result', cell: (bid) => <AwardCell bid={bid} tender={tender} onAward={onAward} /> },
  ];
  const isBest = (bid: ComparedBid, { merit }: Aspect): boolean => {
    const merits = bids.flatMap((other) => merit?.(other) ?? []);
    return merit?.(bid) === Math.max(...merits) && Math.min(...merits) < Math.max(...merits);
  };

  const columns: TableColumn<Aspect>[] = [
    {
      key: 'aspect',
      alignTop: true,
      width: widthOf('Delivery', fontScale) + CELL_PADDING,
      cell: ({ id }) => (
        <AppText kind="tiny" tone="grey" bold>
          {id}
        </AppText>
      ),
    },
    ...bids.map((bid) => ({
      key: bid.id,
      alignTop: true,
      width: textWidth + 2 * CELL_PADDING,
      cell: (aspect: Aspect) => (
        <>
          {aspect.cell(bid)}
          {isBest(bid, aspect) && <Pill label="Best of these" tone="green" />}
        </>
      ),
    })),
  ];
  const heading = ({ key }: TableColumn<Aspect>) => {
    const bid = bids.find(({ id }) => id === key);
    return bid ? (
      <SupplierName bid={bid} width={textWidth} />
    ) : (
      <AppText kind="small" bold>
        {tender.currency}
      </AppText>
    );
  };

  return <PinnedTable label="Bids side by side" rows={aspects} columns={columns} heading={heading} />;
}

const styles = StyleSheet.create({
  wide: { alignSelf: 'stretch' },
});
