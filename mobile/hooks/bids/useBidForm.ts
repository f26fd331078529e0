import { DEFAULT_VALIDITY_DAYS, isSameOffer, offerSchema, writeTypedNumber, type OfferedTender } from '@tender/models';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { keepTender } from '@/hooks/tenders/useTender';
import { Failure } from '@/utils/failure';
import { decimalMark } from '@/utils/numberText';
import { numberIn, typedNumber } from '@/utils/typedNumbers';

import { sendBid } from './sendBid';

const bidForm = offerSchema.extend({
  price: typedNumber(2, offerSchema.shape.price),
  deliveryDays: typedNumber(0, offerSchema.shape.deliveryDays),
  validityDays: typedNumber(0, offerSchema.shape.validityDays),
  termsVersion: z.number(),
});

export type SendingState = 'unsent' | 'changed' | 'sending' | 'checking' | 'received';

interface BidForm {
  entry: Entry<z.input<typeof bidForm>, z.output<typeof bidForm>>;
  files: FileQueue;
  state: SendingState;
  /** The price as it was understood. */
  total: number | null;
  termsChanged: boolean;
  acceptTerms: () => void;
}

/** The bid goes first and its files after, so it stands even if a file fails. */
export function useBidForm(tender: OfferedTender, onSent: () => void): BidForm {
  const { myBid } = tender;
  const files = useFileQueue(myBid?.attachments ?? []);
  const [transit, setTransit] = useState<'sending' | 'checking' | null>(null);
  const leaving = useRef(new AbortController());
  useEffect(() => {
    const left = (leaving.current = new AbortController());
    return () => left.abort();
  }, []);

  const entry = useEntry({
    schema: bidForm,
    keepAs: `bid ${tender.id}`,
    initial: {
      price: writeTypedNumber(myBid?.price ?? null, decimalMark, 2),
      deliveryDays: String(myBid?.deliveryDays ?? ''),
      validityDays: String(myBid?.validityDays ?? DEFAULT_VALIDITY_DAYS),
      note: myBid?.note ?? '',
      termsVersion: tender.termsVersion,
    },
    async send(input) {
      const { signal } = leaving.current;
      setTransit('sending');
      const bid = await sendBid(tender, input, () => setTransit('checking'), signal).finally(() => setTransit(null));
      keepTender({ ...tender, myBid: bid });
      if (!(await files.uploadAll({ ownerType: 'bid', ownerId: bid.id }))) {
        throw new Failure('refused', 'Your bid stands, but a file did not upload. Retry or remove it.');
      }
      if (!signal.aborted) onSent();
    },
  });

  const values = useWatch({ control: entry.form.control });
  const offer = bidForm.safeParse(values).data;
  const held = myBid && (offer && isSameOffer(myBid, offer) ? 'received' : 'changed');
  return {
    entry,
    files,
    state: transit ?? held ?? 'unsent',
    total: numberIn(values.price ?? '', 2),
    termsChanged: values.termsVersion !== tender.termsVersion,
    acceptTerms: () => entry.form.setValue('termsVersion', tender.termsVersion),
  };
}
