import { isSameOffer, type Item, type OfferedTender } from '@tender/models';
import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry, type EntryBasis } from '@/hooks/core/useEntry';
import { useIsUnconfirmed } from '@/hooks/core/useUnconfirmed';
import { answersSchema } from '@/hooks/requirements/answerFields';
import { keepTender } from '@/hooks/tenders/useTender';
import { read } from '@/services/core/calls';
import { draftName } from '@/services/core/drafts';
import { bidCalls, bidSubject } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { Failure } from '@/utils/failure';
import { numberIn } from '@/utils/typedNumbers';

import { bidFields, editsIn } from './bidFields';
import {
  bidFormSchema,
  bidFormValues,
  carriedBid,
  type BidFormOutput,
  type BidFormSchema,
  type BidFormValues,
} from './bidFormValues';
import { keepBid } from './useBids';

type BidBasis = EntryBasis<BidFormValues, BidFormOutput, void>;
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

const UNFINISHED = 'Your bid went through without the changes to its files. Open it to send them.';
const KEPT_WITH = ['termsVersion'];

/** The bid goes first and its files after, so it stands even if a file fails. */
function sendingOver(tender: OfferedTender, files: FileQueue): BidBasis['send'] {
  return async (offer, options, changed) => {
    // The server works out the total of a list itself.
    const whole = offer.prices ? { ...offer, price: undefined } : offer;
    const { saveId, hasWork, finish } = files.beginSave();
    const bid = await bidCalls.offer(
      tender,
      tender.myBid?.id,
      { whole, edits: editsIn(whole, tender, changed) },
      { ...options, saveId, unfinished: hasWork ? UNFINISHED : undefined },
    );
    const undone = await finish({
      tenderId: tender.id,
      owner: { ownerType: 'bid', ownerId: bid.id },
      attached: bid.attachments,
      onAttached: (attachments) => keepBid({ ...bid, attachments }),
      replaces: bid.version,
      until: { id: tender.id, deadline: tender.deadline },
    });
    if (undone) throw new Failure('refused', `Your bid stands, but ${undone}`);
  };
}

/** `list` is for a tender with items. */
export function useBidForm(
  tender: OfferedTender,
  onSent: () => void,
  list?: { items: Item[]; schema: BidFormSchema },
): BidFormState {
  const { id, myBid, currency, requirements } = tender;
  const { items, schema: itemSchema } = list ?? {};
  const files = useFileQueue(id, myBid?.attachments ?? [], carriedBid(tender)?.attachments);
  const schema = useMemo(
    (): BidFormSchema => (itemSchema ?? bidFormSchema(currency)).and(answersSchema(requirements)),
    [itemSchema, currency, requirements],
  );
  const entry = useEntry({
    schema,
    initial: useMemo(() => bidFormValues(tender), [tender]),
    fields: useMemo(() => bidFields(tender, items), [tender, items]),
    send: sendingOver(tender, files),
    async reread() {
      const now = keepTender(await read(tenderCalls.one<OfferedTender>(id)));
      return { initial: bidFormValues(now), fields: bidFields(now, items), send: sendingOver(now, files) };
    },
    keepAs: draftName('bid', id),
    keepWith: KEPT_WITH,
    parts: [files],
    staysForMore: true,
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
    entry: { ...entry, failure: entry.failure === heeded ? undefined : entry.failure },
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
