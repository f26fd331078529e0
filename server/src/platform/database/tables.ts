import type {
  BidStatus,
  Category,
  FileOwner,
  FollowUpKind,
  HistoryEvent,
  InvitationStatus,
  InvitingKind,
  Item,
  MailFate,
  Need,
  NotificationKind,
  Role,
  TenderStatus,
  Visibility,
} from '@tender/models';
import type { Generated, GeneratedAlways, Kysely, Selectable } from 'kysely';

// Both databases hold the same values: times are milliseconds, money is hundredths, quantities are thousandths,
// and a yes or no is a timestamp that may be null, or 0 or 1.

interface Users {
  id: string;
  email: string | null;
  /** The same for addresses that read alike. */
  emailKey: string | null;
  /** `mailboxOf` its address, once that is confirmed. */
  mailbox: string | null;
  wantsMail: Generated<0 | 1>;
  wantsNewTenders: Generated<0 | 1>;
  timeZone: string | null;
  passwordHash: string | null;
  role: Role;
  orgName: string;
  sortName: Generated<string>;
  /** A JSON array. */
  categories: string;
  city: string;
  description: string;
  tenderCount: Generated<number>;
  awardCount: Generated<number>;
  ratingCount: Generated<number>;
  starSum: Generated<number>;
  stars1: Generated<number>;
  stars2: Generated<number>;
  stars3: Generated<number>;
  stars4: Generated<number>;
  stars5: Generated<number>;
  reviewerCount: Generated<number>;
  completedCount: Generated<number>;
  onTimeCount: Generated<number>;
  lateCount: Generated<number>;
  backedOutCount: Generated<number>;
  /** When a reset link was last used. */
  passwordResetAt: number | null;
  suspendedAt: number | null;
  /** Cleared once the purge has finished. */
  deletionRequestedAt: number | null;
  /** Set as the purge begins. */
  deletedAt: number | null;
  createdAt: number;
}

interface Tenders {
  num: GeneratedAlways<number>;
  id: string;
  buyerId: string;
  /** The id of its purchase's first part. */
  purchaseId: string;
  /** Of its purchase. */
  reference: number;
  /** On a follow-up that format 3 or an earlier one stored, which had a reference of its own. */
  formerReference: number | null;
  /** The part that stands for its purchase in lists. `PurchaseChange` keeps it. */
  isLead: 0 | 1;
  title: string;
  description: string;
  category: Category | null;
  visibility: Visibility;
  currency: string | null;
  budget: number | null;
  quantity: number | null;
  unit: string;
  itemCount: Generated<number>;
  partialBids: 0 | 1;
  privateBudget: 0 | 1;
  /** A JSON array. */
  requirements: string;
  deliveryPlace: string;
  deadline: number | null;
  status: TenderStatus;
  termsVersion: Generated<number>;
  /** Rises with each step that the buyer takes. */
  version: Generated<number>;
  /** Of the save that invitees were last told of. */
  lastSaveId: string | null;
  bidCount: Generated<number>;
  duplicatedFrom: string | null;
  follows: string | null;
  followUpKind: FollowUpKind | null;
  followUpMessage: string | null;
  /** On a final round: a JSON array of the chosen bids of the tender that it follows. */
  finalistBidIds: string | null;
  /** Cleared if that follow-up is called off. */
  followedBy: string | null;
  cancelReason: string | null;
  publishedAt: number | null;
  lockedAt: number | null;
  remindAt: number | null;
  openedAt: number | null;
  /** Of the largest award that stands. `settle` keeps it, with `reviewedAt` and each status that follows from awards. */
  awardedBidId: string | null;
  messageToOthers: string | null;
  /** Set once no award is left to review. */
  reviewedAt: number | null;
  searchText: string;
  need: GeneratedAlways<Need | null>;
  /** The place in My Tenders: by status, then soonest deadline or latest change. */
  listOrder: GeneratedAlways<number>;
  createdAt: number;
  updatedAt: number;
}

interface Items extends Item {
  tenderId: string;
  position: number;
  /** In ten-thousandths. */
  quantity: number;
}

interface Bids {
  id: string;
  tenderId: string;
  supplierId: string;
  /** Its own id or, on a final offer, that of its supplier's first. */
  bidderId: string;
  price: number;
  /** Null on a tender with one price, as is `itemCount`. */
  pricedItems: number | null;
  itemCount: number | null;
  /** A JSON array; null on a tender without requirements. */
  answers: string | null;
  deliveryDays: number;
  validityDays: number;
  note: string;
  status: BidStatus;
  /** Rises with each bid, edit and withdrawal of this supplier on this tender. */
  version: number;
  withdrawnAt: number | null;
  termsVersion: number;
  documentCount: number;
  /** Of the latest receipt, as is `updatedAt`. */
  fingerprint: string;
  /** The supplier's, if it lay between the tender's publication and the latest receipt. */
  passwordResetAt: number | null;
  submittedAt: number;
  updatedAt: number;
}

