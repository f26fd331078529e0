import {
  counted,
  partCoverage,
  unitPrice,
  validUntil,
  type Bid,
  type BidDetail,
  type Coverage,
  type ItemList,
  type PublishedTender,
} from '@tender/models';

import { FileRow } from '@/components/attachments/FileRow';
import { LabelValue } from '@/components/data/LabelValue';
import { AnswerList } from '@/components/requirements/AnswerList';
import { quantityText } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { Spinner } from '@/components/ui/Spinner';
import type { FileOpening } from '@/utils/fileState';
import { moneyText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';
import type { Remote } from '@/utils/viewState';

import { BidLines } from './BidLines';

/** The unit is the buyer's own word, often a plural, so it follows its quantity rather than "per". */
export function perUnitText(price: number, tender: PublishedTender): string {
  return `${unitPriceText(unitPrice(price, tender.quantity))} × ${quantityText(tender)}`;
}

/** A bid's total, which never stands without its coverage if items are left out. */
export function bidTotalText(bid: Pick<Bid, 'price'> & Coverage, currency: string | null): string {
  const coverage = partCoverage(bid);
  return `${moneyText(bid.price, currency)}${coverage ? ` for ${coverage} items` : ''}`;
}

/** The lines of a bid. Of one that won only some, those stand first and apart. */
function OfferLines({ bid, list }: { bid: BidDetail; list: Remote<ItemList> }) {
  const { prices = [], awardedItemIds, awardedPrice = 0 } = bid;
  if (!list.data) return list.failure ? <FailureNote failure={list.failure} onRetry={list.reload} /> : <Spinner />;

  const { items } = list.data;
  if (!awardedItemIds || awardedItemIds.length === prices.length) return <BidLines items={items} prices={prices} />;
  const won = new Set(awardedItemIds);
  return (
    <>
      <AppText bold tone="green">
        Won: {counted(won.size, 'line')} for {moneyText(awardedPrice, bid.tender.currency)}
      </AppText>
      <BidLines items={items} prices={prices.filter(({ itemId }) => won.has(itemId))} />
      <AppText bold>Not ordered: {counted(prices.length - won.size, 'line')}</AppText>
      <BidLines items={items} prices={prices.filter(({ itemId }) => !won.has(itemId))} atFirst={0} />
    </>
  );
}

interface OfferListProps {
  bid: BidDetail;
  tender: PublishedTender;
  /** The tender's. */
  items: Remote<ItemList>;
  opening: FileOpening;
}

export function OfferList({ bid, tender, items, opening }: OfferListProps) {
  // A quote may be entered after the deadline.
  const until = validUntil(Math.max(Date.parse(bid.tender.deadline), Date.parse(bid.submittedAt)), bid.validityDays);
  return (
    <>
      <AppText kind="large">{bidTotalText(bid, tender.currency)}</AppText>
      <LabelValue label="Unit price" value={!bid.prices && perUnitText(bid.price, tender)} />
      <LabelValue label="Delivery" value={`${counted(bid.deliveryDays, 'day')} from the award`} />
      <LabelValue label="Valid" value={`${counted(bid.validityDays, 'day')}, until ${dayText(until)}`} />
      <LabelValue label="Note" value={bid.note} />
      <AnswerList requirements={tender.requirements} answers={bid.answers} />
      {bid.prices && <OfferLines bid={bid} list={items} />}
      {bid.attachments.map((file) => (
        <FileRow key={file.id} file={file} opening={opening} />
      ))}
    </>
  );
}
