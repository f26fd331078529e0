import type { PublishedTenderDetail, Quote } from '@tender/models';
import { useMemo, useState } from 'react';

import type { Sender, SenderWords } from '@/hooks/bids/sender';
import { useRemote } from '@/hooks/core/useRemote';
import { read } from '@/services/core/calls';
import { quoteCalls, quoteSubject } from '@/services/entities/quotes';
import type { Remote } from '@/utils/viewState';

import { keepQuote } from './useQuotes';

/** Which quote a form is for: one that was entered, or a new one from a contact, or under a name. */
export interface QuoteChoice {
  quoteId?: string;
  contactId?: string;
  name?: string;
}

const words: Omit<SenderWords, 'send'> = {
  states: {
    unsent: 'Not in your comparison until you save it.',
    changed: 'These changes are not saved yet. The quote stands as it was.',
    sending: 'Saving…',
    unconfirmed: 'What you last saved is not confirmed yet.',
    uploading: 'The quote is saved. Its files are on their way.',
    received: 'Saved. The server holds this quote.',
  },
  done: 'Quote saved',
  unfinished: 'The quote went through without the changes to its files. Open it to send them.',
  standsBut: (undone) => `The quote is saved, but ${undone}`,
  termsChanged: {
    title: 'The terms have changed',
    text: 'Check that the quote answers them. What you typed is kept.',
  },
  validFrom: 'From the deadline, or from its entry if that is later.',
  partBids: 'Leave out what they did not price.',
  sheetIsUnsent: 'Nothing is kept until you save the quote.',
  missedMustHave: 'The quote is flagged in your comparison as missing a must-have.',
  whoSees:
    'No supplier sees this quote, or hears that you entered it. Once the bids open, it is compared with them, marked “Entered by you”.',
};

const carried = {
  title: 'The terms have changed since you entered this',
  text: 'Check that the quote still holds, then confirm it.',
};

interface Entering extends Omit<QuoteChoice, 'quoteId'> {
  onEntered: (quote: Quote) => void;
}

function quoteSender(tender: PublishedTenderDetail, quote: Quote | undefined, entering: Entering): Sender {
  const { contactId, name = '', onEntered } = entering;
  // The purchase's first part names it, so that what is typed outlasts a correction.
  const formId = quote?.id ?? `${tender.parts[0]?.id} ${contactId ?? name}`;
  return {
    tender,
    words: { ...words, send: { label: quote?.needsConfirming ? 'Confirm quote' : 'Save quote', icon: 'check' } },
    formId,
    subject: quoteSubject(formId),
    held: quote ?? null,
    earlier: null,
    carried: quote?.needsConfirming ? carried : undefined,
    supplierName: quote?.supplierName ?? (contactId ? undefined : name),
    async save({ whole, edits }, options) {
      const saved = await (quote
        ? quoteCalls.change(quote, edits, options)
        : quoteCalls.enter(tender.id, formId, { ...whole, contactId }, options));
      onEntered(saved);
      return {
        formId: saved.id,
        owner: { ownerType: 'bid', ownerId: saved.id },
        attached: saved.attachments,
        onAttached: (attachments) => keepQuote(tender.id, { ...saved, attachments }),
        replaces: saved.version,
      };
    },
    async reread() {
      const now = (await read(quoteCalls.list(tender.id))).items.find(({ id }) => id === quote?.id);
      if (now) keepQuote(tender.id, now);
      return now && quoteSender(tender, now, entering);
    },
  };
}

export interface QuoteSending {
  /** Null if the quote that was asked for is gone. */
  sender: Sender | null;
  quote: Quote | undefined;
}

/** A buyer, with a quote. Once a new one is entered the form goes on with it, so a file that failed makes no second. */
export function useQuoteSender(tender: PublishedTenderDetail, choice: QuoteChoice): Remote<QuoteSending> {
  const { quoteId, contactId, name } = choice;
  const [entered, onEntered] = useState<Quote>();
  const wantedId = quoteId ?? entered?.id;
  const list = useRemote(wantedId ? quoteCalls.list(tender.id) : null);
  const quote = list.data?.items.find(({ id }) => id === wantedId) ?? entered;
  const sender = useMemo(
    () => (quoteId && !quote ? null : quoteSender(tender, quote, { contactId, name, onEntered })),
    [tender, quote, quoteId, contactId, name],
  );
  return { ...list, data: sender || list.data ? { sender, quote } : undefined };
}
