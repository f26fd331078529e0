import { isSameOffer, type OfferedTender } from '@tender/models';
import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useIsUnconfirmed } from '@/hooks/core/useUnconfirmed';
import { answersSchema } from '@/hooks/requirements/answerFields';
import { bidCalls, bidSubject } from '@/services/entities/bids';
import { Failure } from '@/utils/failure';
import { numberIn } from '@/utils/typedNumbers';

import {
  bidFormSchema,
  bidFormValues,
  carriedBid,
  type BidFormOutput,
  type BidFormSchema,
  type BidFormValues,
} from './bidFormValues';
import { keepBid } from './useBids';

type SendingState = 'unsent' | 'changed' | 'sending' | 'unconfirmed' | 'uploading' | 'received';

export interface BidFormState {
  entry: Entry<BidFormValues, BidFormOutput>;
  files: FileQueue;
  state: SendingState;
  /** Whether the server holds exactly what the form shows, files included. */
  isHeld: boolean;
  /** The price as it was understood. */
  total: number | null;
  termsChanged: boolean;
  acceptTerms: () => void;
}

/** The bid goes first and its files after, so it stands even if a file fails. */
async function sendBid(tender: OfferedTender, offer: BidFormOutput, files: FileQueue): Promise<void> {
  // The server works out the total of a list itself.
  const input = offer.prices ? { ...offer, price: undefined } : offer;
  const { saveId, finish } = files.beginSave();
  const bid = await (tender.myBid
    ? bidCalls.edit(tender, tender.myBid.id, input, { saveId })
    : bidCalls.submit(tender, input, { saveId }));
  const undone = await finish({
    tenderId: tender.id,
    owner: { ownerType: 'bid', ownerId: bid.id },
    attached: bid.attachments,
    onAttached: (attachments) => keepBid({ ...bid, attachments }),
    replaces: bid.version,
    until: { id: tender.id, deadline: tender.deadline },
  });
  if (undone) throw new Failure('refused', `Your bid stands, but ${undone}`);
}

export function useBidForm(tender: OfferedTender, onSent: () => void, itemSchema?: BidFormSchema): BidFormState {
  const { id, myBid, currency, requirements } = tender;
  const files = useFileQueue(id, myBid?.attachments ?? [], carriedBid(tender)?.attachments);
  const schema = useMemo(
    (): BidFormSchema => (itemSchema ?? bidFormSchema(currency)).and(answersSchema(requirements)),
    [itemSchema, currency, requirements],
  );
  const entry = useEntry({
    schema,
    keepAs: `bid ${id}`,
    initial: useMemo(() => bidFormValues(tender), [tender]),
    staysForMore: true,
    send: (input) => sendBid(tender, input, files),
    done: 'Bid received',
    onDone: onSent,
  });
  const { control } = entry.form;
  const values = useWatch({ control });
  const { field: answered } = useController({ control, name: 'termsVersion' });
  const [heeded, setHeeded] = useState<Failure>();
  const isUnconfirmed = useIsUnconfirmed(bidSubject(id));

  const offer = myBid && schema.safeParse(values).data;
  const isHeld = Boolean(myBid && offer && isSameOffer(myBid, offer) && !files.summary);

  function stateNow(): SendingState {
    if (files.queued.some(({ progress }) => progress !== undefined)) return 'uploading';
    if (isUnconfirmed) return 'unconfirmed';
    if (entry.busy) return 'sending';
    if (isHeld) return 'received';
    return myBid ? 'changed' : 'unsent';
  }

  return {
    entry: {
      ...entry,
      failure: entry.failure === heeded ? undefined : entry.failure,
      discard: files.discardWith(entry.discard),
    },
    files,
    state: stateNow(),
    isHeld,
    total: numberIn(values.price ?? '', 2, currency),
    termsChanged: answered.value !== tender.termsVersion,
    acceptTerms() {
      answered.onChange(tender.termsVersion);
      if (entry.failure?.problem?.code === 'terms_changed') setHeeded(entry.failure);
    },
  };
}
