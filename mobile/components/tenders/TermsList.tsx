import type { TenderDetail } from '@tender/models';

import { FileRow } from '@/components/attachments/FileRow';
import { LabelValue } from '@/components/data/LabelValue';
import { LinkedText } from '@/components/ui/LinkedText';
import type { FileOpening } from '@/utils/fileState';
import { moneyText } from '@/utils/numberText';

import { quantityText, visibilityWords } from './wording';

export function TermsList({ tender, opening }: { tender: TenderDetail; opening: FileOpening }) {
  return (
    <>
      {tender.description ? <LinkedText text={tender.description} /> : null}
      <LabelValue label="Category" value={tender.category} />
      <LabelValue label={tender.itemCount > 0 ? 'List' : 'Quantity'} value={quantityText(tender)} />
      <LabelValue
        label="Part bids"
        value={tender.itemCount > 0 && (tender.partialBids ? 'Allowed' : 'Not allowed: price every item')}
      />
      <LabelValue label="Budget" value={tender.budget !== null && moneyText(tender.budget, tender.currency)} />
      <LabelValue label="Currency" value={tender.budget === null && tender.currency} />
      <LabelValue label="Deliver to" value={tender.deliveryPlace} />
      <LabelValue label="Visibility" value={visibilityWords[tender.visibility]} />
      {tender.attachments.map((file) => (
        <FileRow key={file.id} file={file} opening={opening} />
      ))}
    </>
  );
}
