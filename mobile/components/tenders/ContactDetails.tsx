import type { TenderDetail } from '@tender/models';

import { LabelValue } from '@/components/data/LabelValue';
import { dayText } from '@/utils/timeText';

/** What the two parties to an award need in order to go on. */
export function ContactDetails({
  award: { contactEmail, expectedDelivery },
}: {
  award: Pick<TenderDetail, 'contactEmail' | 'expectedDelivery'>;
}) {
  return (
    <>
      <LabelValue label="Contact" value={contactEmail} />
      <LabelValue label="Expected delivery" value={expectedDelivery && dayText(expectedDelivery)} />
    </>
  );
}