/** What belongs to a supplier within a purchase, whichever of its offers is meant. The opening makes the row. */
interface Bidders {
  /** That of its first offer. */
  id: string;
  /** The buyer's reason. This and the adjustments, a JSON array, are hers alone. */
  setAside: string | null;
  adjustments: Generated<string>;
  messageCount: Generated<number>;
  lastMessageFrom: Role | null;
  sharedRank: number | null;
  starSumAtAward: Generated<number>;
  ratingCountAtAward: Generated<number>;
  onTimeCountAtAward: Generated<number>;
  lateCountAtAward: Generated<number>;
  backedOutCountAtAward: Generated<number>;
}

interface Awards {
  id: string;
  number: number;
  bidId: string;
  /** The first round, whichever round its bid is of. */
  tenderId: string;
  amount: number;
  /** A JSON array. */
  itemIds: Generated<string>;
  reason: string | null;
  awardedAt: number;
  deliveredAt: number | null;
  /** Null until delivered, and if the buyer did not say. */
  delivery: 'on_time' | 'late' | null;
  /** A struck award stays as a record, and counts for nothing. */
  struckAt: number | null;
  /** Up to format 3, an award could take on freed items. Its delivery then runs from this time. */
  grownAt: number | null;
  struckReason: string | null;
  backedOut: Generated<0 | 1>;
}

/** A tender's standing awards in brief, derived from `awards`. Only its buyer reads or searches it. */
interface Winners {
  tenderId: string;
  buyerId: string;
  /** Of the largest award. */
  supplierName: string;
  moreCount: number;
  total: number;
  /** Of the earliest award. */
  awardedAt: number;
  searchText: string;
}

interface Attachments extends FileOwner {
  num: GeneratedAlways<number>;
  id: string;
  tenderId: string;
  uploaderId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  sha256: string;
  storageKey: string;
  uploadedAt: number;
}

interface Invitations {
  id: string;
  tenderId: string;
  supplierId: string;
  status: InvitationStatus;
  reason: string | null;
  mail: MailFate | null;
  remindedAt: number | null;
  sentAt: number;
}

interface InviteLinks {
  id: string;
  tenderId: string;
  label: string;
  contactId: string | null;
  /** The contact's, when the link was made or renewed. */
  email: string | null;
  mail: MailFate | null;
  claimedBy: string | null;
  /** When the buyer last took it, to send it herself. */
  sharedAt: number | null;
  viewedAt: number | null;
  declinedAt: number | null;
  reason: string | null;
  remindedAt: number | null;
  /** When an account was made with it, under SIGNUP=invited. */
  signedUpAt: number | null;
  revokedAt: number | null;
  createdAt: number;
}

interface Contacts {
  id: string;
  buyerId: string;
  name: string;
  email: string;
  note: string;
  /** The account that claimed its link. */
  supplierId: string | null;
  sortName: string;
  searchText: string;
}

/** The mails that gather unread notifications: those of new open tenders, and all others. */
export type DigestKind = 'digest' | 'new_tenders';

interface Outbox {
  id: string;
  kind: InvitingKind | DigestKind | 'confirmation' | 'reset';
  address: string;
  /** Null for a contact. */
  recipientId: string | null;
  /** The buyer who invites. */
  senderId: string | null;
  /** An account's invitation, or a contact's link. */
  inviteeId: string | null;
  /** The notifications that a digest is about. */
  afterSeq: Generated<number>;
  upToSeq: Generated<number>;
  attempts: Generated<number>;
  /** Of the next try, which is also when a lease ends. */
  dueAt: number;
  createdAt: number;
}

interface Questions {
  id: string;
  tenderId: string;
  askerId: string;
  text: string;
  answer: string | null;
  answeredAt: number | null;
  correctedAt: number | null;
  createdAt: number;
}

interface Reviews {
  id: string;
  bidderId: string;
  tenderId: string;
  buyerId: string;
  supplierId: string;
  /** Its number among the supplier's reviews. Pages go by it, as a cursor must not give the time away. */
  seq: number;
  stars: number;
  comment: string;
  reply: string | null;
  createdAt: number;
}

interface Inboxes {
  userId: string;
  lastSeq: number;
  /** Counts the account's own writes, of which it gets no notification. */
  revision: Generated<number>;
  /** Set while the notifications after `mailedSeq` wait to be read, or else mailed. */
  mailDueAt: number | null;
  mailedSeq: Generated<number>;
  /** The same two for news of open tenders, and when that was last mailed. */
  newsDueAt: number | null;
  newsMailedSeq: Generated<number>;
  newsMailedAt: number | null;
}

