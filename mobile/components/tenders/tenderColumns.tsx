import { counted, type BrowsedTender, type OwnTender } from '@tender/models';

import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { Across } from '@/components/layout/Lines';
import { Pill } from '@/components/ui/Pill';
import { listSize } from '@/styles/tokens';
import { moneyText } from '@/utils/numberText';

import { DeadlineCell } from './DeadlineFact';
import {
  browsedPills,
  FINAL_ROUND,
  needWords,
  quantityText,
  referenceText,
  tenderPillOf,
  titleOf,
  winnerText,
} from './wording';

const { count, pill, short, medium, long, title } = listSize.column;

function bidCountCell({ status, bidCount, quoteCount, openedAt }: OwnTender) {
  if (status === 'draft') return null;
  return (
    <CellText
      text={bidCount > 0 && openedAt === null ? `${bidCount} sealed` : String(bidCount)}
      note={quoteCount > 0 ? counted(quoteCount, 'quote') : undefined}
    />
  );
}

const nextStepCell = ({ need }: OwnTender) => need && <CellText tone="teal" text={needWords[need]} />;

export const ownTenderColumns: FeedColumn<OwnTender>[] = [
  { key: 'Tender', ...title, cell: (tender) => <CellText bold text={titleOf(tender)} note={referenceText(tender)} /> },
  { key: 'Status', ...pill, cell: (tender) => <Pill {...tenderPillOf(tender)} /> },
  { key: 'Deadline', ...medium, cell: (tender) => <DeadlineCell tender={tender} /> },
  { key: 'Bids', ...count, cell: bidCountCell },
  {
    key: 'Winner',
    ...medium,
    grow: 4,
    cell: ({ winner, currency }) =>
      winner && <CellText text={winnerText(winner)} note={moneyText(winner.total, currency)} />,
  },
  { key: 'Next step', ...long, grow: 0, isOptional: true, cell: nextStepCell },
];

export const browsedTenderColumns: FeedColumn<BrowsedTender>[] = [
  {
    key: 'Tender',
    ...title,
    cell: (tender) => (
      <CellText
        bold
        text={tender.title}
        note={tender.isFinalRound ? `${tender.category} · ${FINAL_ROUND}` : tender.category}
      />
    ),
  },
  { key: 'Buyer', ...medium, grow: 3, cell: ({ buyer }) => <CellText text={buyer.orgName} note={buyer.city} /> },
  { key: 'Quantity', ...short, isOptional: true, cell: (tender) => <CellText text={quantityText(tender)} /> },
  { key: 'Deadline', ...medium, cell: (tender) => <DeadlineCell tender={tender} /> },
  {
    key: 'Status',
    ...medium,
    cell: (tender) => (
      <Across wrap gap="xs">
        {browsedPills(tender).map((each) => (
          <Pill key={each.label} {...each} />
        ))}
      </Across>
    ),
  },
];
