import { counted, unitPrice, validUntil, type BidDetail, type PublishedTender } from '@tender/models';

import { FileRow } from '@/components/attachments/FileRow';
import { LabelValue } from '@/components/data/LabelValue';
import { quantityText } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import type { FileOpening } from '@/utils/fileState';
import { moneyText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

/** The unit is the buyer's own word, often a plural, so it follows its quantity rather than "per". */
export function perUnitText(price: number, tender: PublishedTender): string {
  return `${unitPriceText(unitPrice(price, tender.quantity))} × ${quantityText(tender)}`;
}

export function OfferList({ bid, tender, opening }: { bid: BidDetail; tender: PublishedTender; opening: FileOpening }) {
  const until = validUntil(Date.parse(bid.tender.deadline), bid.validityDays);
  return (
    <>
      <AppText kind="large">{moneyText(bid.price, tender.currency)}</AppText>
      <LabelValue label="Unit price" value={perUnitText(bid.price, tender)} />
      <LabelValue label="Delivery" value={`${counted(bid.deliveryDays, 'day')} from the award`} />
      <LabelValue label="Valid" value={`${counted(bid.validityDays, 'day')}, until ${dayText(until)}`} />
      <LabelValue label="Note" value={bid.note} />
      {bid.attachments.map((file) => (
        <FileRow key={file.id} file={file} opening={opening} />
      ))}
    </>
  );
}
