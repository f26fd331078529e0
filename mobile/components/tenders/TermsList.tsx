import type { Attachment, SharedTender } from '@tender/models';

import { FileRow } from '@/components/attachments/FileRow';
import { ValueGrid } from '@/components/data/ValueGrid';
import { RequirementLabel } from '@/components/requirements/RequirementLabel';
import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import type { FileOpening } from '@/utils/fileState';
import { moneyText } from '@/utils/numberText';

import { quantityText, visibilityWords } from './wording';

interface TermsListProps {
  tender: SharedTender & { attachments: Attachment[] };
  opening: FileOpening;
}

export function TermsList({ tender, opening }: TermsListProps) {
  const terms = [
    { label: 'Category', value: tender.category },
    { label: tender.itemCount > 0 ? 'List' : 'Quantity', value: quantityText(tender) },
    {
      label: 'Part bids',
      value: tender.itemCount > 0 && (tender.partialBids ? 'Allowed' : 'Not allowed: price every item'),
    },
    {
      label: tender.privateBudget ? 'Budget (private: only you see it)' : 'Budget',
      value: tender.budget !== null && moneyText(tender.budget, tender.currency),
    },
    { label: 'Currency', value: tender.budget === null && tender.currency },
    { label: 'Deliver to', value: tender.deliveryPlace },
    { label: 'Visibility', value: visibilityWords[tender.visibility] },
  ];
  return (
    <>
      {tender.description ? <LinkedText text={tender.description} /> : null}
      <ValueGrid values={terms} />
      {tender.requirements.length > 0 && <AppText bold>Requirements</AppText>}
      {tender.requirements.map((requirement) => (
        <RequirementLabel key={requirement.id} requirement={requirement} />
      ))}
      {tender.attachments.map((file) => (
        <FileRow key={file.id} file={file} opening={opening} />
      ))}
    </>
  );
}
