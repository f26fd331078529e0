import type { Page, Quote, QuoteEdits, QuoteInput } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { draftName } from '@/services/core/drafts';
import { send, type WriteOptions } from '@/services/core/writes';

/** A quote's changes and its removal overrule one another. One that is not entered yet goes by its form's id. */
export const quoteSubject = (id: string): string => `quote ${id}`;

type Versioned = Pick<Quote, 'id' | 'version'>;

const about = ({ id, version }: Versioned) => ({
  url: at`/quotes/${id}`,
  subject: quoteSubject(id),
  replaces: version,
});

function change(quote: Versioned, edits: QuoteEdits, options?: WriteOptions): Promise<Quote> {
  return send({ name: 'The quote', method: 'PATCH', data: edits, ...about(quote), ...options });
}

/** What is left in the form's drafts then goes on under the quote's id. */
function enter(tenderId: string, formId: string, input: QuoteInput, options?: WriteOptions): Promise<Quote> {
  const edits = { ...input, contactId: undefined };
  // An earlier try that has landed was made from other values, so all of these go on top of it.
  const amend = (made: Quote): Promise<Quote> =>
    change(made, edits, {
      ...options,
      drafts: options?.drafts?.map((sent) => ({ ...sent, name: draftName('bid', made.id) })),
    });
  return send<Quote>(
    {
      name: 'The quote',
      method: 'POST',
      url: at`/tenders/${tenderId}/quotes`,
      data: input,
      subject: quoteSubject(formId),
      handsOver: ['bid', 'files'],
      handsOverFrom: formId,
      ...options,
    },
    { amend },
  );
}

export const quoteCalls = {
  list: (tenderId: string) => source<Page<Quote>>(at`/tenders/${tenderId}/quotes`),
  enter,
  change,
  remove: (quote: Versioned) => send<void>({ name: 'Removing the quote', method: 'DELETE', ...about(quote) }),
};
