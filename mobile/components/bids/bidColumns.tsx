import { counted, ordinal, type TenderBid } from '@tender/models';

import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { DeadlineCell } from '@/components/tenders/DeadlineFact';
import { FINAL_ROUND } from '@/components/tenders/wording';
import { Pill } from '@/components/ui/Pill';
import { listSize } from '@/styles/tokens';

import { wonLinesText } from './BidCard';
import { bidPillOf } from './bidPills';
import { bidTotalText } from './OfferList';

const { count, short, medium, title } = listSize.column;

export const bidColumns: FeedColumn<TenderBid>[] = [
  {
    key: 'Tender',
    ...title,
    cell: ({ tender }) => <CellText bold text={tender.title} note={tender.isFinalRound && FINAL_ROUND} />,
  },
  { key: 'Status', ...short, cell: (bid) => <Pill {...bidPillOf(bid)} /> },
  { key: 'Deadline', ...medium, cell: ({ tender }) => <DeadlineCell tender={tender} /> },
  {
    key: 'Delivery',
    ...count,
    alignRight: true,
    cell: (bid) => <CellText figure text={counted(bid.deliveryDays, 'day')} />,
  },
  {
    key: 'Your price',
    ...medium,
    alignRight: true,
    cell: (bid) => <CellText figure text={bidTotalText(bid, bid.tender.currency)} note={wonLinesText(bid)} />,
  },
  {
    key: 'Rank on price',
    ...short,
    alignRight: true,
    isOptional: true,
    cell: ({ rank }) => rank !== undefined && <CellText figure text={ordinal(rank)} />,
  },
];
