import { counted, unitPrice, validUntil, type Attachment, type BidDetail, type PublishedTender } from '@tender/models';

import { FileRow } from '@/components/attachments/FileRow';
import { LabelValue } from '@/components/data/LabelValue';
import { AppText } from '@/components/ui/AppText';
import { moneyText, unitPriceText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

export function perUnitText(price: number, { quantity, unit }: PublishedTender): string {
  return `${unitPriceText(unitPrice(price, quantity))} per ${unit}`;
}

export function OfferList({
  bid,
  tender,
  onOpenFile,
}: {
  bid: BidDetail;
  tender: PublishedTender;
  onOpenFile: (file: Attachment) => void;
}) {
  const until = validUntil(Date.parse(bid.tender.deadline), bid.validityDays);
  return (
    <>
      <AppText kind="large">{moneyText(bid.price, tender.currency)}</AppText>
      <LabelValue label="Unit price" value={perUnitText(bid.price, tender)} />
      <LabelValue label="Delivery" value={`${counted(bid.deliveryDays, 'day')} from the award`} />
      <LabelValue label="Valid" value={`${counted(bid.validityDays, 'day')}, until ${dayText(until)}`} />
      <LabelValue label="Note" value={bid.note} />
      {bid.attachments.map((file) => (
        <FileRow key={file.id} file={file} onOpen={onOpenFile} />
      ))}
    </>
  );
}
