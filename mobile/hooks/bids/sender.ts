// The bid form serves a supplier with its bid, and a buyer with a quote that she enters. A sender is all that differs.
import type { Attachment, OfferedTender, PreviousBid, PublishedTenderDetail, QuoteInput } from '@tender/models';

import type { FileTarget } from '@/hooks/attachments/useFileSaving';
import type { WriteOptions } from '@/services/core/writes';
import type { Offered } from '@/services/entities/bids';
import type { IconName } from '@/styles/icons';

export type AskingTender = OfferedTender | PublishedTenderDetail;

export type SendingState = 'unsent' | 'changed' | 'sending' | 'unconfirmed' | 'uploading' | 'received';

/** What a form can start from. */
export interface StartingOffer extends Pick<
  PreviousBid,
  'price' | 'prices' | 'deliveryDays' | 'validityDays' | 'note'
> {
  answers?: PreviousBid['answers'];
  attachments: Attachment[];
}

export type NamedOffer = Omit<QuoteInput, 'contactId'>;

export interface SenderWords {
  send: { label: string; icon: IconName };
  states: Record<SendingState, string>;
  done: string;
  /** If the offer is confirmed when no form is left to send its files. */
  unfinished: string;
  standsBut: (undone: string) => string;
  termsChanged: { title: string; text: string };
  validFrom: string;
  partBids: string;
  sheetIsUnsent: string;
  missedMustHave: string;
  whoSees: string;
}

export interface Sender {
  tender: AskingTender;
  words: SenderWords;
  /** What the form's draft and its picked files are kept under. */
  formId: string;
  /** Of its writes. */
  subject: string;
  /** What the server holds, and a save changes. */
  held: StartingOffer | null;
  /** An offer on an earlier tender. The form starts from it, and copies its files. */
  earlier: StartingOffer | null;
  /** Present while the form starts from an offer that was made on other terms, and counts only once it is sent. */
  carried?: { title: string; text: string };
  /** Present where the form asks whose offer it is. */
  supplierName?: string;
  /** Gives where the form's files go. */
  save: (offered: Offered<NamedOffer>, options: WriteOptions) => Promise<FileTarget>;
  /** The same sender, over what the server holds now. */
  reread: () => Promise<Sender | undefined>;
}