interface Notifications {
  userId: string;
  seq: number;
  id: string;
  kind: NotificationKind;
  tenderId: string;
  bidId: string | null;
  readAt: number | null;
  createdAt: number;
}

interface RetryKeys {
  userId: string;
  keyHash: string;
  /** Null for a key of format 1, which therefore replays for any body. */
  bodyMac: string | null;
  entityId: string;
  createdAt: number;
}

export type SessionEnd = 'password_change' | 'password_reset' | 'suspension';

export interface Tables {
  users: Users;
  sessions: { tokenHash: string; userId: string; usedAt: number; endedBy: SessionEnd | null };
  buyerLinks: { tokenHash: string; expiresAt: number };
  confirmationLinks: { userId: string; tokenHash: string; expiresAt: number };
  resetLinks: { userId: string; tokenHash: string; expiresAt: number };
  /** Its one row says which rules the stored keys for searching and sorting follow. */
  textRules: { version: number };
  buyers: { num: GeneratedAlways<number>; buyerId: string; searchText: string };
  /** The suppliers that can be found, derived from `users`. */
  directory: {
    num: GeneratedAlways<number>;
    supplierId: string;
    sortName: string;
    ratingTenths: number;
    searchText: string;
  };
  directoryCategories: {
    supplierId: string;
    category: Category;
    cityKey: string;
    ratingAvg: number;
    ratingCount: number;
  };
  tenders: Tenders;
  /** The words of a tender's description and items, in pieces that are each quick to index. */
  tenderWords: { num: GeneratedAlways<number>; tenderId: string; position: number; searchText: string };
  /** A tender, perhaps deleted, whose words have yet to follow its latest change. */
  staleWords: { tenderId: string; changeId: string };
  history: { num: GeneratedAlways<number>; tenderId: string; event: HistoryEvent; at: number };
  /** A purchase's buyer, bidders and invitees, as they were named at its first opening. */
  parties: { purchaseId: string; userId: string; orgName: string; city: string; sortName: string };
  items: Items;
  bids: Bids;
  /** A bid's `LinePrice` list as JSON: it is only ever written and read whole. */
  linePrices: { bidId: string; prices: string };
  receipts: {
    num: GeneratedAlways<number>;
    bidId: string;
    receivedAt: number;
    statement: string;
    saveId: string | null;
  };
  messages: {
    num: GeneratedAlways<number>;
    id: string;
    bidderId: string;
    author: Role;
    text: string;
    createdAt: number;
  };
  bidders: Bidders;
  awards: Awards;
  winners: Winners;
  attachments: Attachments;
  /** Stored files that no attachment names: on their way in, or on their way out. */
  looseFiles: { storageKey: string; removeAt: number };
  invitations: Invitations;
  inviteLinks: InviteLinks;
  /** `mailedTo` is null for a token that the buyer was given. */
  linkTokens: { tokenHash: string; linkId: string; mailedTo: string | null; replacedAt: number | null };
  contacts: Contacts;
  /** A contact or a supplier that a draft will invite at Publish. */
  waitingInvitees: { id: string; tenderId: string; contactId: string | null; supplierId: string | null };
  /** A new open tender whose category has been told as far as this supplier. */
  announcements: { tenderId: string; toldUpTo: string };
  outbox: Outbox;
  /** Its one row signs the links that stop mail. */
  stopKey: { secret: string };
  stoppedMailboxes: { mailbox: string };
  /** What buyers have sent within the last day. `target` is a mailbox, a reader or an announced tender. */
  sendings: { id: string; senderId: string; allowance: string; target: string; sentAt: number };
  /** The contacts that a buyer has mailed. */
  knownMailboxes: { senderId: string; mailbox: string; firstMailedAt: number };
  questions: Questions;
  notices: { num: GeneratedAlways<number>; id: string; tenderId: string; text: string; createdAt: number };
  reviews: Reviews;
  inboxes: Inboxes;
  notifications: Notifications;
  /** A slice of a large audience that has yet to be told. `userIds` is a JSON array. */
  queuedNotices: Pick<Notifications, 'kind' | 'tenderId' | 'createdAt'> & {
    num: GeneratedAlways<number>;
    userIds: string;
  };
  retryKeys: RetryKeys;
  /** What an account wrote to the database on a day since 1970, under one tender or, with an empty id, elsewhere. */
  storedBytes: { userId: string; tenderId: string; day: number; bytes: number };
}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type QueuedMail = Row<'outbox'>;
