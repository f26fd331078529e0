import { isSameOffer, type Item } from '@tender/models';
import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry, type EntryBasis } from '@/hooks/core/useEntry';
import { useIsUnconfirmed } from '@/hooks/core/useUnconfirmed';
import { answersSchema } from '@/hooks/requirements/answerFields';
import { draftName } from '@/services/core/drafts';
import { Failure } from '@/utils/failure';
import { numberIn } from '@/utils/typedNumbers';

import { bidFields, editsIn } from './bidFields';
import {
  bidFormSchema,
  bidFormValues,
  type BidFormOutput,
  type BidFormSchema,
  type BidFormValues,
} from './bidFormValues';
import type { Sender, SendingState } from './sender';

type BidBasis = EntryBasis<BidFormValues, BidFormOutput, void>;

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

const KEPT_WITH = ['termsVersion'];

/** The offer goes first and its files after, so it stands even if a file fails. */
function sendingOver({ tender, words, carried, save }: Sender, files: FileQueue): BidBasis['send'] {
  return async (offer, options, changed) => {
    // The server works out the total of a list itself.
    const whole = offer.prices ? { ...offer, price: undefined } : offer;
    const { saveId, hasWork, finish } = files.beginSave();
    const target = await save(
      { whole, edits: carried ? whole : editsIn(whole, tender, changed) },
      { ...options, saveId, unfinished: hasWork ? words.unfinished : undefined },
    );
    const undone = await finish(target);
    if (undone) throw new Failure('refused', words.standsBut(undone));
  };
}

/** `list` is for a tender with items. */
export function useBidForm(
  sender: Sender,
  onSent: () => void,
  list?: { items: Item[]; schema: BidFormSchema },
): BidFormState {
  const { tender, formId, held, earlier } = sender;
  const { currency, requirements } = tender;
  const { items, schema: itemSchema } = list ?? {};
  const files = useFileQueue(formId, held?.attachments ?? [], earlier?.attachments);
  const schema = useMemo(
    (): BidFormSchema => (itemSchema ?? bidFormSchema(currency)).and(answersSchema(requirements)),
    [itemSchema, currency, requirements],
  );
  const entry = useEntry({
    schema,
    initial: useMemo(() => bidFormValues(sender), [sender]),
    fields: useMemo(() => bidFields(sender, items), [sender, items]),
    send: sendingOver(sender, files),
    async reread() {
      const now = await sender.reread();
      return now && { initial: bidFormValues(now), fields: bidFields(now, items), send: sendingOver(now, files) };
    },
    keepAs: draftName('bid', formId),
    keepWith: KEPT_WITH,
    parts: [files],
    staysForMore: true,
    done: sender.words.done,
    onDone: onSent,
  });
  const { control } = entry.form;
  const values = useWatch({ control });
  const { field: answered } = useController({ control, name: 'termsVersion' });
  const [heeded, setHeeded] = useState<Failure>();
  const isUnconfirmed = useIsUnconfirmed(sender.subject);

  const standing = sender.carried ? null : held;
  const offer = standing && schema.safeParse(values).data;
  const isSame = standing && offer && isSameOffer(standing, offer) && offer.supplierName === sender.supplierName;
  const isHeld = Boolean(isSame && !files.summary);

  function stateNow(): SendingState {
    if (files.queued.some(({ progress }) => progress !== undefined)) return 'uploading';
    if (isUnconfirmed) return 'unconfirmed';
    if (entry.busy) return 'sending';
    if (isHeld) return 'received';
    return standing ? 'changed' : 'unsent';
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
